import { describe, expect, it } from "vitest";
import { MINUTE, onSite, rejection, SECOND } from "../testing/on-site";
import { tasksOf } from "../views/tasks";
import { attentionOf } from "../views/unsent";
import { discardRejected, retryRejected } from "./attention";

type Site = Awaited<ReturnType<typeof onSite>>;

/** Sends what is queued, with the server refusing these ids just this once. */
async function refusing({ server, clock }: Site, ...ids: string[]) {
  server.verdict = ({ id }) => (ids.includes(id) ? rejection("Not allowed") : undefined);
  await clock.advance(SECOND);
  server.verdict = () => undefined;
}

describe("what the server refuses", () => {
  it("stays with its reason through a restart, and holds up nothing", async () => {
    const site = await onSite();
    const { phone, server, start, answer, walk } = site;
    const walkId = await start();
    const id = await answer(walkId, "gate");
    await answer(walkId, "lights");
    await refusing(site, id);
    await phone.launch();

    expect(phone.events).toEqual([{ kind: "rejected", message: "Not allowed" }]);
    expect(attentionOf(phone.store)).toMatchObject([
      { id, title: "Answered Pass: Gate opens and closes (Opening)", reason: "Not allowed" },
    ]);
    expect(walk(walkId).walk).toEqual(server.walks.get(walkId)?.walk);
  });

  it("reopens a walk whose Finish is refused, with the reason", async () => {
    const site = await onSite();
    const { phone, clock, answeredWalk, answer, walk } = site;
    const walkId = await answeredWalk();
    await refusing(site, await phone.save("walk.finish", { walkId }));
    expect(walk(walkId)).toMatchObject({ state: "in_progress", finishRefusal: "Not allowed" });

    await answer(walkId, "gate", "na");
    await phone.save("walk.finish", { walkId });
    await clock.advance(SECOND);
    expect(walk(walkId)).toMatchObject({ state: "synced", finishRefusal: null });
    expect(attentionOf(phone.store)).toEqual([]);
  });

  it("keeps a whole walk behind a refused start, and sends it all on Retry", async () => {
    const site = await onSite();
    const { phone, server, clock, answeredWalk, photo, batchSizes, callsTo, walk } = site;
    const walkId = await answeredWalk();
    await photo({ walkId });
    await phone.save("walk.finish", { walkId });
    await refusing(site, walkId);
    await clock.advance(10 * MINUTE);
    expect([batchSizes(), callsTo("uploadPhoto")]).toEqual([[5], []]);
    expect(attentionOf(phone.store)).toMatchObject([{ id: walkId, dependents: 4 }]);

    await retryRejected(phone.store, walkId);
    await clock.advance(SECOND);
    expect([walk(walkId).state, server.summary(walkId).state]).toEqual(["synced", "synced"]);
  });

  it("discards a refused start together with its walk, photos and drafts", async () => {
    const site = await onSite();
    const { phone, answeredWalk, photo, walk } = site;
    const walkId = await answeredWalk();
    await photo({ walkId });
    phone.store.setDraft(`${walkId}:note`, "Half");
    await refusing(site, walkId);

    await discardRejected(phone.store, walkId);
    expect([walk(walkId), phone.files.size]).toEqual([undefined, 0]);
    expect(phone.disk.contents()).not.toContain(walkId);
  });

  it("lists a run of refused taps once, and retries them in their order", async () => {
    const site = await onSite();
    const { phone, server, clock, start, answer, walk } = site;
    const walkId = await start();
    const taps = [await answer(walkId, "gate", "na"), await answer(walkId, "gate", "pass")];
    await refusing(site, ...taps);
    expect(attentionOf(phone.store)).toMatchObject([{ id: taps[0], dependents: 1 }]);

    await retryRejected(phone.store, taps[0]!);
    await clock.advance(SECOND);
    expect(server.detail(walkId).answers).toMatchObject([{ result: "pass" }]);
    expect(walk(walkId).walk).toEqual(server.walks.get(walkId)?.walk);
  });

  async function withNote() {
    const site = await onSite();
    const walkId = await site.answeredWalk();
    const note = { walkId, text: "First", source: "typed" } as const;
    const noteId = await site.phone.save("note.add", { ...note, facilityId: "north" });
    const edit = (text: string) => site.phone.save("note.edit", { ...note, noteId, text });
    return { site, walkId, edit };
  }

  it("retries a note's edit together with the Finish that was refused after it", async () => {
    const { site, walkId, edit } = await withNote();
    const refused = [await edit("Second"), await site.phone.save("walk.finish", { walkId })];
    await refusing(site, ...refused);

    await retryRejected(site.phone.store, attentionOf(site.phone.store).at(-1)!.id);
    await site.clock.advance(SECOND);
    expect(site.server.detail(walkId)).toMatchObject({
      state: "synced",
      notes: [{ text: "Second" }],
    });
  });

  it("never lets Retry put a note's old words over newer ones", async () => {
    const { site, walkId, edit } = await withNote();
    const old = await edit("Second");
    await edit("Third");
    await refusing(site, old);

    expect((await retryRejected(site.phone.store, old)).ok).toBe(false);
    await site.clock.advance(SECOND);
    expect(site.server.detail(walkId).notes).toMatchObject([{ text: "Third" }]);
  });

  it("never lets Retry put an old answer, check, edit or overlock over a newer one", async () => {
    const site = await onSite();
    const { phone, server, clock, start, answer, check, task, act } = site;
    const [checklist, doors, taskId] = [await start(), await start("locks"), await task("Oil")];
    const edit = (title: string) => phone.save("task.edit", { taskId, title });
    const overlock = await act("102", "overlock");
    const old = [
      overlock.ok ? overlock.value.id : "",
      await answer(checklist, "gate", "na"),
      await check(doors, "101", "no_lock"),
      await edit("Old title"),
    ];
    await answer(checklist, "gate", "pass");
    await check(doors, "101", "tenant_lock");
    await edit("New title");
    await act("102", "remove_overlock");
    await refusing(site, ...old);
    await clock.advance(10 * MINUTE);
    const applied = server.commands.length;

    for (const id of old) expect((await retryRejected(phone.store, id)).ok).toBe(false);
    await clock.advance(MINUTE);
    expect(server.commands).toHaveLength(applied);
    expect(attentionOf(phone.store)).toMatchObject(
      old.map((id) => ({ id, reason: expect.stringMatching("newer") })),
    );
  });

  it("shows a refused task in red until it is discarded", async () => {
    const site = await onSite();
    const { phone, task } = site;
    const id = await task("Oil gate");
    await refusing(site, id);
    expect(tasksOf(phone.store, "north")).toMatchObject([
      { fmsResult: "rejected", fmsReason: "Not allowed" },
    ]);
    await discardRejected(phone.store, id);
    expect(tasksOf(phone.store, "north")).toEqual([]);
  });
});
