// Every write that a phone can queue: its data, and who may send it.
import { z } from "zod";
import type { Action } from "./access";
import { CONTACT_METHODS, DELINQUENCY_TYPES } from "./delinquency";
import { facilitySettingsSchema } from "./facilities";
import { freeText, instant, reference, requiredText, uuid } from "./fields";
import { formatCount } from "./format";
import { LIMITS } from "./limits";
import { EXPECTED_LOCKS, SIGHTS, STANDINGS } from "./lock-check/locks";
import { NOTE_SOURCES } from "./notes";
import { check, type Checked } from "./problems";
import { recipientsSchema, reportSettingsSchema } from "./recipients";
import { taskFieldsSchema } from "./tasks";
import { RESULTS } from "./walks/records";

const atMost = (limit: number, things: string) =>
  [limit, `A walk can have at most ${formatCount(limit)} ${things}`] as const;

const aboutPhoto = z.object({
  facilityId: reference,
  photoId: uuid,
  walkId: uuid.nullish(),
  unitId: uuid.nullish(),
});

const noteText = z.object({
  text: requiredText("Note", LIMITS.noteLength),
  source: z.enum(NOTE_SOURCES),
});

const aboutNote = z.object({ walkId: uuid, noteId: uuid });

const aboutRental = z.object({ unitId: uuid, rentalRef: reference });

export const COMMAND_DATA = {
  "walk.start": z.object({
    facilityId: reference,
    templateId: reference,
    templateVersion: z.int32().min(1),
    deviceTz: reference,
    /** In walking order, and fixed from here on. */
    unitIds: z
      .array(uuid)
      .max(...atMost(LIMITS.walkUnits, "units"))
      .nullish(),
  }),
  "walk.answer": z.object({ walkId: uuid, itemId: reference, result: z.enum(RESULTS) }),
  /** With no `seen`, a plain "Mark checked". The rest is what the phone showed at the door. */
  "walk.checkUnit": z.object({
    walkId: uuid,
    unitId: uuid,
    expected: z.enum(EXPECTED_LOCKS).nullish(),
    seen: z.enum(SIGHTS).nullish(),
    standing: z.enum(STANDINGS).nullish(),
    rentalRef: reference.nullish(),
    closesFindingIds: z.array(uuid).max(50).nullish(),
  }),
  "walk.undoCheck": z.object({ walkId: uuid, unitId: uuid, checkId: uuid }),
  "walk.addDoor": z.object({
    walkId: uuid,
    number: requiredText("Door number", 40),
    seen: z.enum(SIGHTS).nullish(),
    note: freeText("Note", LIMITS.noteLength).nullish(),
  }),
  "walk.finish": z.object({
    walkId: uuid,
    photos: z
      .array(z.object({ id: uuid, itemId: reference.nullish(), unitId: uuid.nullish() }))
      .max(...atMost(LIMITS.walkPhotos, "photos"))
      .default([]),
    uncheckedReason: freeText("Reason", LIMITS.reasonLength).nullish(),
    cameraDenied: z.boolean().nullish(),
  }),
  "walk.discard": z.object({ walkId: uuid }),
  "note.add": noteText.extend({
    facilityId: reference,
    walkId: uuid.nullish(),
    itemId: reference.nullish(),
    unitId: uuid.nullish(),
  }),
  "note.edit": aboutNote.extend(noteText.shape),
  "note.remove": aboutNote,
  "photo.remove": aboutPhoto,
  "photo.lose": aboutPhoto,
  "finding.resolve": z.object({
    facilityId: reference,
    findingId: uuid,
    note: requiredText("Note", LIMITS.noteLength),
  }),
  // `fromWalkId` is not `walkId`, because a task is ordered with its own edits, not with a walk.
  "task.create": taskFieldsSchema.extend({
    facilityId: reference,
    fromWalkId: uuid.nullish(),
    fromItemId: reference.nullish(),
    fromFindingId: uuid.nullish(),
  }),
  "task.edit": taskFieldsSchema.extend({ taskId: uuid }),
  "task.complete": z.object({ taskId: uuid, note: freeText("Note", LIMITS.noteLength).nullish() }),
  "delinquency.act": aboutRental
    .extend({
      type: z.enum(DELINQUENCY_TYPES),
      method: z.enum(CONTACT_METHODS).nullish(),
      outcome: freeText("Outcome", LIMITS.reasonLength).nullish(),
      fromWalkId: uuid.nullish(),
    })
    .refine(({ type, method }) => type !== "contact" || method, {
      path: ["method"],
      message: "Method is required",
    }),
  "hold.set": aboutRental.extend({ reason: requiredText("Reason", LIMITS.titleLength) }),
  "hold.clear": aboutRental,
  /** With no `to`, the facility's set recipients. */
  "report.email": z.object({ walkId: uuid, to: recipientsSchema.nullish() }),
  /** Null `settings` return a facility to its organization's default. */
  "settings.reports": z
    .object({
      facilityId: reference,
      scope: z.enum(["organization", "facility"]),
      settings: reportSettingsSchema.nullable(),
    })
    .refine(({ scope, settings }) => scope === "facility" || settings, {
      path: ["settings"],
      message: "The organization's settings are required",
    }),
  "settings.facility": facilitySettingsSchema.extend({ facilityId: reference }),
};

export type CommandType = keyof typeof COMMAND_DATA;
export type CommandData<Type extends CommandType> = z.output<(typeof COMMAND_DATA)[Type]>;
export type CommandInput<Type extends CommandType> = z.input<(typeof COMMAND_DATA)[Type]>;

/** `id` is also the id of the record that it creates. `at` is the phone's time, in UTC. */
export type CommandOf<Type extends CommandType> = {
  [Each in Type]: { id: string; type: Each; at: string; data: CommandData<Each> };
}[Type];
export type Command = CommandOf<CommandType>;

export const COMMAND_TYPES = Object.keys(COMMAND_DATA) as CommandType[];

export const isCommandType = (type: unknown): type is CommandType =>
  typeof type === "string" && Object.hasOwn(COMMAND_DATA, type);

export const envelopeSchema = z.object({ id: uuid, type: z.enum(COMMAND_TYPES), at: instant });

/** An error inside `data` names its field without that prefix: `title`, not `data.title`. */
export function checkCommand(input: unknown, checkPart = check): Checked<Command> {
  const envelope = checkPart(envelopeSchema, input);
  if (!envelope.ok) return envelope;
  const { id, type, at } = envelope.value;
  const data = checkPart(COMMAND_DATA[type], (input as { data?: unknown }).data ?? {});
  if (!data.ok) return data;
  return { ok: true, value: { id, type, at, data: data.value } as Command };
}

export function actionFor({ type, data }: Command): Action {
  switch (type) {
    case "note.add":
    case "photo.remove":
    case "photo.lose":
      return data.walkId ? "reviewWalks" : "view";
    case "finding.resolve":
      return "reviewWalks";
    case "task.create":
    case "task.edit":
    case "task.complete":
      return "tasks";
    case "delinquency.act":
      return data.type === "contact" ? "delinquency" : "overlock";
    case "hold.set":
      return "delinquency";
    case "hold.clear":
      return "clearHold";
    case "report.email":
      return data.to?.length ? "emailAnyone" : "reviewWalks";
    case "settings.reports":
      return data.scope === "organization" ? "manageOrganization" : "manageFacility";
    case "settings.facility":
      return "manageFacility";
    default:
      return "walk";
  }
}
