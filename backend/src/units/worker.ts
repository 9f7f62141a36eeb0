// Runs the FMS jobs: refreshes on a schedule and on demand, write-backs, and their backoff.
import { openFms } from "../fms";
import { FmsOutage, isFmsError } from "../fms/errors";
import type { Fms } from "../fms/port";
import type { Site } from "../platform/facilities";
import { defineJob } from "../platform/jobs";
import type { Platform } from "../platform/platform";
import { fmsJob, fmsRetryJob, inLane, laneOf, refreshRequest, writeBackRequest } from "./jobs";
import type { FmsWork } from "./jobs";
import { sendWrites, type Outbox } from "./outbox";
import { refreshUnits } from "./refresh";
import { loadStatus } from "./status";

const everyFacilityJob = defineJob("fms.every-facility", { policy: "short" });

const BACKOFF_SECONDS = { refresh: [30, 60, 120, 300], write: [5, 15, 30, 60, 120, 300] };

interface Domains {
  outboxes: Outbox[];
  /** Brings in what else the FMS holds, once the units are in. */
  afterRefresh(platform: Platform, site: Site, fms: Fms): Promise<void>;
}

export function handleFmsJobs(platform: Platform, { outboxes, afterRefresh }: Domains) {
  const { db, jobs, facilities, clock, log } = platform;

  async function perform(site: Site, work: FmsWork) {
    const fms = openFms(site);
    if (work.kind === "write") {
      const waiting = await Promise.all(outboxes.map((outbox) => outbox(platform, site, fms)));
      return sendWrites(platform, waiting.flat());
    }
    const status = await loadStatus(db, site.id);
    if (Number(status?.attemptedAt) > work.unlessSince) return;
    await refreshUnits(platform, site, fms);
    await afterRefresh(platform, site, fms).catch((error: unknown) => {
      if (!isFmsError(error)) throw error;
      log.warn({ facilityId: site.id, reason: error.message }, "Could not read the FMS's tasks");
    });
  }

  function retryLater(work: FmsWork, error: Error) {
    const { facilityId, kind, failures = 0 } = work;
    const delays = BACKOFF_SECONDS[kind];
    const step = Math.min(failures, delays.length - 1);
    const asked = error instanceof FmsOutage ? error.retryAfterSeconds : 0;
    const delaySeconds = Math.max(delays[step] ?? 0, asked);
    log.warn({ facilityId, kind, reason: error.message, delaySeconds }, "The FMS failed a job");
    // Retries that reach the same step merge, so an outage builds no backlog.
    const next = { ...work, failures: failures + 1 };
    const key = `${facilityId}/${kind}/${step}`;
    return jobs.enqueue(db, [fmsRetryJob.request(next, { key, delaySeconds })]);
  }

  // A worker for every lane, so that no slow FMS can use up another's.
  const concurrency = Math.max(1, new Set(facilities.all.map(laneOf)).size);
  jobs.handle({ ...fmsJob, options: { ...fmsJob.options, concurrency } }, async (work) => {
    // A facility can leave the configuration while its jobs wait.
    const site = facilities.get(work.facilityId);
    try {
      if (site) await perform(site, work);
    } catch (error) {
      if (!isFmsError(error)) throw error;
      await retryLater(work, error);
    }
  });

  jobs.handle(fmsRetryJob, async (work) => {
    const site = facilities.get(work.facilityId);
    const due = { ...work, unlessSince: clock.now().getTime() };
    if (site) await jobs.enqueue(db, [inLane(site, due)]);
  });

  jobs.handle(everyFacilityJob, () => {
    const now = clock.now().getTime();
    const refreshes = facilities.all.map((site) => refreshRequest(site, now));
    return jobs.enqueue(db, [...facilities.all.map(writeBackRequest), ...refreshes]);
  });
  jobs.schedule(everyFacilityJob, "*/15 * * * *");
  jobs.runAtStart(everyFacilityJob);
}
