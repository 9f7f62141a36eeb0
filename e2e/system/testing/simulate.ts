// Plays seeded schedules of the app's real store and sync against the real backend, and checks
// the promises after each. A failure names its seed and path, and the fewest steps that show it.
import fc from "fast-check";
import sharp from "sharp";
import { expect, vi } from "vitest";
import { startCompany, type Company } from "./company";
import { Play } from "./play";
import { checkPromises } from "./promises";
import { schedules } from "./schedule";

/** Shrinking settles for what it has after this many tries. */
const MOST_REPLAYS = 300;

interface Options {
  count: number;
  seed: number;
  /** With the seed, goes straight to the schedule that a failure named. */
  path?: string;
  shrinks?: boolean;
  /** Runs on each new company, before any phone reaches it. */
  prepare?(company: Company): Promise<unknown>;
  onPassed?(): void;
}

/** Counts the overlock writes that an FMS has carried out, whether or not its reply got back. */
function watchOverlockWrites(onWrite: () => void) {
  const send = globalThis.fetch;
  return vi.spyOn(globalThis, "fetch").mockImplementation(async (url, request) => {
    const sent = send(url, request);
    const isWrite = request?.method === "PUT" && `${request.body}`.includes("overlocked");
    if (isWrite && (await sent.catch(() => null))?.ok !== false) onWrite();
    return sent;
  });
}

/** Gives the kinds of thing that happened along the way. */
export async function simulate(options: Options): Promise<Set<string>> {
  const { count, seed, path = "", shrinks = true, prepare, onPassed } = options;
  const create = { width: 8, height: 8, channels: 3, background: "gray" } as const;
  const photo = new Uint8Array(await sharp({ create }).jpeg().toBuffer());
  let overlockWrites = 0;
  watchOverlockWrites(() => overlockWrites++);
  const faults = vi.spyOn(console, "warn").mockImplementation(() => undefined);
  let company: Company | undefined;
  let passed = 0;
  let replays = 0;
  const happened = new Set<string>();

  const property = fc.asyncProperty(schedules, async (schedule) => {
    if (replays > MOST_REPLAYS) return;
    if (replays > 0) replays++;
    if (!company?.hasRoomOn(schedule.system)) {
      await company?.close();
      company = await startCompany();
      await prepare?.(company);
    }
    const play = new Play(company, await company.openFacility(schedule.system), photo);
    vi.clearAllMocks();
    overlockWrites = 0;
    try {
      await play.run(schedule);
      for (const kind of await checkPromises(play, overlockWrites)) happened.add(kind);
      expect(faults.mock.calls, "faults on a phone").toEqual([]);
      if (replays === 0) onPassed?.();
      passed++;
    } catch (error) {
      if (replays === 0 && shrinks) {
        console.error(`Shrinking the failure at seed ${seed}, path ${path || passed}: ${error}`);
      }
      replays ||= 1;
      throw error;
    } finally {
      play.close();
    }
  });

  try {
    await fc.assert(property, { numRuns: count, seed, path, endOnFailure: !shrinks });
    return happened;
  } finally {
    vi.restoreAllMocks();
    await company?.close();
  }
}
