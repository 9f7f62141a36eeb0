// The backup file: a gzipped tar, whose checksum gives away one that is cut off or damaged.
import { createReadStream, createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline as pipe } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import tar from "tar-stream";
import { z } from "zod";

export interface Entry {
  /** `manifest.json`, then `tables/<table>/<n>.json`, then `files/<key>`. */
  name: string;
  bytes: Buffer;
}

export const MANIFEST = "manifest.json";

export const manifestSchema = z.object({
  format: z.literal("facility-walkthrough-backup/1"),
  createdAt: z.string(),
  /** The hashes of the migrations that shaped these tables, oldest first. */
  migrations: z.array(z.string()),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  rows: z.number(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export type Progress = (what: "rows" | "files", done: number, total: number) => void;

/** The file appears under its name only once it is whole and on disk. */
export async function writeArchive(path: string, fill: (add: AddEntry) => Promise<void>) {
  const draft = `${path}.partial`;
  const pack = tar.pack();
  const output = createWriteStream(draft, { mode: 0o600, flush: true });
  // Most of a backup is JPEG, on which harder compression only costs time.
  const written = pipeline(pack, createGzip({ level: 1 }), output);
  const add: AddEntry = ({ name, bytes }) =>
    new Promise((resolve, reject) => {
      pack
        .entry({ name }, bytes, (error) => (error ? reject(error) : resolve()))
        .on("error", reject);
    });

  try {
    await Promise.all([written, fill(add).then(() => pack.finalize())]);
    await rename(draft, path);
  } catch (error) {
    pack.destroy();
    await written.catch(() => undefined);
    await rm(draft, { force: true });
    throw error;
  }
}

export type AddEntry = (entry: Entry) => Promise<void>;

export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const extract = tar.extract();
  // A failure anywhere along the pipe destroys `extract`, and so throws from the loop.
  pipe(createReadStream(path), createGunzip(), extract, () => undefined);
  for await (const entry of extract) yield { name: entry.header.name, bytes: await buffer(entry) };
}
