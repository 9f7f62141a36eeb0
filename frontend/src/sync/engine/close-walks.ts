// Once a finished walk is confirmed, the server's account of it is the last word. The phone takes
// a copy at once, and a day later lets go of its own commands, which every cold start has to read.
import { commandOf, type Walk, type WalkDetail } from "@walkthrough/core";
import { forgetWalk } from "../actions/forget-walk";
import { DAY_MS, isOlderThan } from "../device";
import { isRejected } from "../store/queue";
import type { Store } from "../store/store";
import { pendingUploadsOf } from "../views/photos";
import { foldedWalk } from "../views/walks";
import { adoptCommands, findWalk } from "./adopt";
import type { Link } from "./link";
import { archiveWalk } from "./online";
import { isConfirmed, mayRead } from "./prune";

const walkersCommands = ({ audit, walkerId }: WalkDetail) =>
  audit.filter(({ actorId }) => actorId === walkerId).flatMap((event) => commandOf(event) ?? []);

async function close(store: Store, link: Link, { id, facilityId, finish }: Walk): Promise<void> {
  const entries = store.queue.withKey(id);
  const isAtRest = entries.every((entry) => entry.status === "settled" || isRejected(entry));
  if (!finish || !isAtRest || pendingUploadsOf(store, id) > 0) return;
  const isSpent = isConfirmed(store, id) && isOlderThan(store.device.clock, finish.at, DAY_MS);
  const compared = `${id}:compared`;
  if (!isSpent && store.drafts.get(compared)) return;

  const detail = await findWalk(link, id);
  if (detail) await archiveWalk(store, detail);
  await store.commit(() => {
    if (store.queue.withKey(id) !== entries || pendingUploadsOf(store, id) > 0) return [];
    const differences = adoptCommands(store, id, facilityId, detail ? walkersCommands(detail) : []);
    if (differences.length > 0) return differences;
    return isSpent ? forgetWalk(store, id) : [store.drafts.edit([[compared, true]])];
  });
}

export async function closeFinishedWalks(store: Store, link: Link): Promise<void> {
  for (const [id, { facilityId }] of store.walkTemplates.byId) {
    const walk = foldedWalk(store, id);
    if (walk && mayRead(store, facilityId, "reviewWalks")) await close(store, link, walk);
  }
}
