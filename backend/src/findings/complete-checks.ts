// A check that says only what was seen is judged against our copy of the unit. What that copy
// said is stored with the check, so that the walk reads the same ever after.
import { expectedLock, standingOf, type Command, type CommandOf } from "@walkthrough/core";
import { activeHolds } from "../delinquency/holds";
import { isAnyOf } from "../platform/bulk";
import { settingsOf } from "../settings/settings";
import type { WorkingSet } from "../sync/batch";
import { units } from "../units/tables";

type Check = CommandOf<"walk.checkUnit">;

/** A null `rentalRef` is no gap: it says that the unit was vacant. */
const isIncomplete = ({ data }: Check) =>
  data.seen && (!data.expected || !data.standing || data.rentalRef === undefined);

/** The checks that lacked something, completed, by the command as it was sent. */
export const completedChecks: WorkingSet<Map<Command, Check>> = {
  async load(batch) {
    const { tx, platform } = batch;
    const completed = new Map<Command, Check>();
    const checks = batch.ofType("walk.checkUnit").filter(isIncomplete);
    if (checks.length === 0) return completed;

    const { id, facilityId, status, daysPastDue, rentalRef, tenantRef } = units;
    const rows = await tx
      .select({ id, facilityId, status, daysPastDue, rentalRef, tenantRef })
      .from(units)
      .where(isAnyOf(id, new Set(checks.map(({ data }) => data.unitId))));
    const byId = new Map(rows.map((unit) => [unit.id, unit]));

    for (const siteId of new Set(rows.map((unit) => unit.facilityId))) {
      const site = platform.facilities.get(siteId);
      if (!site) continue;
      const settings = await settingsOf(tx, site);
      const holds = await activeHolds(tx, site.id);
      for (const check of checks) {
        const unit = byId.get(check.data.unitId);
        if (unit?.facilityId !== site.id) continue;
        const hold = holds.get(unit.tenantRef ?? "") ?? null;
        const data = {
          rentalRef: unit.rentalRef,
          ...check.data,
          expected: check.data.expected ?? expectedLock(unit, settings),
          standing: check.data.standing ?? standingOf({ daysPastDue: unit.daysPastDue, hold }),
        };
        completed.set(check, { ...check, data });
      }
    }
    return completed;
  },
};
