// Brings in the user's unfinished walks from the server, to carry on what another phone began,
// and lets go of those that another phone has ended.
import { isUnfinished } from "@walkthrough/core";
import { forgetWalk } from "../actions/forget-walk";
import { isQueued, isUnsent } from "../store/queue";
import type { Store } from "../store/store";
import { pendingUploadsOf } from "../views/photos";
import { openWalkIdsOf } from "../views/walks";
import { adoptCommands, findWalk } from "./adopt";
import type { Link } from "./link";

export async function refreshOpenWalks(store: Store, link: Link, facilityId: string) {
  const { queue } = store;
  const before = new Map(queue.keys().map((key) => [key, queue.withKey(key)]));
  /** A reply says nothing reliable about a walk that has moved since, or is about to. */
  const isStill = (walkId: string) => {
    const entries = queue.withKey(walkId);
    if (entries.length === 0) return !before.has(walkId);
    return entries === before.get(walkId) && !entries.some(isQueued);
  };
  const isAllSent = (walkId: string) =>
    isStill(walkId) && !queue.withKey(walkId).some(isUnsent) && !pendingUploadsOf(store, walkId);

  const walks = await link.call((api) => api.openWalks(facilityId));
  const open = new Map(walks.map((walk) => [walk.commands[0]?.id ?? "", walk]));
  await store.commit(() =>
    [...open]
      .filter(([id]) => isStill(id))
      .flatMap(([id, { template, commands }]) => [
        ...adoptCommands(store, id, facilityId, commands),
        store.walkTemplates.edit([[id, template]]),
      ]),
  );

  for (const id of openWalkIdsOf(store, facilityId)) {
    if (open.has(id) || !isAllSent(id)) continue;
    const detail = await findWalk(link, id);
    await store.commit(() => {
      if (!isAllSent(id)) return [];
      if (!detail) return adoptCommands(store, id, facilityId, []);
      return isUnfinished(detail) ? [] : forgetWalk(store, id);
    });
  }
}
