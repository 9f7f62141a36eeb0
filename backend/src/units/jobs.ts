// The jobs that talk to an FMS. They run in lanes, one job at a time in each across all processes,
// so that a facility's refreshes and writes never overlap and no connection waits for another.
import { createHash } from "node:crypto";
import { facilitiesAtOnce } from "../fms";
import { MINUTE_MS } from "../platform/clock";
import type { Site } from "../platform/facilities";
import { defineJob, type JobRequest } from "../platform/jobs";

export type FmsWork = { facilityId: string; failures?: number } & (
  | { kind: "write" }
  /** A refresh that began after `unlessSince` (epoch ms) has already done this one's work. */
  | { kind: "refresh"; unlessSince: number }
);

export const fmsJob = defineJob<FmsWork>("fms.work", {
  policy: "key_strict_fifo",
  timeoutSeconds: 3_600,
  attempts: 3,
});

/** Work waits out its backoff here, since waiting in a lane would block the lane. */
export const fmsRetryJob = defineJob<FmsWork>("fms.retry", { policy: "short" });

export function laneOf(site: Site) {
  const lane = createHash("sha256").update(site.id).digest().readUInt8() % facilitiesAtOnce(site);
  return `${site.orgId}/${site.connection.id}/${lane}`;
}

export const inLane = (site: Site, work: FmsWork) => fmsJob.request(work, { key: laneOf(site) });

/** Sends whatever is pending at the facility. */
export const writeBackRequest = (site: Site) =>
  inLane(site, { kind: "write", facilityId: site.id });

export const refreshRequest = (site: Site, unlessSince: number) =>
  inLane(site, { kind: "refresh", facilityId: site.id, unlessSince });

const lastWalkRefresh = new WeakMap<Site, number>();

/** At most one a minute, so that a burst of walks costs one job and one refresh. */
export function refreshAtWalkStart(site: Site, now: Date): JobRequest[] {
  const minuteAgo = now.getTime() - MINUTE_MS;
  if ((lastWalkRefresh.get(site) ?? 0) > minuteAgo) return [];
  lastWalkRefresh.set(site, now.getTime());
  return [refreshRequest(site, minuteAgo)];
}
