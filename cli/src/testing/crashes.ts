// Kills a real server with SIGKILL while phones send walks to it, over and over. A phone repeats
// only what was never acknowledged, so whatever the server forgot is missing at the end.
import { randomInt } from "node:crypto";
import { watch } from "node:fs";
import { mkdir, utimes } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { startTraffic } from "./traffic";
import type { TrialSite } from "./trial-site";

const MOMENTS = ["sync", "upload", "report"] as const;
type Moment = (typeof MOMENTS)[number];

const PHONES = 3;
/** How many reports a process sends at once, and so how many one kill can leave unconfirmed. */
const REPORTS_AT_ONCE = 2;

/** Each round kills the server once at each kind of moment. */
export async function crashRepeatedly(site: TrialSite, databaseUrl: string, rounds: number) {
  const env = { DATABASE_URL: databaseUrl };
  let server = await site.serve([], env);
  const traffic = await startTraffic(site);
  const pdfFolder = join(site.folder, "data/files/reports");
  await mkdir(pdfFolder, { recursive: true });

  const tally = { kills: 0, sync: 0, upload: 0 };
  const lastTook = { sync: 50, upload: 50, report: 30 };
  let onMoment: ((moment: Moment) => void) | undefined;
  let restarted: Promise<unknown> = Promise.resolve();

  async function untilAcknowledged(moment: "sync" | "upload", send: () => Promise<unknown>) {
    for (;;) {
      await restarted;
      const began = Date.now();
      onMoment?.(moment);
      try {
        await send();
        return void (lastTook[moment] = Date.now() - began);
      } catch (error) {
        // This is how fetch reports a broken connection. An answer that refuses fails the test.
        if (!(error instanceof TypeError)) throw error;
        tally[moment]++;
      }
    }
  }

  async function phone() {
    const { begin, finish, upload } = traffic.newWalk();
    await untilAcknowledged("sync", begin);
    await untilAcknowledged("sync", finish);
    await untilAcknowledged("upload", upload);
  }

  async function killAndRestart() {
    await server.stop("SIGKILL");
    // The first restart waits out the dead process's lock on the folder. The rest skip that wait.
    if (tally.kills++ > 0 && !databaseUrl) await utimes(join(site.folder, "data/lock"), 0, 0);
    server = await site.serve([], env);
  }

  async function killDuring(target: Moment) {
    let toSkip = target === "sync" ? randomInt(2 * PHONES) : 0;
    await new Promise<void>((resolve) => {
      onMoment = (moment) => moment === target && toSkip-- === 0 && resolve();
    });
    await sleep(randomInt(lastTook[target] + 1));
    await (restarted = killAndRestart());
  }

  const watcher = watch(pdfFolder, () => onMoment?.("report"));
  try {
    for (let round = 0; round < rounds; round++) {
      for (const moment of MOMENTS) {
        await Promise.all([killDuring(moment), ...Array.from({ length: PHONES }, phone)]);
      }
    }
  } finally {
    watcher.close();
  }

  const arrived = await traffic.expectEachWalkOnce({
    mayBeUnconfirmed: tally.kills * REPORTS_AT_ONCE,
  });
  return { kills: tally.kills, syncsCutOff: tally.sync, uploadsCutOff: tally.upload, ...arrived };
}
