// What every adapter must do, over HTTP, against its simulator.
import { randomUUID } from "node:crypto";
import { unitStatus } from "@walkthrough/core";
import { PLANTED_SECRET } from "@walkthrough/sandbox/fms/index";
import { describe, expect, it } from "vitest";
import { openFms } from ".";
import { FmsOutage, FmsRefusal } from "./errors";
import { httpSender } from "./http";
import type { FmsUnit } from "./port";
import { simulated, SYSTEMS, TODAY } from "./testing/simulated";

const summary = (unit: FmsUnit) => ({
  number: unit.number,
  status: unitStatus({
    ...unit,
    overlocked: !!unit.overlocked,
    daysPastDue: unit.rental?.daysPastDue ?? 0,
  }),
  daysLate: unit.rental?.daysPastDue ?? 0,
  balance: ((unit.rental?.balanceDue ?? 0) / 100).toFixed(2),
  tenant: unit.rental?.tenant?.name ?? null,
});
const isLate = (unit: FmsUnit) => !!unit.rental?.daysPastDue;
const noteFor = (unit: FmsUnit, text = "Called") => ({
  id: randomUUID(),
  rentalRef: unit.rental!.ref,
  text,
});

describe.each(SYSTEMS)("%s", (system) => {
  it("reads every unit as the front desk sees it, oddities and all, in few calls", async () => {
    const { simulator, read } = await simulated(system, { units: 1_200 });
    const units = await read();
    expect(simulator.units("site")).toMatchObject(units.map(summary));
    expect(units.map((unit) => unit.number)).toEqual(expect.arrayContaining(["007", "1E3"]));
    expect(
      units.filter(isLate).every((unit) => unit.rental?.tenant?.phone?.startsWith("(202)")),
    ).toBe(true);
    expect(simulator.calls("main")).toBeLessThanOrEqual(system === "fmsA" ? 75 : 10);
  });

  it("drops the secrets that the FMS sends", async () => {
    const { open } = await simulated(system);
    const send = httpSender();
    let received = "";
    const reading = await open(async (request) => {
      const reply = await send(request);
      received += reply.body;
      return reply;
    }).readUnits([], TODAY);
    for (const secret of PLANTED_SECRET.source.split("|")) expect(received).toMatch(RegExp(secret));
    expect(JSON.stringify(reading)).not.toMatch(PLANTED_SECRET);
  });

  it.each([
    ["0.1", 10, 9],
    ["1234.565", 123_457, 9],
    ["1.005", 101, 9],
    ["-20.00", -2_000, 0],
    ["0", 0, 0],
  ])(
    "reads a late ledger's %s as %i cents, %i days past due",
    async (balance, balanceDue, daysPastDue) => {
      const { simulator, fms, read } = await simulated(system);
      const { number, ref } = (await read()).find(isLate)!;
      simulator.act("site", number, { type: "fall-behind", days: 9, balance });
      expect((await fms.readUnit(ref, TODAY))?.rental).toMatchObject({ balanceDue, daysPastDue });
    },
  );

  it("re-reads one unit, and says when it has gone", async () => {
    const { simulator, fms, read } = await simulated(system);
    const unit = (await read()).find((it) => it.overlocked)!;
    expect(await fms.readUnit(unit.ref, TODAY)).toEqual(unit);
    simulator.act("site", unit.number, { type: "delete" });
    expect(await fms.readUnit(unit.ref, TODAY)).toBeNull();
    expect(await fms.readUnit("999999", TODAY)).toBeNull();
  });

  it("logs a contact as typed, and finds it again after a lost reply", async () => {
    const { simulator, fms, read } = await simulated(system);
    const unit = (await read()).find(isLate)!;
    const note = noteFor(unit, `Said "</sNote>" & &amp; paid ½ 🙂`);
    expect(await fms.hasContact(note)).toBe(false);
    simulator.setFaults("main", { nextWrite: "drop-reply" });
    await expect(fms.logContact(note)).rejects.toThrow(FmsOutage);
    expect(await fms.hasContact(note)).toBe(true);
    expect(await fms.hasContact(noteFor(unit))).toBe(false);
    expect(simulator.units("site").find((it) => it.number === unit.number)?.notes).toEqual([
      `${note.text} [walkthrough ${note.id}]`,
    ]);
  });

  it("knows that a write which was cut off may still land, and that one turned away cannot", async () => {
    const { simulator, fms, read } = await simulated(system);
    const note = noteFor((await read()).find(isLate)!);
    simulator.setFaults("main", { nextWrite: "commit-late" });
    await expect(fms.logContact(note)).rejects.toMatchObject({ unanswered: true });
    simulator.setFaults("main", { mode: "down" });
    await expect(fms.logContact(note)).rejects.toMatchObject({ unanswered: false });
  });

  it("tells a refusal, with its reason, from a failure", async () => {
    const { simulator, fms, read } = await simulated(system);
    const note = noteFor((await read()).find(isLate)!);
    simulator.setFaults("main", { nextWrite: "refuse" });
    const refusal = await fms.logContact(note).catch((error) => error);
    expect(refusal).toBeInstanceOf(FmsRefusal);
    expect(refusal.message).toBe("The ledger is locked for end-of-day closing");
    simulator.setFaults("main", { nextWrite: "fail" });
    await expect(fms.logContact(note)).rejects.toMatchObject({ kind: "down" });
  });

  it("refuses a made-up rental without calling the FMS", async () => {
    const { simulator, fms } = await simulated(system);
    const note = { id: randomUUID(), rentalRef: "../tasks?", text: "Called" };
    await expect(fms.logContact(note)).rejects.toThrow(FmsRefusal);
    expect(simulator.calls("main")).toBe(0);
  });

  it.each([
    ["down", { kind: "down" }],
    ["throttled", { kind: "throttled", retryAfterSeconds: 30 }],
    ["refuse-logon", { kind: "logon" }],
    ["html", { kind: "garbled" }],
    ["cut-short", { kind: "garbled" }],
    ["redirect", { kind: "garbled" }],
  ] as const)("neither reads nor confirms a write while the FMS is %s", async (mode, outage) => {
    const { simulator, fms, read } = await simulated(system);
    const note = noteFor((await read()).find(isLate)!);
    simulator.setFaults("main", { mode });
    await expect(read()).rejects.toMatchObject(outage);
    await expect(fms.logContact(note)).rejects.toMatchObject(outage);
  });

  it("gives up on an FMS that is slow, long-winded, empty or gone", async () => {
    const { simulator, open, read } = await simulated(system);
    const readWithin = (limits: object) => open(httpSender(limits)).readUnits([], TODAY);
    await expect(readWithin({ replyBytes: 1_000 })).rejects.toThrow("over 1000 bytes");
    await expect(readWithin({ totalMs: 0 })).rejects.toMatchObject({ kind: "slow" });
    simulator.setFaults("main", { mode: "no-units" });
    await expect(read()).rejects.toMatchObject({ kind: "empty" });
    simulator.setFaults("main", { delayMs: 600_000 });
    await expect(readWithin({ callMs: 20 })).rejects.toMatchObject({
      kind: "slow",
      unanswered: true,
    });
    await simulator.close();
    await expect(read()).rejects.toMatchObject({ kind: "unreachable" });
  });

  it("passes its check only with the right logon and facility", async () => {
    const { fms, connection, fmsFacilityRef } = await simulated(system);
    await fms.check();
    const wrong = { ...connection, password: "wrong", consumerSecret: "wrong" };
    await expect(openFms({ connection: wrong, fmsFacilityRef }).check()).rejects.toThrow("logon");
    await expect(openFms({ connection, fmsFacilityRef: "other" }).check()).rejects.toThrow(
      /logon|No access/,
    );
  });
});

