// The steps that write-back tests share: make a unit late, act on it, and look at both sides.
import type { DelinquencyAction, Unit } from "@walkthrough/core";
import { inArray } from "drizzle-orm";
import { apply, command } from "../../sync/testing/commands";
import type { TestApp } from "../../testing/test-app";
import { listUnits, loadUnits } from "../../units/testing/load-units";
import { delinquencyActions } from "../tables";

export function lateUnitsOf(t: TestApp) {
  const used = new Set<string>();

  /** A unit that no other test has used, 20 days late. */
  async function lateUnit(facilityId = "north") {
    const { number } = t.fms
      .units(facilityId)
      .findLast((it) => it.status === "occupied" && !used.has(facilityId + it.number))!;
    used.add(facilityId + number);
    t.fms.act(facilityId, number, { type: "move-in" });
    t.fms.act(facilityId, number, { type: "fall-behind", days: 20 });
    return (await loadUnits(t, facilityId)).find((unit) => unit.number === number)!;
  }

  /** Sends the actions as a phone would, and answers a function that reads their verdicts. */
  async function act(unit: Unit, ...types: DelinquencyAction["type"][]) {
    const commands = types.map((type) =>
      command("delinquency.act", {
        unitId: unit.id,
        rentalRef: unit.rentalRef!,
        type,
        ...(type === "contact" && { method: "call" as const, outcome: "Will pay <Friday>" }),
      }),
    );
    await apply(t.as("manager"), commands);
    return async () => {
      const rows = await t.platform.db
        .select()
        .from(delinquencyActions)
        .where(
          inArray(
            delinquencyActions.id,
            commands.map(({ id }) => id),
          ),
        )
        .orderBy(delinquencyActions.seq);
      return rows.map((row) => [row.fmsResult, row.fmsReason].filter(Boolean).join(": "));
    };
  }

  const inFms = (unit: Unit) =>
    t.fms.units(unit.facilityId).find((it) => it.number === unit.number);
  const inApp = async (unit: Unit) =>
    (await listUnits(t, unit.facilityId)).find((it) => it.id === unit.id);

  return { lateUnit, act, inFms, inApp };
}
