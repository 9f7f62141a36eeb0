// What each released version left on a phone and in a backup must open whole in this one.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { settleAfterRestore } from "@walkthrough/backend/app";
import { dataTables, tableNamed } from "@walkthrough/backend/backup/catalogue";
import { inspectBackup, restore } from "@walkthrough/backend/backup/restore";
import { DAY_MS } from "@walkthrough/backend/platform/clock";
import { openFiles } from "@walkthrough/backend/platform/platform";
import { COMMAND_TYPES, isUnfinished } from "@walkthrough/core";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { install, shownOn, tablesOf } from "./testing/phone-fixture";
import { FACILITY, startRig, type Rig } from "./testing/rig";
import { isFile, rowCounts, toArchive, type BackupText } from "./testing/server-fixture";

const FOLDER = join(import.meta.dirname, "fixtures");
const versions = readdirSync(FOLDER).sort(new Intl.Collator("en", { numeric: true }).compare);
const REMEDY = "Use it in testing/shift.ts, and run `npm run fixtures`";

describe.each(versions)("after an upgrade from %s", (version) => {
  const read = (name: string) => readFileSync(join(FOLDER, version, name), "utf8");
  const backup: BackupText = JSON.parse(read("backup.json"));
  const { photoFiles, shown, replies } = JSON.parse(read("expected.json"));
  const get = async (path: string) => (await rig.app.as("manager").get(path)).body;
  const queued = () =>
    rig.phone.store.queue.all.filter(({ status }) => status === "queued").map((e) => e.command);
  let rig: Rig;

  beforeAll(async () => {
    const now = Date.parse(backup["manifest.json"].createdAt) + DAY_MS / 2;
    vi.useFakeTimers({ toFake: ["Date"], now, shouldAdvanceTime: true });
    rig = await startRig({
      async beforeStart(db, config) {
        const archive = join(config.dataDir, "backup.tgz");
        await toArchive(backup, archive);
        const site = { db, files: openFiles(config), settle: settleAfterRestore };
        await restore(site, await inspectBackup(archive), () => undefined);
      },
    });
    rig.signal.on = false;
    await install(rig.phone, read("phone.sql"), photoFiles);
  });
  afterAll(() => rig.close().then(() => void vi.useRealTimers()));

  if (version === versions.at(-1)) {
    it("has something in every table, and every type of command in the queue", async () => {
      const tables = await dataTables(rig.app.platform.db);
      expect(Object.keys(rowCounts(backup)), REMEDY).toEqual(expect.arrayContaining(tables));
      for (const table of tablesOf(rig.phone)) {
        expect(read("phone.sql"), REMEDY).toContain(`INSERT INTO ${table} `);
      }
      expect(new Set(queued().map(({ type }) => type)), REMEDY).toEqual(new Set(COMMAND_TYPES));
    });
  }

  it("restores every row and file of the backup, and answers as it did", async () => {
    const { db, files } = rig.app.platform;
    for (const [table, rows] of Object.entries(rowCounts(backup))) {
      // A restore adds an epoch of its own.
      const added = table === "change_epochs" ? 1 : 0;
      expect(await db.$count(tableNamed(table)), table).toBe(rows + added);
    }
    for (const name of Object.keys(backup).filter(isFile)) {
      expect((await files.get(name.slice("files/".length)))?.toString("base64")).toBe(backup[name]);
    }
    for (const [path, reply] of Object.entries<object>(replies)) {
      expect(await get(path), path).toMatchObject(reply);
    }
  });

  it("shows all that was on the phone, with no signal", () => {
    expect(shownOn(rig.phone, Object.keys(shown.drafts))).toMatchObject(shown);
  });

  it("sends the phone's whole queue and its photos, and keeps what was refused", async () => {
    const { app, phone, signal, sync } = rig;
    const waiting = queued();
    signal.on = true;
    // The restore has signed everyone out.
    await phone.engine.syncNow();
    await vi.waitUntil(() => phone.session.state.status === "signed_out", { timeout: 30_000 });
    await phone.session.signIn();
    await sync();

    expect(phone.status).toMatchObject({ unsentRecords: shown.refused.length, pendingUploads: 0 });
    const { refused, openWalks, drafts } = shown;
    expect(shownOn(phone, Object.keys(drafts))).toMatchObject({ refused, openWalks, drafts });
    const { rows }: any = await app.platform.db.execute("select id from audit_events");
    expect(rows).toEqual(expect.arrayContaining(waiting.map(({ id }) => ({ id }))));

    expect(isUnfinished(await get(`/walks/${openWalks[0].id}`))).toBe(true);
    const { items: finished } = await get(`/walks?facilityId=${FACILITY}`);
    expect(
      finished.map(({ id, state, report }: any) => [id, state, report.emailState]).sort(),
    ).toEqual(shown.finishedWalks.map((id: string) => [id, "synced", "sent"]));
  });
});
