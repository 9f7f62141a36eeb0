// One simulated facility, and the adapter that reaches it over HTTP.
import { dayInZone } from "@walkthrough/core";
import { startFmsSimulators, type SiteSpec } from "@walkthrough/sandbox/fms/index";
import { onTestFinished } from "vitest";
import { openFms } from "..";
import type { Send } from "../http";

export const SYSTEMS = ["fmsA", "fmsB"] as const;

/** Evening at the site, when it is already tomorrow in UTC. */
const NOW = new Date("2027-03-15T03:30:00Z");
const timezone = "America/Los_Angeles";
export const TODAY = dayInZone(NOW, timezone);

export async function simulated(system: SiteSpec["system"], spec: Partial<SiteSpec> = {}) {
  const site = {
    id: "site",
    name: "Site",
    connection: "main",
    units: 60,
    timezone,
    system,
    ...spec,
  };
  const simulator = await startFmsSimulators({ sites: [site], now: () => NOW });
  onTestFinished(simulator.close);
  const connection = { id: "main", ...simulator.connections.main! };
  const fmsFacilityRef = simulator.sites[0]!.ref;
  const open = (send?: Send) => openFms({ connection, fmsFacilityRef }, send);
  const fms = open();
  const read = async () => (await fms.readUnits([], TODAY)).units;
  return { simulator, connection, fmsFacilityRef, fms, open, read };
}
