// Overlocks and removals on their way to a simulated FMS.
import type { Task, Unit } from "@walkthrough/core";
import { afterAll, afterEach, describe, expect, it } from "vitest";
import { apply, command } from "../sync/testing/commands";
import { createTestApp } from "../testing/test-app";
import { settleAfterRestore } from "../units/after-restore";
import { passMinutes, pullToRefresh, restoreFms } from "../units/testing/load-units";
import { lateUnitsOf } from "./testing/late-units";

const t = await createTestApp();
const { lateUnit, act, inFms, inApp } = lateUnitsOf(t);
afterEach(() => restoreFms(t));
afterAll(() => t.close());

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