it("yields the same facility from either system", async () => {
  const [a, b] = await Promise.all(
    SYSTEMS.map(async (system) => {
      const units = await (await simulated(system, { units: 450, oddities: false })).read();
      return units.map((unit) => [
        summary(unit),
        unit.sizeLabel,
        unit.floor,
        unit.walkOrder,
        unit.rental?.paidThrough,
      ]);
    }),
  );
  expect(a).toHaveLength(450);
  expect(a).toEqual(b);
});

it("offers no overlock write and no tasks on fmsA", async () => {
  const { fms } = await simulated("fmsA");
  expect([fms.setOverlock, fms.tasks]).toEqual([undefined, undefined]);
});

describe("fmsB alone", () => {
  const task = {
    title: "Oil door",
    description: null,
    dueDate: "2027-04-01",
    priority: "high",
    unitRef: null,
  } as const;

  it("sets and removes an overlock", async () => {
    const { fms, read } = await simulated("fmsB");
    const { ref } = (await read()).find((unit) => isLate(unit) && !unit.overlocked)!;
    for (const overlocked of [true, false]) {
      await fms.setOverlock!(ref, overlocked);
      expect(await fms.readUnit(ref, TODAY)).toMatchObject({ overlocked });
    }
  });

  it("creates, lists and completes a task under our id", async () => {
    const tasks = (await simulated("fmsB")).fms.tasks!;
    const ourId = randomUUID();
    const { ref } = await tasks.create(ourId, task);
    expect(await tasks.list()).toEqual([{ ...task, ref, ourId, completedAt: null }]);
    await tasks.complete(ref);
    expect(await tasks.list()).toMatchObject([{ completedAt: expect.any(Date) }]);
  });

  it("re-reads the units and ledgers that fall between shifting pages", async () => {
    const { simulator, fms, read } = await simulated("fmsB", { units: 1_200 });
    const before = await read();
    simulator.setFaults("main", { shiftPages: true });
    expect((await read()).length).toBeLessThan(before.length);
    const { units, unsureRefs } = await fms.readUnits(
      before.map((unit) => unit.ref),
      TODAY,
    );
    const accounts = (list: FmsUnit[]) =>
      list.map((unit) => `${unit.ref} ${unit.rental?.ref}`).sort();
    expect(accounts(units)).toEqual(accounts(before));
    expect(unsureRefs).toEqual([]);
  });

  it("won't say that a task is missing when the pages shifted", async () => {
    const { simulator, fms } = await simulated("fmsB");
    for (let n = 0; n < 502; n++) simulator.addTask("site", `Task ${n}`);
    expect(await fms.tasks!.list()).toHaveLength(502);
    simulator.setFaults("main", { shiftPages: true });
    await expect(fms.tasks!.list()).rejects.toThrow(FmsOutage);
  });
});
