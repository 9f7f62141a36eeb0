// Downloads one facility and lands it in one transaction, so a refresh that fails changes nothing.
import { can, inNumberOrder, type Changes, type Facility } from "@walkthrough/core";
import { DAY_MS, isOlderThan } from "../device";
import type { Store } from "../store/store";
import type { Link } from "./link";
import { awaitingSite, settle } from "./settle";

/** The feed only ever adds. Taking a fresh copy now and then is what lets old records go. */
const COPY_LIFE_MS = 7 * DAY_MS;

async function fetchChanges(link: Link, facilityId: string, since: string | null) {
  let all: Changes = { items: [], nextCursor: since ?? "", hasMore: true, reset: false };
  for (let cursor = since; all.hasMore; cursor = all.nextCursor) {
    const page = await link.call((api) => api.changes(facilityId, cursor));
    all = page.reset ? page : { ...page, items: all.items.concat(page.items), reset: all.reset };
  }
  return all;
}

export async function refreshSite(
  store: Store,
  link: Link,
  facility: Facility,
  { withTemplates }: { withTemplates: boolean },
): Promise<void> {
  const { id } = facility;
  const { clock } = store.device;
  const site = await store.loadSite(id);
  const shown = awaitingSite(store, id);
  const feed = site.slots.get("feed");
  const since = feed && !isOlderThan(clock, feed.copiedAt, COPY_LIFE_MS) ? feed.cursor : null;
  const usesTemplates = can(store.user, facility, "reviewWalks");
  const heldTemplates = site.templates.byId;

  // Verdicts are read before units, so that an overlock is never accepted beside a unit list from
  // before it. The status too: the list is then at least as new as the age that is shown for it.
  const [changes, fmsStatus, templates] = await Promise.all([
    fetchChanges(link, id, since),
    link.call((api) => api.fmsStatus(id)),
    withTemplates && usesTemplates ? link.call((api) => api.templates(id)) : null,
  ]);
  const units = await link.call((api) => api.units(id, site.slots.get("units")?.etag ?? null));

  const copiedAt = feed && !changes.reset ? feed.copiedAt : clock.now().toISOString();
  // A cursor that has passed over nothing of ours is not worth a write.
  const hasNews = changes.reset || changes.items.length > 0;
  await store.commit(() => [
    ...site.takeChanges(changes),
    ...(templates ? [site.replaceTemplates(templates, heldTemplates)] : []),
    site.slots.set({
      fmsStatus,
      ...(hasNews && { feed: { cursor: changes.nextCursor, copiedAt } }),
      ...(units && { units: { ...units, items: inNumberOrder(units.items) } }),
    }),
    settle(store, shown),
  ]);
}
