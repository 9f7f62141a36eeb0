import { describe, expect, it } from "vitest";
import { aCommand } from "../../../../core/src/testing/fixtures";
import { saveTemplate } from "../engine/online";
import { MINUTE, onSite } from "../testing/on-site";
import { facilityOf } from "./facilities";
import { openFindingsOf } from "./findings";
import { finishedWalksOf } from "./finished-walks";
import { tasksOf } from "./tasks";
import { knownOfWalk, walkDetailOf } from "./walk-detail";

describe("unsent work, laid over the server's records", () => {
  it("opens, closes and reopens findings offline just as the server then does", async () => {
    const { phone, server, clock, start, check, unit } = await onSite();
    const open = () => openFindingsOf(phone.store, "north");
    const yesterday = await start("locks");
    await check(yesterday, "101", "no_lock");
    await check(yesterday, "103", "not_latched");
    await clock.advance(MINUTE);

    server.set({ offline: true });
    const walkId = await start("locks");
    await check(walkId, "103", "overlock");
    const checkId = await check(walkId, "101", "tenant_lock");
    expect(open()).toEqual([]);
    await phone.save("walk.undoCheck", { walkId, unitId: unit("101").id, checkId });
    await phone.save("walk.addDoor", { walkId, number: "X1" });
    const findingId = await check(walkId, "105", "tampered");
    await phone.save("finding.resolve", { facilityId: "north", findingId, note: "Police called" });
    const offline = open();
    expect(offline.map(({ unitNumber }) => unitNumber)).toEqual(["101", "X1"]);

    server.set({ offline: false });
    await clock.advance(MINUTE);
    expect(open()).toEqual(offline);
    expect(server.all("finding").filter(({ state }) => state === "open")).toEqual(offline);
  });

  it("brings back no finding that was resolved while its sighting's reply was lost", async () => {
    const { phone, server, clock, start, check, intercept } = await onSite();
    const findingId = await check(await start("locks"), "101", "no_lock");
    await clock.advance(MINUTE);
    await check(await start("locks"), "101", "no_lock");
    intercept("sync", ({ answer }) => answer() && []);
    await clock.advance(MINUTE);
    const resolve = aCommand("finding.resolve", { facilityId: "north", findingId, note: "Locked" });
    server.apply([resolve], server.users.walker);
    await phone.engine.syncNow();
    expect(openFindingsOf(phone.store, "north")).toEqual([]);
  });

  it("puts a hold on each of a tenant's units, which stops an overlock", async () => {
    const { phone, server, unit, act } = await onSite();
    server.unit("102").tenantRef = server.unit("101").tenantRef;
    await phone.engine.syncNow();
    const { id: unitId, rentalRef } = unit("101");
    await phone.save("hold.set", { unitId, rentalRef: rentalRef!, reason: "Bankruptcy" });
    expect(["101", "102", "103"].map((number) => unit(number).hold?.reason)).toEqual([
      "Bankruptcy",
      "Bankruptcy",
      undefined,
    ]);
    expect((await act("102", "overlock")).ok).toBe(false);
  });

  it("ends an overlock and its removal unlocked, though the clock went back between", async () => {
    const { clock, act, unit } = await onSite();
    await act("102", "overlock");
    clock.shift(-60 * MINUTE);
    await act("102", "remove_overlock");
    expect(unit("102").status).toBe("delinquent");
    await clock.advance(MINUTE);
    expect(unit("102")).toMatchObject({
      status: "delinquent",
      action: { type: "remove_overlock" },
    });
  });

  it("completes a task offline, and counts it no longer", async () => {
    const { phone, server, clock, task } = await onSite();
    const taskId = await task("Oil gate");
    expect(facilityOf(phone.store, "north")?.openTaskCount).toBe(1);
    await clock.advance(MINUTE);
    server.settle(taskId, "accepted");
    await phone.engine.syncNow();
    await phone.save("task.complete", { taskId, note: "Done" });
    expect(tasksOf(phone.store, "north")).toMatchObject([
      { state: "completed", completedAt: clock.now().toISOString(), fmsResult: "pending" },
    ]);
    expect(facilityOf(phone.store, "north")?.openTaskCount).toBe(0);
  });

  it("shows an unsent walk in full, with its trail marked as unsent", async () => {
    const { phone, server, clock, answeredWalk, photo } = await onSite();
    const walkId = await answeredWalk();
    await photo({ walkId });
    await phone.save("walk.finish", { walkId });
    const known = () => knownOfWalk(phone.store, "north", walkId);
    const { detail } = walkDetailOf(phone.store, known());
    expect(detail?.audit.map(({ receivedAt }) => receivedAt)).toEqual(Array(5).fill(null));
    expect(finishedWalksOf(phone.store, "north")).toMatchObject([
      { state: "completed", unsentRecords: 5, pendingUploads: 1 },
    ]);

    await clock.advance(MINUTE);
    const fetched = server.detail(walkId);
    expect(detail).toMatchObject({ answers: fetched.answers, tally: fetched.tally });
    await phone.save("note.add", { facilityId: "north", walkId, text: "Oops", source: "typed" });
    const corrected = walkDetailOf(phone.store, known(), fetched).detail;
    expect(corrected?.notes).toMatchObject([{ text: "Oops", correction: true }]);
    expect(corrected?.audit.filter(({ receivedAt }) => !receivedAt)).toHaveLength(1);
  });
});

describe("saving a template", () => {
  it("tells the second of two managers, and gives them the first one's version", async () => {
    const first = await onSite();
    const second = await onSite("manager", first.server);
    const save = ({ phone }: typeof first, name: string) =>
      saveTemplate(phone.store, phone.engine.link, {
        ...first.server.templates[0]!,
        name,
        baseVersion: 1,
      });
    expect(await save(first, "Dawn")).toMatchObject({ ok: true, value: { version: 2 } });
    expect(await save(second, "Dusk")).toMatchObject({ ok: false, conflict: { name: "Dawn" } });

    first.server.set({ offline: true });
    expect(await save(first, "Noon")).toMatchObject({
      errors: [{ message: expect.stringMatching("offline") }],
    });
  });
});
