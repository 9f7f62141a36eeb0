// A backup as text: each entry of the archive by its name, with files in base64.
import { writeFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import { readArchive } from "@walkthrough/backend/backup/archive";
import tar from "tar-stream";

export type BackupText = Record<string, any>;

export const isFile = (name: string) => name.startsWith("files/");

export async function toText(archive: string): Promise<BackupText> {
  const text: BackupText = {};
  for await (const { name, bytes } of readArchive(archive)) {
    text[name] = isFile(name) ? bytes.toString("base64") : JSON.parse(String(bytes));
  }
  return text;
}

/** Not with our own writer, which would follow a change of format and so hide it. */
export async function toArchive(text: BackupText, archive: string) {
  const pack = tar.pack();
  for (const [name, content] of Object.entries(text)) {
    pack.entry({ name }, isFile(name) ? Buffer.from(content, "base64") : JSON.stringify(content));
  }
  pack.finalize();
  await writeFile(archive, gzipSync(await buffer(pack)));
}

export function rowCounts(text: BackupText): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const [name, rows] of Object.entries(text)) {
    const [kind, table = ""] = name.split("/");
    if (kind === "tables") counts[table] = (counts[table] ?? 0) + rows.length;
  }
  return counts;
}
