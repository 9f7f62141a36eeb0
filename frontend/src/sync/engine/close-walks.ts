// Once a finished walk is confirmed, the server's account of it is the last word. The phone takes
// a copy at once, and a day later lets go of its own commands, which every cold start has to read.
import { isCommandType, type Command, type WalkDetail } from "@walkthrough/core";
import { failedWith } from "../../api/api";
import { forgetWalk } from "../actions/forget-walk";
import { DAY_MS, isOlderThan } from "../device";
import { isRejected } from "../store/queue";
import type { Store } from "../store/store";
import { pendingUploadsOf } from "../views/photos";
import { foldedWalk } from "../views/walks";
import { adoptCommands } from "./adopt";
import type { Link } from "./link";
import { archiveWalk } from "./online";
import { isConfirmed } from "./prune";

const walkersCommands = ({ audit, walkerId }: WalkDetail) =>
  audit
    .filter(({ action, actorId }) => isCommandType(action) && actorId === walkerId)
    .map(({ id, action, at, detail }) => ({ id, type: action, at, data: detail }) as Command);

async function close(store: Store, link: Link, id: string, finishedAt: string): Promise<void> {
  const entries = store.queue.withKey(id);
  const isAtRest = entries.every((entry) => entry.status === "settled" || isRejected(entry));
  const isSpent = isConfirmed(store, id) && isOlderThan(store.device.clock, finishedAt, DAY_MS);
  const copied = `${id}:copied`;
  if (!isAtRest || pendingUploadsOf(store, id) > 0) return;
  if (!isSpent && store.drafts.get(copied)) return;

  const detail = await link.call((api) => api.walk(id));
  await archiveWalk(store, detail);
  await store.commit(() => {
    if (store.queue.withKey(id) !== entries || pendingUploadsOf(store, id) > 0) return [];
    if (isSpent) return forgetWalk(store, id);
    const commands = walkersCommands(detail);
    return [
      ...adoptCommands(store, id, detail.facilityId, commands),
      store.drafts.edit([[copied, true]]),
    ];
  });
}

export async function closeFinishedWalks(store: Store, link: Link): Promise<void> {
  for (const id of store.walkTemplates.byId.keys()) {
    const finish = foldedWalk(store, id)?.finish;
    if (!finish) continue;
    // A server that denies having the walk leaves the phone with the only copy.
    await close(store, link, id, finish.at).catch((error) => {
      if (!failedWith(error, "refused")) throw error;
    });
  }
}
