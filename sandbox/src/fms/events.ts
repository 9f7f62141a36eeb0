// What can happen to a unit at the front desk, for people and tests to set off.
import { z } from "zod";
import { inventTenant } from "./generate";
import type { Site, Unit } from "./site";

export const unitEventSchema = z.object({
  type: z.enum([
    "pay",
    "fall-behind",
    "move-in",
    "move-out",
    "overlock",
    "remove-overlock",
    "delete",
    "garble",
  ]),
  /** How far to fall behind. */
  days: z.int().min(1).max(90).optional(),
  /** The balance after paying or falling behind, as decimal text. */
  balance: z
    .string()
    .regex(/^-?\d+(\.\d+)?$/)
    .optional(),
});
export type UnitEvent = z.infer<typeof unitEventSchema>;

/** A request to the controls that cannot be met. Fastify answers with its status. */
export const mistake = (statusCode: number, message: string) =>
  Object.assign(new Error(message), { statusCode });

function rentalOf(unit: Unit) {
  if (!unit.rental) throw mistake(409, `Unit ${unit.number} has no tenant`);
  return unit.rental;
}

export function applyEvent(site: Site, unit: Unit, event: UnitEvent, today: number) {
  const { type, days = 15, balance } = event;
  unit.garbled = type === "garble";
  switch (type) {
    case "pay":
      return Object.assign(rentalOf(unit), { behindSince: undefined, balance });
    case "fall-behind":
      if (unit.oddity === "no-date") unit.oddity = undefined;
      return Object.assign(rentalOf(unit), { behindSince: today - days, balance });
    case "move-in": {
      const rental = { key: site.nextKey++, tenant: inventTenant(site.nextKey++) };
      const cleared = { reserved: false, overlocked: false, oddity: undefined };
      return Object.assign(unit, { ...cleared, rental, rentable: true });
    }
    case "move-out":
      rentalOf(unit);
      return Object.assign(unit, { rental: undefined, overlocked: false, oddity: undefined });
    case "overlock":
      rentalOf(unit);
      return Object.assign(unit, { overlocked: true });
    case "remove-overlock":
      return Object.assign(unit, { overlocked: false });
    case "delete":
      return Object.assign(unit, { deleted: true });
  }
}
