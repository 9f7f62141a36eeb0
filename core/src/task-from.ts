// The task that one tap makes from a finding or a failed item.
import type { CommandInput } from "./commands";
import { LIMITS } from "./limits";
import { isNamed, type Finding } from "./lock-check/findings";
import { FINDING_TITLES } from "./lock-check/locks";
import type { Task } from "./tasks";

export type TaskSource =
  | { finding: Finding }
  | { walkId: string; item: { id: string; text: string }; notes?: readonly { text: string }[] };

/** The walk keeps the full text, so a copy that is too long may be shortened. */
function shortened(text: string, limit: number): string {
  const characters = [...text];
  return characters.length <= limit ? text : `${characters.slice(0, limit - 1).join("")}…`;
}

export function taskFrom(source: TaskSource, facilityId: string): CommandInput<"task.create"> {
  if ("finding" in source) {
    const { id, unitId, unitNumber, kind, severity } = source.finding;
    return {
      facilityId,
      unitId,
      title: shortened(`${unitNumber}: ${FINDING_TITLES[kind]}`, LIMITS.titleLength),
      priority: severity === "normal" ? "normal" : "high",
      fromFindingId: id,
    };
  }
  const { walkId, item, notes = [] } = source;
  const whole = `Failed: ${item.text}`;
  const title = shortened(whole, LIMITS.titleLength);
  const said = notes.map(({ text }) => text);
  const description = (title === whole ? said : [whole, ...said]).join("\n\n");
  return {
    facilityId,
    title,
    description: shortened(description, LIMITS.noteLength) || null,
    fromWalkId: walkId,
    fromItemId: item.id,
  };
}

export const isTaskFrom = (source: TaskSource, task: Task): boolean =>
  "finding" in source
    ? task.findingId !== null && isNamed(source.finding, task.findingId)
    : task.walkId === source.walkId && task.itemId === source.item.id;
