// The way in for every record: check it, commit it, and only then call it saved.
import {
  checkCommand,
  orderingKey,
  type Checked,
  type Command,
  type CommandInput,
  type CommandOf,
  type CommandType,
} from "@walkthrough/core";
import type { Write } from "../../db/database";
import { outcomeOf, refusal, valid } from "../outcome";
import { isRejected } from "../store/queue";
import type { Store } from "../store/store";
import { photosOfWalk } from "../views/photos";
import { vet } from "./local-rules";

export interface SubmitOptions {
  /** Drafts to change in the same transaction. Undefined clears one. */
  drafts?: Record<string, unknown>;
}

export function newCommand<Type extends CommandType>(
  { device }: Store,
  type: Type,
  data: CommandInput<Type>,
): Command {
  const at = device.clock.now().toISOString();
  return valid(checkCommand({ id: device.newId(), type, at, data }));
}

/** Finish names the walk's photos, so that the server knows what to wait for. */
export function withPhotos(store: Store, facilityId: string, command: Command): Command {
  if (command.type !== "walk.finish") return command;
  const photos = photosOfWalk(store, facilityId, command.data.walkId).map(
    ({ id, itemId, unitId }) => ({ id, itemId, unitId }),
  );
  return valid(checkCommand({ ...command, data: { ...command.data, photos } }));
}

/** A command that names no facility is about something at the current one. */
function facilityIdOf(store: Store, command: Command): string {
  if ("facilityId" in command.data) return command.data.facilityId;
  return store.queue.withKey(orderingKey(command))[0]?.facilityId ?? store.facilityId ?? "";
}

function sideEffectsOf(store: Store, { id, type, data }: Command): Write[] {
  if (type === "walk.start") {
    const template = store.site(data.facilityId)?.templates.byId.get(data.templateId);
    if (template?.version !== data.templateVersion) {
      throw refusal("This checklist has just changed. Start the walk again", "templateId");
    }
    return [store.walkTemplates.edit([[id, template]])];
  }
  if (type !== "walk.finish" && type !== "walk.discard") return [];
  // A new Finish takes the place of a rejected one. A discard gives up all that was rejected.
  const moot = store.queue
    .withKey(data.walkId)
    .filter((entry) => isRejected(entry) && entry.command.id !== data.walkId)
    .filter(({ command }) => type === "walk.discard" || command.type === "walk.finish");
  return [store.queue.remove(moot)];
}

export function submit<Type extends CommandType>(
  store: Store,
  type: Type,
  data: CommandInput<Type>,
  { drafts = {} }: SubmitOptions = {},
): Promise<Checked<CommandOf<Type>>> {
  return outcomeOf(async () => {
    let command = newCommand(store, type, data);
    const facilityId = facilityIdOf(store, command);
    await store.commit(() => {
      command = withPhotos(store, facilityId, command);
      vet(store, facilityId, command);
      return [
        ...sideEffectsOf(store, command),
        store.queue.append(command, facilityId),
        store.drafts.edit(Object.entries(drafts)),
      ];
    });
    return command as CommandOf<Type>;
  });
}
