// Opens SQLite in a browser. A second tab is turned away before it tries, because expo-sqlite
// can't open the file again once it has failed to.
import { DATABASE_NAME, OpenElsewhere } from "./connection";
import { openExpoConnection } from "./expo-connection";
import type * as native from "./open-connection";

/** Long enough for the page that this one replaces in a reload to let go. */
const PATIENCE_MS = 2_000;

let claimed = false;

function claimForThisTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilClosed = () => new Promise<never>(() => resolve());
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(PATIENCE_MS) }, holdUntilClosed)
      .catch(() => reject(new OpenElsewhere()));
  });
}

export const openConnection: typeof native.openConnection = async () => {
  if (!window.isSecureContext) {
    throw new Error("A browser keeps work only for an https address, or for localhost.");
  }
  if (!claimed) await claimForThisTab();
  claimed = true;
  const connection = await openExpoConnection();
  // A browser has no shared memory for the write-ahead log, which one sole user can do without.
  await connection.execAsync("PRAGMA locking_mode = EXCLUSIVE");
  return connection;
};
