// Contacts on their way to both simulated FMSs, and what must never come back from them.
import { PLANTED_SECRET } from "@walkthrough/sandbox/fms/index";
import { sql } from "drizzle-orm";
import { afterAll, afterEach, describe, expect, it } from "vitest";
import { rowsOf } from "../platform/database";
import { createTestApp } from "../testing/test-app";
import {
  listUnits,
  loadUnits,
  passMinutes,
  pullToRefresh,
  restoreFms,
} from "../units/testing/load-units";
import { lateUnitsOf } from "./testing/late-units";

const t = await createTestApp();
const { lateUnit, act, inFms } = lateUnitsOf(t);
afterEach(() => restoreFms(t));
afterAll(() => t.close());

describe.each([
  ["harbor", "demo-a"],
  ["north", "demo-b"],
])("a contact at %s", (facilityId, connection) => {
  it.each([
    { nextWrite: "drop-reply" },
    { nextWrite: "fail" },
    { mode: "cut-short" },
    { mode: "down" },
    { mode: "throttled" },
    { mode: "refuse-logon" },
    { mode: "html" },
  ] as const)("stays pending through %j, then is noted exactly once", async (faults) => {
    const unit = await lateUnit(facilityId);
    t.fms.setFaults(connection, faults);
    const verdicts = await act(unit, "contact");
    await t.runJobs();
    expect(await verdicts()).toEqual(["pending"]);
    await restoreFms(t);
    expect(await verdicts()).toEqual(["accepted"]);
    expect(inFms(unit)?.notes).toEqual([
      expect.stringMatching(/^Call \(.+\): Will pay <Friday> \[/),
    ]);
  });

  it.each(["commit-late", "drop-request"] as const)(
    "is noted once after %s, and meanwhile holds up no other unit",
    async (nextWrite) => {
      const [unit, other] = [await lateUnit(facilityId), await lateUnit(facilityId)];
      t.fms.setFaults(connection, { nextWrite });
      const verdicts = await act(unit, "contact");
      const otherVerdicts = await act(other, "contact");
      await t.runJobs();
      await passMinutes(t, 2);
      expect([await verdicts(), await otherVerdicts()]).toEqual([["pending"], ["accepted"]]);
      await passMinutes(t, 14);
      expect(await verdicts()).toEqual(["accepted"]);
      expect(inFms(unit)?.notes).toHaveLength(1);
    },
  );

  it("never reaches the unit's next tenant", async () => {
    const unit = await lateUnit(facilityId);
    t.fms.act(facilityId, unit.number, { type: "move-in" });
    await loadUnits(t, facilityId);
    const verdicts = await act(unit, "contact");
    await t.runJobs();
    expect(await verdicts()).toEqual([expect.stringMatching(/^rejected: ./)]);
    expect(inFms(unit)?.notes).toEqual([]);
  });
});

it("waits as long as a throttling FMS asks", async () => {
  const unit = await lateUnit();
  t.fms.setFaults("demo-b", { mode: "throttled" });
  await act(unit, "contact");
  await t.runJobs();
  const calls = t.fms.calls("demo-b");
  await t.advance(10_000);
  await t.runJobs();
  expect(t.fms.calls("demo-b")).toBe(calls);
  await t.advance(20_000);
  await t.runJobs();
  expect(t.fms.calls("demo-b")).toBe(calls + 1);
});

it("keeps planted secrets and our logons out of every table, log line and reply", async () => {
  const seen: unknown[] = [];
  for (const [id, connection] of [
    ["harbor", "demo-a"],
    ["north", "demo-b"],
  ] as const) {
    const unit = await lateUnit(id);
    await act(unit, "contact");
    t.fms.act(id, unit.number, { type: "garble" });
    for (const mode of ["up", "cut-short", "refuse-logon"] as const) {
      t.fms.setFaults(connection, { mode });
      seen.push(await pullToRefresh(t, id), await listUnits(t, id));
    }
    seen.push((await t.as("manager").get(`/facilities/${id}/changes`)).body);
  }
  const { db } = t.platform;
  const tables = await rowsOf<{ name: string }>(
    db,
    sql`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`,
  );
  for (const { name } of tables)
    seen.push(await rowsOf(db, sql.raw(`select t::text from ${name} t`)));

  const everything = JSON.stringify([seen, t.logLines]);
  expect(everything).toMatch(/\(202\) 555-01.*could not be read/);
  expect(everything.match(PLANTED_SECRET)?.[0]).toBeUndefined();
  expect(everything.match(/sandbox-key|sandbox<|sandbox secret/)?.[0]).toBeUndefined();
});
