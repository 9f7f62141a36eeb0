// Chooses a facility's adapter. Nothing outside this folder asks which FMS it is.
import type { Site } from "../platform/facilities";
import { fmsA } from "./fms-a/adapter";
import { fmsB } from "./fms-b/adapter";
import { httpSender } from "./http";
import type { Fms } from "./port";

const SYSTEMS = {
  // One account serves a whole corporation, and takes one call at a time.
  fmsA: { hasTasks: false, facilitiesAtOnce: 1 },
  fmsB: { hasTasks: true, facilitiesAtOnce: 4 },
};

/** Open one for each job: its calls share a deadline. */
export function openFms(
  { connection, fmsFacilityRef }: Pick<Site, "connection" | "fmsFacilityRef">,
  send = httpSender(),
): Fms {
  return connection.type === "fmsA"
    ? fmsA(connection, fmsFacilityRef, send)
    : fmsB(connection, fmsFacilityRef, send);
}

export const mirrorsTasks = (site: Pick<Site, "fmsType" | "capabilities">) =>
  SYSTEMS[site.fmsType].hasTasks && site.capabilities.tasks;

/** How many of one connection's facilities may be talking to it at the same moment. */
export const facilitiesAtOnce = (site: Site) => SYSTEMS[site.fmsType].facilitiesAtOnce;
