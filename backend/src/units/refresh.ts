// Brings a facility's units up to date with its FMS: all of them, or none.
import { dayInZone } from "@walkthrough/core";
import { eq } from "drizzle-orm";
import { FmsOutage, isFmsError } from "../fms/errors";
import { lacksLedger, type Fms, type UnitReading } from "../fms/port";
import { indexBy } from "../fms/values";
import type { Site } from "../platform/facilities";
import type { Platform } from "../platform/platform";
import { differs, retire, toRow, writeUnits } from "./copy";
import { saveStatus } from "./status";
import { units, type UnitRow } from "./tables";

/** Even the smallest site may have this many odd rows. */
const FEW = 5;

/** A reading that is mostly gaps would pass old values off as fresh. */
function assertUsable({ units: read, unsureRefs, problems }: UnitReading) {
  const whole = read.filter((unit) => !lacksLedger(unit)).length;
  const gaps = read.length - whole + unsureRefs.length;
  if (read.length === 0) throw new FmsOutage(problems[0] ? "garbled" : "empty", problems[0]);
  if (gaps > FEW && gaps > whole) {
    throw new FmsOutage("garbled", problems[0] ?? "most units or their ledgers are missing");
  }
}

function changedRows(site: Site, reading: UnitReading, stored: UnitRow[], now: Date) {
  const last = indexBy(stored, (row) => row.fmsUnitRef);
  const listed = new Set(reading.units.map((unit) => unit.ref));
  const unsure = new Set(reading.unsureRefs);
  const absent = stored.filter((row) => !row.retired && !listed.has(row.fmsUnitRef));
  return [
    ...reading.units.map((unit) => toRow(site, unit, last.get(unit.ref), now)),
    ...absent.map((row) =>
      unsure.has(row.fmsUnitRef) ? { ...row, stale: true } : retire(row, now),
    ),
  ].filter((row) => differs(row, last.get(row.fmsUnitRef)));
}

/** Call it only in the facility's lane. An FMS error is recorded, then thrown. */
export async function refreshUnits({ db, clock, log }: Platform, site: Site, fms: Fms) {
  const attemptedAt = clock.now();
  const stored = await db.select().from(units).where(eq(units.facilityId, site.id));
  const known = stored.filter((row) => !row.retired).map((row) => row.fmsUnitRef);
  try {
    const reading = await fms.readUnits(known, dayInZone(attemptedAt, site.timezone));
    assertUsable(reading);
    const { problems } = reading;
    if (problems.length > 0) {
      const details = { facilityId: site.id, count: problems.length, first: problems.slice(0, 5) };
      log.warn(details, "The FMS sent rows that could not be read");
    }
    const changed = changedRows(site, reading, stored, attemptedAt);
    await db.transaction(async (tx) => {
      await writeUnits(tx, site, changed);
      await saveStatus(tx, site.id, { attemptedAt, refreshedAt: attemptedAt, failure: null });
    });
    return { written: changed.length };
  } catch (error) {
    if (isFmsError(error)) await saveStatus(db, site.id, { attemptedAt, failure: error.message });
    throw error;
  }
}
