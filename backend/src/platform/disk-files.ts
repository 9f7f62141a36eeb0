// File storage in a local folder.
import { mkdir, open, opendir, readFile, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import writeFileAtomic from "write-file-atomic";
import { checkedKey, type Files } from "./files";
import { during } from "./outage";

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

async function* keysUnder(folder: string, prefix: string): AsyncIterable<string> {
  for await (const entry of (await opendir(folder).catch(nullIfMissing)) ?? []) {
    if (entry.isDirectory()) yield* keysUnder(join(folder, entry.name), `${prefix}${entry.name}/`);
    else yield prefix + entry.name;
  }
}

export function diskFiles(root: string): Files {
  const pathOf = (key: string) => join(root, checkedKey(key));
  return {
    async put(key, bytes) {
      const path = pathOf(key);
      await during("storage", async () => {
        await makeFolder(dirname(path));
        await writeFileAtomic(path, Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
        await syncFolder(dirname(path));
      });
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
