// Every byte that the app keeps in the browser, as text to search.
import type { Phone } from "./phone";

const READ_ALL = `(async () => {
  const parts = [JSON.stringify(localStorage), JSON.stringify(sessionStorage)];
  const add = async (blob) => parts.push(new TextDecoder("latin1").decode(await blob.arrayBuffer()));
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));

  async function addFolder(folder) {
    for await (const entry of folder.values()) {
      await (entry.kind === "file" ? add(await entry.getFile()) : addFolder(entry));
    }
  }
  await addFolder(await navigator.storage.getDirectory());

  for (const { name } of await indexedDB.databases()) {
    const db = await done(indexedDB.open(name));
    for (const store of db.objectStoreNames) {
      for (const value of await done(db.transaction(store).objectStore(store).getAll())) {
        await add(new Blob([value]));
      }
    }
    db.close();
  }
  for (const name of await caches.keys()) {
    parts.push(...(await (await caches.open(name)).keys()).map(({ url }) => url));
  }
  return parts.join();
})()`;

export const everythingStored = (phone: Phone) => phone.page.evaluate<string>(READ_ALL);
