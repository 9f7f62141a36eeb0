// Brings the phone's copy of a walk into step with the server's, which may hold taps from the
// walker's other phone, or, after a restore from backup, lack some that it had acknowledged.
import { isWalkCommand, type Command, type WalkDetail } from "@walkthrough/core";
import { refusedWith } from "../../api/api";
import type { Write } from "../../db/database";
import { editPhoto } from "../actions/photos";
import { isUnsent } from "../store/queue";
import type { Store } from "../store/store";
import type { Link } from "./link";

const isFolded = (command: Command) => command.type === "walk.start" || isWalkCommand(command);

/** Null if the server has no such walk. */
export const findWalk = (link: Link, id: string): Promise<WalkDetail | null> =>
  link
    .call((api) => api.walk(id))
    .catch((error) => (refusedWith(error, "not_found") ? null : Promise.reject(error)));

/**
 * No writes means that the two agree. Nothing of the walk may be queued. What was rejected stays,
 * to be retried or discarded.
 */
export function adoptCommands(
  store: Store,
  walkId: string,
  facilityId: string,
  commands: readonly Command[],
): Write[] {
  const { queue } = store;
  const theirs = commands.filter(isFolded);
  const ours = queue.withKey(walkId).filter((entry) => !isUnsent(entry) && isFolded(entry.command));
  const isInStep = theirs.every(({ id }, index) => id === ours[index]?.command.id);
  if (isInStep && theirs.length === ours.length) return [];

  const known = new Set(theirs.map(({ id }) => id));
  const forgotten = ours.filter(({ command }) => !known.has(command.id));
  // The other phone's taps are not laid over anything: the feed brings what they did.
  const statuses = new Map(ours.map(({ command, status }) => [command.id, status]));
  const statusOf = ({ id }: Command) => statuses.get(id) ?? "settled";
  const photos = store.photos.all().filter((one) => one.walkId === walkId && one.remoteKey);
  return [
    queue.remove(ours),
    queue.put([
      ...theirs.map((command) => queue.entryFor(command, facilityId, statusOf(command))),
      ...forgotten.map(({ command }) => queue.entryFor(command, facilityId)),
    ]),
    ...(forgotten.length > 0 ? photos : []).map(({ id }) =>
      editPhoto(store, id, { state: "awaited" }),
    ),
  ];
}
