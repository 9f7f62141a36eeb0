// What a walk records.
import { z } from "zod";
import { EXPECTED_LOCKS, SIGHTS, STANDINGS } from "../lock-check/locks";

export const RESULTS = ["pass", "fail", "na"] as const;
export type Result = (typeof RESULTS)[number];

export const RESULT_NAMES: Record<Result, string> = { pass: "Pass", fail: "Fail", na: "N/A" };

export const walkAnswerSchema = z.object({
  id: z.string(),
  walkId: z.string(),
  itemId: z.string(),
  result: z.enum(RESULTS),
  /** The item's first note. */
  noteId: z.string().nullable(),
  answeredAt: z.string(),
});
export type WalkAnswer = z.infer<typeof walkAnswerSchema>;

export const unitCheckSchema = z.object({
  id: z.string(),
  walkId: z.string(),
  unitId: z.string(),
  expected: z.enum(EXPECTED_LOCKS).nullable(),
  seen: z.enum(SIGHTS).nullable(),
  standing: z.enum(STANDINGS).nullable(),
  rentalRef: z.string().nullable(),
  closesFindingIds: z.array(z.string()),
  checkedAt: z.string(),
});
export type UnitCheck = z.infer<typeof unitCheckSchema>;

/** A door that the walker found and the FMS does not list. */
export const extraDoorSchema = z.object({
  id: z.string(),
  walkId: z.string(),
  number: z.string(),
  seen: z.enum(SIGHTS).nullable(),
  note: z.string().nullable(),
  checkedAt: z.string(),
});
export type ExtraDoor = z.infer<typeof extraDoorSchema>;
