import type { DelinquencyAction, Task, Unit } from "@walkthrough/core";
import { PLANTED_SECRET } from "@walkthrough/sandbox/fms/index";
import { inArray, sql } from "drizzle-orm";
import { afterAll, afterEach, beforeAll, describe, expect, it } from "vitest";
import { rowsOf } from "../platform/database";
import { apply, command } from "../sync/testing/commands";
import { createTestApp, type TestApp } from "../testing/test-app";
import { settleAfterRestore } from "../units/after-restore";
import {
  listUnits,
  loadUnits,
  passMinutes,
  pullToRefresh,
  restoreFms,
} from "../units/testing/load-units";
import { delinquencyActions } from "./tables";

let t: TestApp;
beforeAll(async () => {
  t = await createTestApp();
});
afterEach(() => restoreFms(t));
afterAll(() => t.close());

/** A unit that no other test has used, 20 days late. */
async function lateUnit(facilityId = "north") {
  const { number } = t.fms
    .units(facilityId)
    .findLast((it) => it.status === "occupied" && !used.has(facilityId + it.number))!;
  used.add(facilityId + number);
  t.fms.act(facilityId, number, { type: "move-in" });
  t.fms.act(facilityId, number, { type: "fall-behind", days: 20 });
  return (await loadUnits(t, facilityId)).find((unit) => unit.number === number)!;
}
const used = new Set<string>();

/** Sends the actions as a phone would, and answers a function that reads their verdicts. */
async function act(unit: Unit, ...types: DelinquencyAction["type"][]) {
  const commands = types.map((type) =>
    command("delinquency.act", {
      unitId: unit.id,
      rentalRef: unit.rentalRef!,
      type,
      ...(type === "contact" && { method: "call" as const, outcome: "Will pay <Friday>" }),
    }),
  );
  await apply(t.as("manager"), commands);
  return async () => {
    const rows = await t.platform.db
      .select()
      .from(delinquencyActions)
      .where(
        inArray(
          delinquencyActions.id,
          commands.map(({ id }) => id),
        ),
      )
      .orderBy(delinquencyActions.seq);
    return rows.map((row) => [row.fmsResult, row.fmsReason].filter(Boolean).join(": "));
  };
}

const inFms = (unit: Unit) => t.fms.units(unit.facilityId).find((it) => it.number === unit.number);
const inApp = async (unit: Unit) =>
  (await listUnits(t, unit.facilityId)).find((it) => it.id === unit.id);
const tasksFor = async (unit: Unit): Promise<Task[]> =>
  (await t.as("manager").get("/tasks?facilityId=north")).body.items.filter(
    (task: Task) => task.unitId === unit.id,
  );
const trailOf = async (unit: Unit): Promise<string[]> =>
  (await t.as("manager").get(`/units/${unit.id}/audit`)).body.items
    .map((event: any) => event.action)
    .sort();

