// What a phone learns of other people's work: tasks, contacts, settings, trails and changes.
import type { Change, Changes, Facility } from "@walkthrough/core";
import { expect, test } from "vitest";
import { DAY_MS } from "../platform/clock";
import { apply, beginWalk, command, outcome } from "../sync/testing/commands";
import { setUpWorld } from "../sync/testing/world";
import { startNewEpoch } from "./epoch";

const w = setUpWorld();

const changes = async (query = "", client = w.manager): Promise<Changes> =>
  (await client.get(`/facilities/north/changes?${query}`)).body;
const now = async (client = w.manager) => `since=${(await changes("", client)).nextCursor}`;
const ids = (items: Change[]) => items.map(({ record }) => record.id).sort();
const task = (more = {}) =>
  command("task.create", { facilityId: "north", title: "Sweep", ...more });
const north = async (): Promise<Facility> =>
  (await w.walker.get("/facilities")).body.items.find(({ id }: Facility) => id === "north");

test("when two people complete a task, the first counts and both notes are kept", async () => {
  const created = task({ dueDate: "2027-01-31" });
  await apply(w.walker, [created]);
  expect((await north()).openTaskCount).toBe(1);
  const since = await now();
  await apply(w.walker, [command("task.complete", { taskId: created.id, note: "Done" })]);
  await apply(w.manager, [command("task.complete", { taskId: created.id, note: "Also" })]);

  const { items } = (await w.walker.get("/tasks?facilityId=north&state=completed")).body;
  expect(items).toMatchObject([
    {
      dueDate: "2027-01-31",
      completedBy: (await w.t.user("walker")).id,
      completionNotes: [{ text: "Done" }, { text: "Also" }],
    },
  ]);
  expect(await changes(since)).toMatchObject({ reset: false, items: [{ record: items[0] }] });
  expect((await north()).openTaskCount).toBe(0);
});

test("a long title and an impossible date each get their own message", async () => {
  expect(await outcome(w.walker, task({ title: "x".repeat(121) }))).toBe(
    "title: Title must be 120 characters or fewer",
  );
  expect(await outcome(w.walker, task({ dueDate: "2027-02-30" }))).toMatch(
    /^dueDate: Due date must be a real date/,
  );
});

test("changes come in pages, each record once, and then there are none", async () => {
  let since = await now();
  const unitId = w.nextUnit().id;
  const sent = [
    task(),
    task(),
    task(),
    command("note.add", { facilityId: "north", unitId, text: "Damp", source: "dictated" }),
  ];
  await apply(w.walker, sent);
  const seen: Change[] = [];
  for (let more = true; more;) {
    const page = await changes(`${since}&limit=2`);
    seen.push(...page.items);
    [since, more] = [`since=${page.nextCursor}`, page.hasMore];
  }
  expect(ids(seen)).toEqual(sent.map(({ id }) => id).sort());
  expect(await changes(since)).toMatchObject({ items: [], reset: false });
});

test("a note's edit and its removal reach other phones, and the trail keeps the first words", async () => {
  const [walkId, unitId] = [await beginWalk(w.walker, w.template), w.nextUnit().id];
  const words = { text: "Dent", source: "typed" } as const;
  const added = command("note.add", { facilityId: "north", walkId, unitId, ...words });
  const note = { walkId, noteId: added.id };
  await apply(w.walker, [added]);

  const beforeEdit = await now();
  await apply(w.walker, [command("note.edit", { ...note, ...words, text: "Bent" })]);
  expect((await changes(beforeEdit)).items).toMatchObject([{ record: { text: "Bent" } }]);

  const beforeRemoval = await now();
  await apply(w.walker, [command("note.remove", note)]);
  expect((await changes(beforeRemoval)).items).toMatchObject([{ record: { removed: true } }]);
  expect(ids((await changes()).items)).not.toContain(added.id);
  const { notes, audit } = await w.detail(walkId);
  expect(notes).toEqual([]);
  expect(audit.flatMap(({ detail }) => detail.text ?? [])).toEqual(["Dent", "Bent"]);
});

test("contacts stay out of the changes and trails of those who may not see them", async () => {
  const [{ id: unitId, rentalRef }, since] = [w.nextUnit(), await now(w.walker)];
  const rental = { unitId, rentalRef: rentalRef! };
  const contact = command("delinquency.act", { ...rental, type: "contact", method: "call" });
  const overlock = command("delinquency.act", { ...rental, type: "overlock" });
  await apply(w.manager, [contact, overlock]);
  expect(ids((await changes(since, w.walker)).items)).toEqual([overlock.id]);
  const trail = async (client = w.manager) =>
    (await client.get(`/units/${unitId}/audit`)).body.items;
  expect(await trail(w.walker)).toMatchObject([{ id: overlock.id }]);
  expect(await trail()).toMatchObject([{ id: overlock.id }, { id: contact.id }]);
});

test("a facility's report settings stand over the organization's until they are cleared", async () => {
  const settings = { reportRecipients: ["dm@example.com"], autoEmail: false };
  const set = (scope: "facility" | "organization", value: typeof settings | null) =>
    command("settings.reports", { facilityId: "north", scope, settings: value });
  const policy = { vacantLock: "no_lock", overlockAfterDays: 10 } as const;
  await apply(w.manager, [
    set("organization", settings),
    set("facility", settings),
    command("settings.facility", { facilityId: "north", ...policy }),
  ]);
  expect(await north()).toMatchObject({ ...policy, reportSettings: { facility: settings } });
  await apply(w.manager, [set("facility", null)]);
  expect((await north()).reportSettings).toEqual({ organization: settings, facility: null });
});

test("a report's new state shows as a change to its walk", async () => {
  const walkId = await beginWalk(w.walker, w.template);
  await apply(w.walker, [command("walk.finish", { walkId })]);
  const since = await now();
  await apply(w.manager, [command("report.email", { walkId, to: ["dm@example.com"] })]);
  expect((await changes(since)).items).toMatchObject([
    { kind: "walk", record: { id: walkId, report: { emailState: "queued" } } },
  ]);
});

test("a cursor from before a restore, from other permissions or from nowhere starts afresh", async () => {
  const since = await now(w.walker);
  await w.t.changeUser("walker", { permissions: ["walks"] });
  expect((await changes(since, w.walker)).reset).toBe(true);
  const beforeRestore = await now();
  await startNewEpoch(w.t.platform.db);
  expect((await changes(beforeRestore)).reset).toBe(true);
  expect((await changes("since=nonsense")).reset).toBe(true);
});

test("a fresh copy leaves out what is old, but not what is still open or pending", async () => {
  const kinds = async () => new Set((await changes()).items.map(({ kind }) => kind));
  expect(await kinds()).toEqual(new Set(["task", "action", "note", "walk"]));
  await w.t.advance(91 * DAY_MS);
  expect(await kinds()).toEqual(new Set(["task", "action"]));
});
