// Photos waiting in a browser. The bytes go in IndexedDB, since a blob: address dies with the page.
import { openDB, type IDBPDatabase } from "idb";
import type * as native from "./photo-files";
import { shrinkPhoto } from "./shrink-photo";

const STORE = "photos";
const displayed = new Map<string, string>();
let opened: Promise<IDBPDatabase> | undefined;

function database() {
  opened ??= openDB("walkthrough-photos", 1, { upgrade: (db) => void db.createObjectStore(STORE) });
  return opened;
}

async function read(name: string): Promise<Blob | null> {
  const bytes: Uint8Array<ArrayBuffer> | undefined = await (await database()).get(STORE, name);
  return bytes ? new Blob([bytes], { type: "image/jpeg" }) : null;
}

function stopDisplaying(name: string) {
  const uri = displayed.get(name);
  if (uri) URL.revokeObjectURL(uri);
  displayed.delete(name);
}

export const photoFiles: typeof native.photoFiles = {
  async save(id, sourceUri) {
    const name = `${id}.jpg`;
    const { uri, base64 = "" } = await shrinkPhoto(sourceUri, { base64: true });
    URL.revokeObjectURL(uri);
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const write = (await database()).transaction(STORE, "readwrite", { durability: "strict" });
    await Promise.all([write.store.put(bytes, name), write.done]);
    return name;
  },

  exists: async (name) => (await (await database()).count(STORE, name)) > 0,

  async remove(name) {
    stopDisplaying(name);
    await (await database()).delete(STORE, name);
  },

  async displayUri(name) {
    const blob = displayed.has(name) ? null : await read(name);
    if (blob && !displayed.has(name)) displayed.set(name, URL.createObjectURL(blob));
    return displayed.get(name) ?? null;
  },

  async uploadPart(name) {
    const blob = await read(name);
    if (!blob) throw new Error(`The photo ${name} is no longer on this device.`);
    return blob;
  },

  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },

  async wipe() {
    [...displayed.keys()].forEach(stopDisplaying);
    await (await database()).clear(STORE);
  },
};