describe("an overlock", () => {
  it("is pending, then accepted, in the FMS, in our copy and in the trail", async () => {
    const unit = await lateUnit();
    const verdicts = await act(unit, "overlock");
    expect(await verdicts()).toEqual(["pending"]);
    await t.runJobs();
    expect(await verdicts()).toEqual(["accepted"]);
    expect([inFms(unit)?.status, (await inApp(unit))?.status]).toEqual([
      "overlocked",
      "overlocked",
    ]);
    expect(await trailOf(unit)).toEqual(["delinquency.act", "fms.accepted"]);
    expect(await tasksFor(unit)).toEqual([]);
  });

  it.each(["fail", "drop-reply"] as const)(
    "ends not overlocked when it is then removed, and the first call meets %s",
    async (nextWrite) => {
      const unit = await lateUnit();
      t.fms.setFaults("demo-b", { nextWrite });
      const verdicts = await act(unit, "overlock", "remove_overlock");
      await t.runJobs();
      expect(await verdicts()).toEqual(["pending", "pending"]);
      await t.advance(5_000);
      await t.runJobs();
      expect(await verdicts()).toEqual(["accepted", "accepted"]);
      expect([inFms(unit)?.status, (await inApp(unit))?.status]).toEqual([
        "delinquent",
        "delinquent",
      ]);
    },
  );

  const desk = (type: "pay" | "move-in" | "move-out" | "delete") => (unit: Unit) =>
    t.fms.act("north", unit.number, { type });
  const hold = ({ id, rentalRef }: Unit) =>
    apply(t.as("manager"), [
      command("hold.set", { unitId: id, rentalRef: rentalRef!, reason: "Deployed" }),
    ]);

  it.each([
    ["the tenant has paid", desk("pay"), "This unit is not past due, so it can't be overlocked"],
    ["the tenant has gone", desk("move-out"), "The tenant has moved out"],
    ["another tenant has the unit", desk("move-in"), "The tenant has moved out"],
    ["the unit has gone", desk("delete"), "This unit is no longer in the FMS"],
    ["a hold was set", hold, "This tenant is on hold: Deployed"],
    [
      "the FMS says no",
      () => t.fms.setFaults("demo-b", { nextWrite: "refuse" }),
      "The ledger is locked for end-of-day closing",
    ],
  ])(
    "is rejected, with one task to take it off, when %s meanwhile",
    async (_, meanwhile, reason) => {
      const unit = await lateUnit();
      t.fms.setFaults("demo-b", { nextWrite: "fail" });
      const verdicts = await act(unit, "overlock");
      await t.runJobs();
      await meanwhile(unit);
      await t.advance(5_000);
      await t.runJobs();
      await pullToRefresh(t, "north");

      expect(await verdicts()).toEqual([`rejected: ${reason}`]);
      expect(inFms(unit)?.overlocked).not.toBe(true);
      const title = `Take the overlock off ${unit.number}`;
      expect(await tasksFor(unit)).toMatchObject([
        {
          title,
          priority: "high",
          state: "open",
          fmsResult: "accepted",
          description: expect.stringContaining(reason),
        },
      ]);
      expect(t.fms.tasks("north").filter((task) => task.title === title)).toHaveLength(1);
      expect(await trailOf(unit)).toEqual(expect.arrayContaining(["fms.rejected", "task.open"]));
    },
  );

  it("waits for the facility's number of days", async () => {
    const unit = await lateUnit();
    const setDays = (overlockAfterDays: number | null) =>
      apply(t.as("manager"), [
        command("settings.facility", {
          facilityId: "north",
          vacantLock: "company_lock",
          overlockAfterDays,
        }),
      ]);
    await setDays(30);
    const verdicts = await act(unit, "overlock");
    await t.runJobs();
    await setDays(null);
    expect(await verdicts()).toEqual(["rejected: This facility overlocks only after 30 days late"]);
  });

  it("comes off despite a payment or a hold, and says when there was nothing to do", async () => {
    const unit = await lateUnit();
    t.fms.act("north", unit.number, { type: "overlock" });
    t.fms.act("north", unit.number, { type: "pay" });
    await hold(unit);
    const verdicts = await act(unit, "overlock", "remove_overlock", "remove_overlock");
    await t.runJobs();
    expect(await verdicts()).toEqual([
      "accepted: This unit is already overlocked",
      "accepted",
      "accepted: This unit is not overlocked",
    ]);
    expect((await inApp(unit))?.status).toBe("occupied");
  });

  it("ends not overlocked when it lands late, after the tenant has paid and it was removed", async () => {
    const unit = await lateUnit();
    t.fms.setFaults("demo-b", { nextWrite: "commit-late" });
    const verdicts = await act(unit, "overlock", "remove_overlock");
    await t.runJobs();
    t.fms.act("north", unit.number, { type: "pay" });
    await passMinutes(t, 1);
    expect(await verdicts()).toEqual(["pending", "pending"]);
    await passMinutes(t, 5);
    expect(await verdicts()).toEqual(["accepted", "accepted"]);
    expect(inFms(unit)?.overlocked).toBe(false);
  });

  it("holds up only its own unit when it can never be sent", async () => {
    const [stuck, other] = [await lateUnit(), await lateUnit()];
    t.fms.act("north", stuck.number, { type: "garble" });
    const stuckVerdicts = await act(stuck, "overlock", "contact");
    const otherVerdicts = await act(other, "overlock");
    await restoreFms(t);
    await restoreFms(t);
    expect([await stuckVerdicts(), await otherVerdicts()]).toEqual([
      ["pending", "pending"],
      ["accepted"],
    ]);
    t.fms.act("north", stuck.number, { type: "fall-behind" });
    await restoreFms(t);
    expect(await stuckVerdicts()).toEqual(["accepted", "accepted"]);
  });

  it("is not sent from a restored backup", async () => {
    const unit = await lateUnit();
    const verdicts = await act(unit, "overlock");
    await settleAfterRestore(t.platform.db);
    await t.runJobs();
    expect(await verdicts()).toEqual([expect.stringMatching(/^rejected: .* restored/)]);
    expect(inFms(unit)?.overlocked).toBe(false);
  });
});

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
