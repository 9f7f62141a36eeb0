// An applied command is laid over the downloaded records until a download that began after its
// acknowledgement has landed. Any sooner, and the screen would flicker back to how things were.
import type { Write } from "../../db/database";
import type { Entry } from "../store/queue";
import type { Store } from "../store/store";

const isApplied = ({ status }: Entry) => status === "applied";

/** Settings come back with the facility list, and so does news that a facility is gone. */
const showsInAccount = (store: Store, { command, facilityId }: Entry) =>
  command.type.startsWith("settings.") || !store.facilities.some(({ id }) => id === facilityId);

export const awaitingAccount = (store: Store): Entry[] =>
  store.queue.all.filter((entry) => isApplied(entry) && showsInAccount(store, entry));

export const awaitingSite = (store: Store, facilityId: string): Entry[] =>
  store.queue.all.filter(
    (entry) => isApplied(entry) && entry.facilityId === facilityId && !showsInAccount(store, entry),
  );

/** `entries` must have been picked before the download was asked for. */
export function settle({ queue }: Store, entries: readonly Entry[]): Write {
  const picked = new Set(entries);
  const stillHere = queue.all.filter((entry) => picked.has(entry));
  return queue.put(stillHere.map((entry) => ({ ...entry, status: "settled" })));
}
