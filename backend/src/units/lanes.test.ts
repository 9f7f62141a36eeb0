// With real workers: what runs at once, and what doesn't.
import { afterAll, beforeAll, expect, it, vi } from "vitest";
import { createTestApp, type TestApp } from "../testing/test-app";
import { listUnits } from "./testing/load-units";

let t: TestApp;
beforeAll(async () => {
  t = await createTestApp({ workers: true });
});
afterAll(async () => {
  // Hanging up ends the call that is still waiting.
  await t.fms.close();
  await t.close();
});

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 50_000, interval: 100 });
const refresh = (id: string, wait = 20) =>
  t.as("manager").post(`/facilities/${id}/refresh?wait=${wait}`);

it("reads every facility at start-up", () =>
  eventually(async () => {
    for (const { id, units } of t.fms.sites) expect(await listUnits(t, id)).toHaveLength(units);
  }));

it("makes one call at a time to fmsA, however many people pull at once", async () => {
  t.fms.setFaults("demo-a", { delayMs: 5 });
  const replies = await Promise.all(Array.from({ length: 8 }, () => refresh("harbor")));
  expect(replies.map((reply) => reply.body.state)).toEqual(Array(8).fill("ok"));
  expect(t.logLines.join()).not.toContain("The FMS failed a job");
});

it("refreshes one connection while another hangs", async () => {
  const calls = t.fms.calls("demo-a");
  t.fms.setFaults("demo-a", { delayMs: 600_000 });
  for (let pull = 0; pull < 10; pull++) await refresh("harbor", 0);
  await eventually(() => expect(t.fms.calls("demo-a")).toBeGreaterThan(calls));
  const callsWhileHanging = t.fms.calls("demo-a");

  const { number } = (await listUnits(t, "north")).find((unit) => unit.status === "vacant")!;
  t.fms.act("north", number, { type: "move-in" });
  await refresh("north");
  const units = await listUnits(t, "north");
  expect(units.find((unit) => unit.number === number)?.status).toBe("occupied");
  expect(t.fms.calls("demo-a")).toBe(callsWhileHanging);
});
