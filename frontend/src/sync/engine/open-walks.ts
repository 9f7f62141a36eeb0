// Brings in the user's unfinished walks from the server, to carry on what another phone began.
import { isWalkCommand, type Command, type OpenWalk } from "@walkthrough/core";
import type { Write } from "../../db/database";
import { forgetWalk } from "../actions/forget-walk";
import { isQueued, isUnsent, type Entry } from "../store/queue";
import type { Store } from "../store/store";
import { pendingUploadsOf } from "../views/photos";
import { openWalkIdsOf } from "../views/walks";
import type { Link } from "./link";

const isFolded = (command: Command) => command.type === "walk.start" || isWalkCommand(command);

const idsOf = (commands: Command[]) => commands.map(({ id }) => id).join();

/** The server's order replaces ours. What it has rejected stays, to be retried or discarded. */
function adopt(store: Store, walkId: string, { template, commands }: OpenWalk): Write[] {
  const { queue } = store;
  const theirs = commands.filter(isFolded);
  const ours = queue.withKey(walkId).filter((entry) => !isUnsent(entry) && isFolded(entry.command));
  if (idsOf(theirs) === idsOf(ours.map(({ command }) => command))) return [];
  return [
    queue.remove(ours),
    queue.put(theirs.map((command) => queue.entryFor(command, template.facilityId, "applied"))),
    store.walkTemplates.edit([[walkId, template]]),
  ];
}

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
    ...[...open].flatMap(([id, walk]) => (isStill(id) ? adopt(store, id, walk) : [])),
    ...openWalkIdsOf(store, facilityId)
      .filter((id) => !open.has(id) && isStill(id) && isAllSent(id))
      .flatMap((id) => forgetWalk(store, id)),
  ]);
}
