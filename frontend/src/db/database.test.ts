import { describe, expect, it } from "vitest";
import { Database } from "./database";
import { MIGRATIONS } from "./migrations";
import { Shelf } from "./shelf";
import { createTestDisk } from "./testing/sql-js";

const insert = (id: string | null): [string, string | null] => [
  "INSERT INTO documents VALUES ('shelf', ?, '1')",
  id,
];

describe("the phone's database", () => {
  it("commits to disk, and overwrites what it deletes", async () => {
    const db = await Database.open((await createTestDisk()).connect());
    expect(await db.read("PRAGMA synchronous")).toEqual([{ synchronous: 2 }]);
    expect(await db.read("PRAGMA secure_delete")).toEqual([{ secure_delete: 1 }]);
  });

  it("keeps one of two overlapping transactions whole, and none of the one that fails", async () => {
    const disk = await createTestDisk();
    const db = await Database.open(disk.connect());
    const outcomes = await Promise.allSettled([
      db.write([insert("a"), insert(null)]),
      db.write([insert("b"), insert("c")]),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
    expect(disk.query("SELECT id FROM documents")).toEqual([{ id: "b" }, { id: "c" }]);
  });

  it("brings old rows through a migration, and is unchanged by one that fails", async () => {
    const disk = await createTestDisk();
    await (await Database.open(disk.connect())).write([insert("old")]);
    const step = "ALTER TABLE documents ADD COLUMN size INTEGER DEFAULT 7";
    await expect(
      Database.open(disk.connect(), [...MIGRATIONS, `${step}; NOT SQL`]),
    ).rejects.toThrow();
    await Database.open(disk.connect(), [...MIGRATIONS, step]);
    expect(disk.query("SELECT id, size FROM documents")).toEqual([{ id: "old", size: 7 }]);
  });

  it("refuses a newer app's format, and leaves it alone", async () => {
    const disk = await createTestDisk();
    await (await Database.open(disk.connect(), [...MIGRATIONS, "SELECT 1"])).write([insert("a")]);
    await expect(Database.open(disk.connect())).rejects.toThrow("saved by a newer app");
    expect(disk.query("SELECT id FROM documents")).toHaveLength(1);
  });

  it("gives back any document as it was stored, alone or in bulk", async () => {
    const db = await Database.open((await createTestDisk()).connect());
    const values = [
      "",
      "007",
      "1E3",
      "a\0b",
      'it\'s "ok"\n',
      "Nguyễn 门 🔒",
      "\ud83d",
      0,
      null,
      {},
    ];
    const edits = values.map((value, index) => [`${index}`, value] as const);
    const shelf = await Shelf.load(db, "bulk");
    await db.write(shelf.edit(edits).statements);
    const single = await Shelf.load(db, "single");
    for (const edit of edits) await db.write(single.edit([edit]).statements);
    expect((await Shelf.load(db, "bulk")).all()).toEqual(values);
    expect((await Shelf.load(db, "single")).all()).toEqual(values);
  });
});
