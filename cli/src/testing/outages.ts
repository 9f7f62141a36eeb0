// What must hold while something that the server depends on is down, and once it is back.
import { expect, vi } from "vitest";
import { closedAfter } from "./own-site";
import { startRelay } from "./relay";
import type { Traffic } from "./traffic";
import { PATIENCE } from "./trial-site";

export const expect503 = (call: Promise<unknown>) => expect(call).rejects.toThrow("answered 503");

/** The same address, by way of a relay. */
export async function behindRelay(url: string) {
  const relay = await closedAfter(startRelay(Number(new URL(url).port)));
  return { relay, url: Object.assign(new URL(url), { port: relay.port }).href.replace(/\/$/, "") };
}

interface Failure {
  fail(): unknown;
  mend(): unknown;
}

async function expectRecovery(traffic: Traffic) {
  await vi.waitFor(() => traffic.api.get("/ready"), PATIENCE);
  // A connection that the outage left dead may still cost a request.
  const walk = traffic.newWalk();
  await vi.waitFor(() => traffic.sendWalk(walk), PATIENCE);
  await traffic.expectEachWalkOnce();
}

/** For a failure that stops every write. Afterwards the phone sends again what was refused. */
export async function expectDatabaseOutage(traffic: Traffic, { fail, mend }: Failure) {
  const walk = traffic.newWalk();
  await walk.begin();
  await fail();
  await Promise.all([expect503(walk.finish()), expect503(walk.upload())]);
  await traffic.api.get("/health");

  await mend();
  for (const step of [walk.finish, walk.upload]) await vi.waitFor(step, PATIENCE);
  await expectRecovery(traffic);
}

export async function expectStorageOutage(traffic: Traffic, { fail, mend }: Failure) {
  const [early, late] = [traffic.newWalk(), traffic.newWalk()];
  await early.begin();
  await early.upload();
  await fail();
  for (const step of [early.finish, late.begin, late.finish]) await step();
  const reads = ["/ready", `/photos/${early.photoId}`].map((path) => traffic.api.get(path));
  const report = traffic.api.post(`/walks/${early.id}/report`, {});
  await Promise.all([...reads, report, late.upload()].map(expect503));
  // An email that went now would lack its photo.
  expect((await early.read()).report?.emailState).toBe("queued");

  await mend();
  await vi.waitFor(late.upload, PATIENCE);
  await expectRecovery(traffic);
}

export async function expectMailOutage(traffic: Traffic, { fail, mend }: Failure) {
  await fail();
  const walk = await traffic.sendWalk();
  await vi.waitFor(async () => {
    const { report } = await walk.read();
    expect(report?.emailState).toBe("queued");
    expect(report?.deliveries[0]?.reason).toMatch(/ECONNRESET|closed|Greeting/);
  }, PATIENCE);

  await mend();
  await expectRecovery(traffic);
}
