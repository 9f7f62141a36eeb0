// File storage in a local folder.
import { randomUUID } from "node:crypto";
import { mkdir, open, opendir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { checkedKey, type Files } from "./files";
import { during } from "./outage";

/** Ends the name of a file that is being written, or that a crash cut off. No key holds it. */
const DRAFT = "~";

/** A new name survives a power cut only once the folder that holds it is synced too. */
async function syncFolder(folder: string) {
  if (process.platform === "win32") return;
  const handle = await open(folder, "r");
  await handle.sync().finally(() => handle.close());
}

async function makeFolder(folder: string) {
  const firstCreated = await mkdir(folder, { recursive: true, mode: 0o700 });
  if (!firstCreated) return;
  for (let made = folder; made.length >= firstCreated.length; made = dirname(made)) {
    await syncFolder(dirname(made));
  }
}

function nullIfMissing(error: NodeJS.ErrnoException) {
  if (error.code === "ENOENT") return null;
  throw error;
}

/** Written aside and then renamed, so that a crash leaves the whole file or none of it. */
async function writeDurably(path: string, bytes: Uint8Array) {
  const draft = `${path}.${randomUUID()}${DRAFT}`;
  const write = () => writeFile(draft, bytes, { flush: true });
  try {
    const isFolderMissing = (await write().catch(nullIfMissing)) === null;
    if (isFolderMissing) await makeFolder(dirname(path)).then(write);
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  await syncFolder(dirname(path));
}

async function* keysUnder(folder: string, prefix: string): AsyncIterable<string> {
  for await (const entry of (await opendir(folder).catch(nullIfMissing)) ?? []) {
    if (entry.isDirectory()) yield* keysUnder(join(folder, entry.name), `${prefix}${entry.name}/`);
    else if (!entry.name.endsWith(DRAFT)) yield prefix + entry.name;
  }
}

export function diskFiles(root: string): Files {
  const pathOf = (key: string) => join(root, checkedKey(key));
  return {
    async put(key, bytes) {
      const path = pathOf(key);
      await during("storage", () => writeDurably(path, bytes));
    },
    async get(key) {
      const path = pathOf(key);
      return during("storage", () => readFile(path).catch(nullIfMissing));
    },
    async delete(key) {
      const path = pathOf(key);
      await during("storage", () => rm(path, { force: true }));
    },
    keys: () => keysUnder(root, ""),
  };
}
