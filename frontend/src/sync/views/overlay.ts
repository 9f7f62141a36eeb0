// What the views share: each is the server's records, with the phone's own commands laid over.
import type { Entry } from "../store/queue";

/** Of these entries, those at the facility that its downloaded records may not include. */
export const unsettledAt = (facilityId: string, entries: readonly Entry[]): Entry[] =>
  entries.filter((entry) => entry.facilityId === facilityId && entry.status !== "settled");

/** Our own server's refusal is shown as the FMS's would be: in red, with the reason. */
export const verdictOf = ({ status, reason }: Entry) =>
  status === "rejected" ? { fmsResult: "rejected" as const, fmsReason: reason } : null;

/** Of two with one time, the later in the list comes first. */
export const newestFirst = <Item>(items: Iterable<Item>, timeOf: (item: Item) => string): Item[] =>
  [...items].reverse().sort((a, b) => Date.parse(timeOf(b)) - Date.parse(timeOf(a)));

/** One of each id. A later list's record replaces an earlier one's. */
export const merged = <Item extends { id: string }>(...lists: (readonly Item[])[]): Item[] => [
  ...new Map(lists.flat().map((item) => [item.id, item])).values(),
];
