// Plays seeded schedules of the app's real store and sync against the real backend, and checks
// the promises after each. A failure names the SIMULATION_SEED and SIMULATION_PATH that replay it.
import fc from "fast-check";
import sharp from "sharp";
import { expect, vi } from "vitest";
import { startCompany, type Company } from "./company";
import { Play } from "./play";
import { checkPromises } from "./promises";
import { schedules } from "./schedule";

/** New phones download all that earlier schedules left, so the company starts afresh now and then. */
const SCHEDULES_PER_COMPANY = 25;

interface Options {
  count: number;
  seed: number;
  /** Runs on each new company, before any phone reaches it. */
  prepare?(company: Company): Promise<unknown>;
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
export async function simulate({ count, seed, prepare }: Options): Promise<Set<string>> {
  const create = { width: 8, height: 8, channels: 3, background: "gray" } as const;
  const photo = new Uint8Array(await sharp({ create }).jpeg().toBuffer());
  const tallies = { emailsBefore: 0, overlockWrites: 0 };
  const requests = watchOverlockWrites(() => tallies.overlockWrites++);
  const faults = vi.spyOn(console, "warn").mockImplementation(() => undefined);
  let company: Company | undefined;
  let played = 0;
  const happened = new Set<string>();

  const property = fc.asyncProperty(schedules, async (schedule) => {
    if (!company || played++ % SCHEDULES_PER_COMPANY === SCHEDULES_PER_COMPANY - 1) {
      await company?.close();
      company = await startCompany();
      await prepare?.(company);
    }
    requests.mockClear();
    Object.assign(tallies, { emailsBefore: company.inbox.messages.length, overlockWrites: 0 });
    const play = new Play(company, schedule.facilityId, photo);
    try {
      await play.run(schedule);
      for (const kind of await checkPromises(play, tallies)) happened.add(kind);
      expect(faults.mock.calls, "faults on a phone").toEqual([]);
    } finally {
      play.close();
    }
  });

  try {
    // No shrinking: a shorter schedule would meet a company that the failed one has changed.
    await fc.assert(property, {
      numRuns: count,
      seed: Number(process.env.SIMULATION_SEED ?? seed),
      endOnFailure: true,
      path: process.env.SIMULATION_PATH ?? "",
    });
    return happened;
  } finally {
    vi.restoreAllMocks();
    await company?.close();
  }
}
