import { describe, expect, it } from "vitest";
import { idle } from "../testing/manual-clock";
import { failWrite, FULL_DISK, onSite, rejection, SECOND } from "../testing/on-site";
import { facilitiesOf } from "../views/facilities";
import { openFindingsOf } from "../views/findings";
import { finishedWalksOf } from "../views/finished-walks";
import { tasksOf } from "../views/tasks";
import { unitsOf } from "../views/units";
import { openWalkIdsOf } from "../views/walks";

const refused = (message: string | RegExp) => ({
  ok: false,
  errors: [expect.objectContaining({ message: expect.stringMatching(message) })],
});

describe("saving on the phone", () => {
  it("costs a tap one INSERT and no request, and leaves every other view as it was", async () => {
    const { phone, start, check, walk } = await onSite();
    const walkId = await start("locks");
    await check(walkId, "102", "no_lock");
    const views = () => [
      facilitiesOf(phone.store),
      ...[unitsOf, tasksOf, openFindingsOf, finishedWalksOf, openWalkIdsOf].map((view) =>
        view(phone.store, "north"),
      ),
    ];
    const [before, walkBefore] = [views(), walk(walkId).walk];
    const steps: string[] = [];
    phone.beforeStep = (step) => steps.push(step);

    await check(walkId, "101", "tenant_lock");
    await idle();

    expect(steps).toEqual([expect.stringMatching(/^INSERT/)]);
    views().forEach((view, index) => expect(view).toBe(before[index]));
    expect([walkBefore.checks.size, walk(walkId).walk.checks.size]).toEqual([1, 2]);
  });

  it("asks no more of the phone at the 1,200th tap than at the first (getodk/collect#3379)", async () => {
    const { phone, server, start, check } = await onSite();
    server.set({ offline: true });
    const walkId = await start("locks");
    const steps: string[] = [];
    phone.beforeStep = (step) => steps.push(step);
    const rowsWritten = () => phone.disk.query("SELECT total_changes() AS count")[0].count;
    const before = rowsWritten();

    for (let taps = 0; taps < 1_200; taps++) await check(walkId, "101", "tenant_lock");

    expect([steps.length, new Set(steps).size, rowsWritten() - before]).toEqual([1_200, 1, 1_200]);
  });

  it("shows nothing until it is on disk, and nothing if the disk is full", async () => {
    const { phone } = await onSite();
    phone.beforeStep = () => {
      expect(tasksOf(phone.store, "north")).toEqual([]);
      throw FULL_DISK;
    };
    const outcome = await phone.submit("task.create", { facilityId: "north", title: "Oil gate" });
    expect(outcome).toEqual(refused("not saved"));
    expect(tasksOf(phone.store, "north")).toEqual([]);
    expect(phone.status.unsentRecords).toBe(0);
  });

  it("leaves a walk wholly open or wholly finished, whichever write fails (getodk/collect#6522)", async () => {
    const { phone, server, clock, answeredWalk, walk } = await onSite();
    const walkId = await answeredWalk();
    server.verdict = ({ type }) => (type === "walk.finish" ? rejection("Not yet") : undefined);
    await phone.save("walk.finish", { walkId });
    phone.store.setDraft("reason", "Half typed");
    await clock.advance(SECOND);
    server.set({ offline: true });

    const states = [];
    for (let nth = 1, failed = true; failed; nth++) {
      const wasReached = failWrite(phone, nth);
      const { ok } = await phone.submit(
        "walk.finish",
        { walkId },
        { drafts: { reason: undefined } },
      );
      failed = wasReached();
      phone.beforeStep = () => undefined;
      const shown = walk(walkId).state;
      await phone.launch();
      expect([ok, walk(walkId).state]).toEqual([!failed, shown]);
      states.push([shown, walk(walkId).finishRefusal, phone.store.drafts.get("reason")]);
    }
    expect(states).toEqual([
      ...Array(5).fill(["in_progress", "Not yet", "Half typed"]),
      ["completed", null, undefined],
    ]);
  });

  it("resumes with every check, the place and half a note after a kill (getodk/collect#6605)", async () => {
    const { phone, server, start, check, walk } = await onSite();
    server.set({ offline: true });
    const walkId = await start("locks");
    await check(walkId, "101", "tenant_lock");
    for (const text of ["H", "Hasp", "Hasp is be"]) phone.store.setDraft(`${walkId}:note`, text);
    await idle();
    const before = walk(walkId).walk;

    await phone.launch();

    expect(phone.session.state).toEqual({ status: "signed_in", confirmed: true });
    expect(walk(walkId).walk).toEqual(before);
    expect(phone.store.drafts.get(`${walkId}:note`)).toBe("Hasp is be");
  });

  it("checks each tap against those before it, so a double tap finishes once", async () => {
    const { phone, answeredWalk } = await onSite();
    const walkId = await answeredWalk();
    const taps = [1, 2].map(() => phone.submit("walk.finish", { walkId }));
    expect(await Promise.all(taps)).toMatchObject([{ ok: true }, refused("is completed")]);
  });

  it("refuses what the server would, and queues none of it", async () => {
    const { phone, server, start, act } = await onSite();
    const walkId = await start();
    const task = (facilityId: string, title: string) =>
      phone.submit("task.create", { facilityId, title });
    expect(await task("north", " ")).toEqual(refused("Title is required"));
    expect(await task("mesa", "Oil gate")).toEqual(refused("switched off"));
    expect(await act("101", "overlock")).toEqual(refused("not past due"));
    expect(await act("102", "remove_overlock")).toEqual(refused("not overlocked"));
    expect((await phone.submit("walk.finish", { walkId })).ok).toBe(false);
    expect(phone.status.unsentRecords).toBe(1);

    const walker = await onSite("walker", server);
    expect(await walker.act("102", "overlock")).toEqual(refused("permission"));
  });

  it("keeps a walk in the wording that it began with", async () => {
    const { phone, server, start, answer, walk } = await onSite();
    const walkId = await start();
    const [opening] = server.templates;
    server.templates.push({ ...opening!, version: 2, items: opening!.items.slice(1) });
    await phone.engine.syncNow();
    await phone.launch();

    await answer(walkId, "gate");
    expect(walk(walkId).template.version).toBe(1);
    await expect(start()).rejects.toThrow("This checklist has just changed");
  });
});
