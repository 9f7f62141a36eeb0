// Brings in the user's unfinished walks from the server, to carry on what another phone began.
import { forgetWalk } from "../actions/forget-walk";
import { isQueued, isUnsent, type Entry } from "../store/queue";
import type { Store } from "../store/store";
import { pendingUploadsOf } from "../views/photos";
import { openWalkIdsOf } from "../views/walks";
import { adoptCommands } from "./adopt";
import type { Link } from "./link";

export async function refreshOpenWalks(store: Store, link: Link, facilityId: string) {
  const { queue } = store;
  const before = new Map<string, readonly Entry[]>(queue.keys().map((k) => [k, queue.withKey(k)]));
  const walks = await link.call((api) => api.openWalks(facilityId));
  const open = new Map(walks.map((walk) => [walk.commands[0]?.id ?? "", walk]));

  /** The reply says nothing reliable about a walk that has moved, or is about to. */
  const isStill = (walkId: string) => {
    const entries = queue.withKey(walkId);
    return entries.length === 0
      ? !before.has(walkId)
      : entries === before.get(walkId) && !entries.some(isQueued);
  };
  const isAllSent = (walkId: string) =>
    !queue.withKey(walkId).some(isUnsent) && pendingUploadsOf(store, walkId) === 0;

  await store.commit(() => [
    ...[...open]
      .filter(([id]) => isStill(id))
      .flatMap(([id, { template, commands }]) => [
        ...adoptCommands(store, id, facilityId, commands),
        store.walkTemplates.edit([[id, template]]),
      ]),
    ...openWalkIdsOf(store, facilityId)
      .filter((id) => !open.has(id) && isStill(id) && isAllSent(id))
      .flatMap((id) => forgetWalk(store, id)),
  ]);
}
