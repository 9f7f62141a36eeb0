// Fills a test's backend with units, through the adapters, and finds them again.
import type { FmsStatus, Unit } from "@walkthrough/core";
import { NO_FAULTS } from "@walkthrough/sandbox/fms/faults";
import { openFms } from "../../fms";
import { MINUTE_MS } from "../../platform/clock";
import type { TestApp } from "../../testing/test-app";
import { refreshUnits } from "../refresh";

/** Refreshes the facility now, without a job, and answers its units as a manager sees them. */
export async function loadUnits(t: TestApp, facilityId: string): Promise<Unit[]> {
  const site = t.platform.facilities.get(facilityId)!;
  await refreshUnits(t.platform, site, openFms(site));
  return listUnits(t, facilityId);
}

export async function listUnits(t: TestApp, facilityId: string): Promise<Unit[]> {
  const manager = t.as(facilityId === "elsewhere" ? "other-org" : "manager");
  return (await manager.get(`/facilities/${facilityId}/units`)).body.items;
}

/** Asks for a refresh as the app does, runs it, and answers the FMS's status. */
export async function pullToRefresh(t: TestApp, facilityId: string): Promise<FmsStatus> {
  await t.as("manager").post(`/facilities/${facilityId}/refresh?wait=0`);
  await t.runJobs();
  return (await t.as("manager").get(`/facilities/${facilityId}/fms-status`)).body;
}

/** Clears every fault, and lets whatever was waiting for the FMS go through. */
export async function restoreFms(t: TestApp) {
  for (const id of Object.keys(t.fms.connections)) t.fms.setFaults(id, NO_FAULTS);
  await t.advance(5 * MINUTE_MS);
  await t.runJobs();
}

/** A minute at a time, so that each retry runs when it would. */
export async function passMinutes(t: TestApp, minutes: number) {
  for (let passed = 0; passed < minutes; passed++) {
    await t.advance(MINUTE_MS);
    await t.runJobs();
  }
}
