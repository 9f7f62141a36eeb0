// Decides an overlock or its removal against what the FMS says of the unit now, and sends it.
import {
  dayInZone,
  overlockObstacle,
  removalObstacle,
  type DelinquencyAction,
} from "@walkthrough/core";
import { eq } from "drizzle-orm";
import { FmsRefusal } from "../fms/errors";
import type { Fms, FmsUnit } from "../fms/port";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import type { Platform } from "../platform/platform";
import { settingsOf } from "../settings/settings";
import { differs, toRow, writeUnits } from "../units/copy";
import { accepted, type Attempt, type Verdict } from "../units/outbox";
import { units, type UnitRow } from "../units/tables";
import { activeHolds } from "./holds";

export async function unitOf(db: Db, { unitId }: DelinquencyAction) {
  const [row] = await db.select().from(units).where(eq(units.id, unitId));
  if (!row) throw new Error("An action names a unit that is not stored.");
  return row;
}

/** What the FMS has just told us is newer than any refresh, so it goes into our copy. */
async function remember({ db, clock }: Platform, site: Site, unit: FmsUnit, last: UnitRow) {
  const row = toRow(site, unit, last, clock.now());
  if (differs(row, last)) await db.transaction((tx) => writeUnits(tx, site, [row]));
  return row;
}

async function obstacleTo(db: Db, site: Site, action: DelinquencyAction, row: UnitRow) {
  if (row.stale) return "The FMS would not show this tenant's account";
  if (row.rentalRef !== action.rentalRef) return "The tenant has moved out";
  const hold = (await activeHolds(db, site.id)).get(row.tenantRef ?? "") ?? null;
  return overlockObstacle({ ...row, hold }, await settingsOf(db, site));
}

/** Reading the unit first is also the read-back after a lost reply. A refusal is thrown. */
export async function sendOverlock(
  platform: Platform,
  site: Site,
  fms: Fms,
  action: DelinquencyAction,
  attempt: Attempt,
): Promise<Verdict> {
  const { db, clock } = platform;
  const overlocked = action.type === "overlock";
  const { setOverlock } = fms;
  if (!setOverlock) throw new FmsRefusal("This FMS doesn't accept overlocks from the app");

  const stored = await unitOf(db, action);
  const unit = await fms.readUnit(stored.fmsUnitRef, dayInZone(clock.now(), site.timezone));
  if (!unit) {
    const gone = "This unit is no longer in the FMS";
    if (overlocked) throw new FmsRefusal(gone);
    return accepted(gone);
  }

  const row = await remember(platform, site, unit, stored);
  if (overlocked ? row.status === "overlocked" : unit.overlocked === false) {
    const remark = overlocked ? "This unit is already overlocked" : removalObstacle(row);
    return accepted(attempt.triedBefore ? null : remark);
  }
  // A refusal waits for an unanswered write too, which would otherwise land after it.
  await attempt.write(async () => {
    // Nothing stands in the way of letting a customer back in.
    const obstacle = overlocked && (await obstacleTo(db, site, action, row));
    if (obstacle) throw new FmsRefusal(obstacle);
    await setOverlock(unit.ref, overlocked);
  });
  await remember(platform, site, { ...unit, overlocked }, row);
  return accepted();
}
