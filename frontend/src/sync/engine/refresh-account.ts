// Keeps up with who the user is and where they work. What they may no longer see is deleted;
// what they have yet to send is not.
import { can, type Action, type Facility, type User } from "@walkthrough/core";
import { ApiError, type Api } from "../../api/api";
import type { Write } from "../../db/database";
import type { Entry } from "../store/queue";
import type { Site } from "../store/site";
import type { Account, Store } from "../store/store";
import type { Link } from "./link";
import { awaitingAccount, settle } from "./settle";

/** The actions that decide what the server sends. */
const READS: Action[] = ["view", "reviewWalks", "tasks", "delinquency", "overlock", "seePhones"];

const readsOf = (user: User, facility: Facility | undefined) =>
  READS.filter((action) => facility && can(user, facility, action));

/** Drops at once what `reads` don't cover, and has the next refresh fetch everything afresh. */
function narrow(site: Site, reads: Action[]): Write[] {
  const lacks = (action: Action) => !reads.includes(action);
  if (lacks("view")) return site.clear();

  const { task, action, finding, note, photo, walk } = site.records;
  const items = site.slots
    .get("units")
    ?.items.map((unit) => (lacks("seePhones") ? { ...unit, tenantPhone: null } : unit));
  const contacts = action.all().filter(({ type }) => type === "contact");
  const ofWalks = (records: { id: string; walkId: string | null }[]) =>
    records.flatMap(({ id, walkId }) => (walkId ? id : []));
  return [
    site.slots.set({ feed: undefined, units: items && { items, etag: null } }),
    ...site.clearArchive(),
    ...(lacks("tasks") ? [task.replace([])] : []),
    ...(lacks("delinquency") ? [action.remove(contacts.map(({ id }) => id))] : []),
    ...(lacks("reviewWalks") ? [walk.replace([]), finding.replace([])] : []),
    ...(lacks("reviewWalks")
      ? [note, photo].map((shelf) => shelf.remove(ofWalks(shelf.all())))
      : []),
  ];
}

export async function fetchAccount(api: Api): Promise<Account> {
  const [user, facilities] = await Promise.all([api.me(), api.facilities()]);
  return { user, facilities: facilities.filter(({ id }) => user.facilityIds.includes(id)) };
}

/** `account` must be the store's owner's. */
export async function takeAccount(store: Store, account: Account, shown: Entry[] = []) {
  const changed: [Site, Action[]][] = [];
  for (const before of store.facilities) {
    const after = account.facilities.find(({ id }) => id === before.id);
    const reads = readsOf(account.user, after);
    if (reads.join() === readsOf(store.user, before).join()) continue;
    changed.push([await store.loadSite(before.id), reads]);
  }
  await store.commit(() => [
    store.account.set(account),
    ...changed.flatMap(([site, reads]) => narrow(site, reads)),
    settle(store, shown),
  ]);
}

export async function refreshAccount(store: Store, link: Link): Promise<void> {
  const shown = awaitingAccount(store);
  const account = await link.call(fetchAccount);
  if (account.user.id !== store.user.id) link.end(new ApiError("refused"));
  await takeAccount(store, account, shown);
}
