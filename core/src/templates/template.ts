// A checklist template. Each save is a new version, and a version never changes.
import { z } from "zod";
import { freeText, reference, requiredText } from "../fields";
import { formatCount } from "../format";
import { LIMITS } from "../limits";
import { inWalkingOrder } from "../units/order";
import { hasStatus, UNIT_STATUSES, type Unit } from "../units/unit";

const questionSchema = z.object({
  id: reference,
  text: requiredText("Item text", LIMITS.itemLength),
  hint: freeText("Hint", LIMITS.reasonLength).nullish(),
  requiresPhotoOnFail: z.boolean().default(false),
});
export type Question = z.infer<typeof questionSchema>;

export const templateItemSchema = questionSchema.extend({
  section: freeText("Section", LIMITS.titleLength).nullish(),
  /** Asked only while this item is a Fail. */
  followUps: z.array(questionSchema).optional(),
});
export type TemplateItem = z.infer<typeof templateItemSchema>;

const unitScopeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("all") }),
  z.object({
    kind: z.literal("buildings"),
    buildings: z.array(reference).min(1, "Choose at least one building").max(500),
  }),
  z.object({
    kind: z.literal("statuses"),
    statuses: z.array(z.enum(UNIT_STATUSES)).min(1, "Choose at least one status").max(5),
  }),
]);
export type UnitScope = z.infer<typeof unitScopeSchema>;

export const FREQUENCIES = ["daily", "weekly", "monthly"] as const;
export type Frequency = (typeof FREQUENCIES)[number];

const contentSchema = z.object({
  name: requiredText("Name", LIMITS.titleLength),
  items: z.array(templateItemSchema),
  unitScope: unitScopeSchema.nullable().default(null),
  frequency: z.enum(FREQUENCIES).nullable().default(null),
});
export type TemplateContent = z.infer<typeof contentSchema>;

export const allQuestions = (items: readonly TemplateItem[]): Question[] =>
  items.flatMap((item) => [item, ...(item.followUps ?? [])]);

function itemsComplaint({ items, unitScope }: TemplateContent): string | null {
  const ids = allQuestions(items).map(({ id }) => id);
  if (!ids.length && !unitScope) return "Add at least one item, or choose units to check";
  if (ids.length > LIMITS.templateItems) {
    return `A template can have at most ${formatCount(LIMITS.templateItems)} items`;
  }
  return new Set(ids).size < ids.length ? "Each item needs an id of its own" : null;
}

const identified = contentSchema.extend({
  id: reference,
  facilityId: reference,
  active: z.boolean().default(true),
});

/** What `POST /templates` takes. `baseVersion` is the version that the edit began from. */
export const templateDraftSchema = identified
  .extend({ baseVersion: z.int32().min(0).nullish() })
  .superRefine((draft, context) => {
    const message = itemsComplaint(draft);
    if (message) context.addIssue({ code: "custom", path: ["items"], message });
  });
export type TemplateDraft = z.infer<typeof templateDraftSchema>;

export const templateSchema = identified.extend({
  version: z.int(),
  createdBy: z.string(),
  savedByName: z.string(),
  savedAt: z.string(),
});
export type Template = z.infer<typeof templateSchema>;

function covers(scope: UnitScope, unit: Unit): boolean {
  if (scope.kind === "buildings") return scope.buildings.includes(unit.building ?? "");
  if (scope.kind === "statuses") return scope.statuses.some((status) => hasStatus(unit, status));
  return true;
}

/** The doors that a new walk of this template takes in, in walking order. */
export const unitsInScope = <Row extends Unit>(scope: UnitScope | null, units: readonly Row[]) =>
  scope ? inWalkingOrder(units.filter((unit) => covers(scope, unit))) : [];
