// Refreshing our copy of the units from an FMS that behaves, and from one that doesn't.
import { unitSchema } from "@walkthrough/core";
import { sql } from "drizzle-orm";
import { afterAll, afterEach, beforeAll, describe, expect, it } from "vitest";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../platform/clock";
import { rowsOf } from "../platform/database";
import { createTestApp, type TestApp } from "../testing/test-app";
import { refreshAtWalkStart } from "./jobs";
import { listUnits, loadUnits, pullToRefresh, restoreFms } from "./testing/load-units";

let t: TestApp;
beforeAll(async () => {
  t = await createTestApp({
    configure({ organizations }) {
      const mesa = organizations[0]!.facilities!.find(({ id }) => id === "mesa")!;
      mesa.buildingPattern = "^(RV)-";
    },
  });
  // To the next 18:00 UTC: a facility's midnight between two refreshes would change its days late.
  await t.advance(DAY_MS - ((Date.now() + 6 * HOUR_MS) % DAY_MS));
});
afterEach(() => restoreFms(t));
afterAll(() => t.close());

const statusOf = async (id: string) =>
  (await t.as("manager").get(`/facilities/${id}/fms-status`)).body;
/** PostgreSQL stamps each row with the transaction that last wrote it. */
const rowVersions = () => rowsOf(t.platform.db, sql`select id, xmin::text from units order by id`);

it("says that a facility is waiting until its FMS has been read", async () => {
  expect(await statusOf("mesa")).toEqual({ state: "waiting", refreshedAt: null, reason: null });
  expect(await listUnits(t, "mesa")).toEqual([]);
});

it("takes the building from the facility's pattern, or else the leading letters", async () => {
  const buildings = async (id: string) => {
    const units = await loadUnits(t, id);
    return ["B2", "RV-12", "007"].map((n) => units.find((unit) => unit.number === n)?.building);
  };
  expect(await buildings("north")).toEqual(["B", "RV", null]);
  expect(await buildings("mesa")).toEqual([null, "RV", null]);
});

describe.each([
  ["harbor", "demo-a"],
  ["north", "demo-b"],
])("%s", (id, connection) => {
  const unit = async (number: string) => (await listUnits(t, id)).find((u) => u.number === number);
  const anyUnit = async (status: string) =>
    (await loadUnits(t, id)).findLast((it) => it.status === status)!;

  it("lists the FMS's units in walking order", async () => {
    const status = await pullToRefresh(t, id);
    const units = unitSchema
      .strict()
      .array()
      .parse(await listUnits(t, id));
    expect(status).toMatchObject({ state: "ok", reason: null });
    expect(units.slice(0, 3).map((it) => it.number)).toEqual(["A1", "A3", "A5"]);
    expect(Object.fromEntries(units.map((it) => [it.number, it.status]))).toEqual(
      Object.fromEntries(t.fms.units(id).map((it) => [it.number, it.status])),
    );
    expect(units.filter((it) => it.stale)).toEqual([]);
  });

  it("writes no row when nothing changed, and one when a tenant pays", async () => {
    const late = await anyUnit("delinquent");
    const before = await rowVersions();
    await pullToRefresh(t, id);
    expect(await rowVersions()).toEqual(before);

    t.fms.act(id, late.number, { type: "pay" });
    await pullToRefresh(t, id);
    const after = await rowVersions();
    expect(
      after.filter((row, n) => String(Object.values(row!)) !== String(Object.values(before[n]!))),
    ).toEqual([expect.objectContaining({ id: late.id })]);
    expect(await unit(late.number)).toMatchObject({ status: "occupied", balanceDue: 0 });
  });

  it("keeps a unit's id, and nothing of its last tenant, when it is let again", async () => {
    const before = await anyUnit("overlocked");
    t.fms.act(id, before.number, { type: "move-out" });
    await pullToRefresh(t, id);
    const gone = { tenantName: null, tenantPhone: null, rentalRef: null, balanceDue: 0 };
    expect(await unit(before.number)).toMatchObject({ id: before.id, status: "vacant", ...gone });

    const { tenant } = t.fms.act(id, before.number, { type: "move-in" });
    await pullToRefresh(t, id);
    const after = await unit(before.number);
    expect(after).toMatchObject({ id: before.id, status: "occupied", tenantName: tenant });
    expect(after?.rentalRef).not.toBe(before.rentalRef);
  });

  it("retires a unit that left the FMS, without deleting it", async () => {
    const doomed = await anyUnit("vacant");
    t.fms.act(id, doomed.number, { type: "delete" });
    await pullToRefresh(t, id);
    expect(await unit(doomed.number)).toBeUndefined();
    expect(await rowVersions()).toContainEqual(expect.objectContaining({ id: doomed.id }));
  });

  it("reports an odd row and keeps its last values, while the rest move on", async () => {
    const odd = await anyUnit("occupied");
    const other = await anyUnit("vacant");
    t.fms.act(id, odd.number, { type: "garble" });
    t.fms.act(id, other.number, { type: "move-in" });
    await pullToRefresh(t, id);
    expect(await unit(odd.number)).toEqual({ ...odd, stale: true });
    expect(await unit(other.number)).toMatchObject({ status: "occupied" });
    expect(t.logLines.join()).toMatch(id === "north" ? /unreadable status/ : /unreadable bRented/);

    t.fms.act(id, odd.number, { type: "pay" });
    await pullToRefresh(t, id);
    expect(await unit(odd.number)).toMatchObject({ stale: false });
  });

  it.each([
    ["down", "is down"],
    ["throttled", "limiting our requests"],
    ["refuse-logon", "refused our logon"],
    ["html", "could not be read"],
    ["cut-short", "could not be read"],
    ["redirect", "a redirect"],
    ["no-units", "listed no units"],
  ] as const)(
    "keeps the last good list when the FMS is %s, then recovers",
    async (mode, reason) => {
      const units = await loadUnits(t, id);
      const { refreshedAt } = await statusOf(id);
      t.fms.setFaults(connection, { mode });
      expect(await pullToRefresh(t, id)).toEqual({
        state: "down",
        refreshedAt,
        reason: expect.stringContaining(reason),
      });
      expect(await listUnits(t, id)).toEqual(units);

      await restoreFms(t);
      expect(await statusOf(id)).toMatchObject({ state: "ok", reason: null });
    },
  );
});

it("refreshes once for a burst of walks, and again for a later one", async () => {
  const site = t.platform.facilities.get("elsewhere")!;
  async function callsForWalks(count: number) {
    const before = t.fms.calls("other-b");
    const now = t.platform.clock.now();
    // Each process has its own copy of a Site.
    const asked = Array.from({ length: count }, (_, n) =>
      refreshAtWalkStart(n % 5 ? site : { ...site }, now),
    );
    await t.platform.jobs.enqueue(t.platform.db, asked.flat());
    await t.runJobs();
    return t.fms.calls("other-b") - before;
  }
  const one = await callsForWalks(1);
  expect(one).toBeGreaterThan(0);
  expect(await callsForWalks(20)).toBe(0);
  await t.advance(2 * MINUTE_MS);
  expect(await callsForWalks(20)).toBe(one);
});

it("backs off during an outage, and builds no backlog", async () => {
  t.fms.setFaults("demo-a", { mode: "down" });
  for (let pull = 0; pull < 5; pull++) await pullToRefresh(t, "harbor");
  const before = t.fms.calls("demo-a");
  for (let minute = 0; minute < 20; minute++) {
    await t.advance(MINUTE_MS);
    await t.runJobs();
  }
  expect(t.fms.calls("demo-a") - before).toBe(6);
});
