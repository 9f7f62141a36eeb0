// Makes the phone's copy of a walk the server's, which may hold taps from the walker's other phone.
import { isWalkCommand, type Command } from "@walkthrough/core";
import type { Write } from "../../db/database";
import { isUnsent } from "../store/queue";
import type { Store } from "../store/store";

const isFolded = (command: Command) => command.type === "walk.start" || isWalkCommand(command);

const idsOf = (commands: Command[]) => commands.map(({ id }) => id).join();

/** Nothing of the walk may be queued. What was rejected stays, to be retried or discarded. */
export function adoptCommands(
  { queue }: Store,
  walkId: string,
  facilityId: string,
  commands: readonly Command[],
): Write[] {
  const theirs = commands.filter(isFolded);
  const ours = queue.withKey(walkId).filter((entry) => !isUnsent(entry) && isFolded(entry.command));
  if (idsOf(theirs) === idsOf(ours.map(({ command }) => command))) return [];
  return [
    queue.remove(ours),
    queue.put(theirs.map((command) => queue.entryFor(command, facilityId, "applied"))),
  ];
}
