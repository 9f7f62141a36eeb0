// A walk on the server: what it refuses, who may change it, and how it is listed.
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  apply,
  beginWalk,
  command,
  outcome,
  saveTemplate,
  startOf,
} from "../sync/testing/commands";
import { setUpWorld } from "../sync/testing/world";

const w = setUpWorld();

const note = (walkId: string, text = "Hinge is bent", itemId?: string) =>
  command("note.add", { facilityId: "north", walkId, itemId, text, source: "typed" });
const answer = (walkId: string, result: "pass" | "fail", itemId = "gate") =>
  command("walk.answer", { walkId, itemId, result });

test("a Fail blocks Finish until it is explained, and the same Finish can then be retried", async () => {
  const walkId = await beginWalk(w.walker, w.template);
  await apply(w.walker, [answer(walkId, "fail")]);
  const finish = command("walk.finish", { walkId });
  expect(await outcome(w.walker, finish)).toBe(
    "items.gate: Add a note or photo: Gate opens and closes",
  );
  await apply(w.walker, [note(walkId, "Stuck", "gate"), finish]);
  expect(await w.detail(walkId)).toMatchObject({ state: "synced", tally: { fail: 1 } });
});

test("unchecked doors need a reason, and checks sent one at a time all count", async () => {
  const unitIds = [w.nextUnit().id, w.nextUnit().id, w.nextUnit().id];
  const walkId = await beginWalk(w.walker, w.template, unitIds);
  for (const unitId of unitIds.slice(1))
    await apply(w.walker, [command("walk.checkUnit", { walkId, unitId })]);
  expect(await outcome(w.walker, command("walk.finish", { walkId }))).toBe(
    "uncheckedReason: Say why 1 door went unchecked",
  );
  await apply(w.walker, [command("walk.finish", { walkId, uncheckedReason: "Flooded" })]);
  const { tally, doors } = await w.detail(walkId);
  expect(tally).toMatchObject({ doors: 3, doorsChecked: 2 });
  expect(doors.map(({ id }) => id)).toEqual(unitIds);
});

test("bad input is refused by the name of its field", async () => {
  const walkId = await beginWalk(w.walker, w.template);
  const refusals = [
    [answer(walkId, "pass", "roof"), "itemId: This walk's checklist has no such item"],
    [answer(walkId, "maybe" as "pass"), "result: Result must be one of: pass, fail, na"],
    [answer("7", "pass"), "walkId: Walk id must be a UUID"],
    [note(walkId, "x".repeat(2001)), "text: Note must be 2,000 characters or fewer"],
    [
      command("note.add", { facilityId: "north", text: "Hm", source: "typed" }),
      "walkId: Name a walk or a unit",
    ],
  ] as const;
  for (const [sent, message] of refusals) expect(await outcome(w.walker, sent)).toBe(message);
  expect((await w.detail(walkId)).audit).toHaveLength(2);
});

test("only its walker changes a walk, and once it is finished a manager may correct it", async () => {
  const walkId = await beginWalk(w.walker, w.template);
  for (const sent of [answer(walkId, "fail"), note(walkId), command("walk.discard", { walkId })]) {
    expect(await outcome(w.manager, sent)).toMatch(/^walkId: Only .+ can change this walk$/);
  }
  await apply(w.walker, [note(walkId), command("walk.finish", { walkId })]);
  expect(await outcome(w.walker, answer(walkId, "fail"))).toMatch(/Add a correction instead/);
  await apply(w.manager, [note(walkId, "It was the latch")]);
  expect((await w.detail(walkId)).notes.map(({ correction }) => correction)).toEqual([false, true]);
});

test("a walk keeps its own wording after the template is edited and retired", async () => {
  const first = await saveTemplate(w.t);
  await saveTemplate(w.t, {
    id: first.id,
    baseVersion: 1,
    active: false,
    items: [{ id: "a", text: "New" }],
  });
  const walkId = await beginWalk(w.walker, first);
  expect((await w.detail(walkId)).items).toEqual(first.items);
  const { items } = (await w.walker.get("/templates?facilityId=north")).body;
  expect(items).toContainEqual(
    expect.objectContaining({ id: first.id, version: 2, active: false }),
  );
});

test("an empty template is refused, and a save whose reply was lost makes no second version", async () => {
  await expect(saveTemplate(w.t, { items: [] })).rejects.toThrow(/Add at least one item/);
  await expect(saveTemplate(w.t, { items: [{ id: "a", text: " " }] })).rejects.toThrow(
    /items.0.text/,
  );
  const { id } = await saveTemplate(w.t);
  const edit = { id, name: "Closing", baseVersion: 1 };
  expect(await saveTemplate(w.t, edit)).toEqual(await saveTemplate(w.t, edit));
});

test("a save that names no base version never replaces a template", async () => {
  const { id, name } = await saveTemplate(w.t);
  await expect(saveTemplate(w.t, { id, name: "Closing" })).rejects.toThrow(/send baseVersion 1/);
  expect(await saveTemplate(w.t, { id })).toMatchObject({ name, version: 1 });
});

test("another phone can carry on an unfinished walk, until it is discarded", async () => {
  const start = startOf(w.harborTemplate);
  const collector = w.t.as("collector");
  const commands = [start, answer(start.id, "fail")];
  await apply(collector, commands);
  const open = async () => (await collector.get("/facilities/harbor/open-walks")).body.items;
  expect(await open()).toEqual([{ template: w.harborTemplate, commands }]);
  await apply(collector, [command("walk.discard", { walkId: start.id })]);
  expect(await open()).toEqual([]);
});

test("finished walks are listed newest first, by the facility's day and by walker", async () => {
  const { timezone } = w.t.platform.facilities.get("north")!;
  const ids: string[] = [];
  // The second is still the 10th of March in every American zone.
  for (const at of ["2020-03-10T15:00:00Z", "2020-03-11T03:00:00Z", "2020-03-11T15:00:00Z"]) {
    ids.push(await beginWalk(w.manager, w.template));
    await apply(w.manager, [command("walk.finish", { walkId: ids.at(-1)! }, at)]);
  }
  expect(timezone).toMatch(/^America\//);
  const list = async (query: string) =>
    (await w.walker.get(`/walks?facilityId=north&${query}`)).body;
  const idsOf = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);
  expect(idsOf(await list("from=2020-03-10&to=2020-03-10"))).toEqual([ids[1], ids[0]]);

  const { id: walkerId, displayName } = await w.t.user("manager");
  const first = await list(`walkerId=${walkerId}&limit=2`);
  const second = await list(`walkerId=${walkerId}&limit=2&cursor=${first.nextCursor}`);
  expect([...idsOf(first), ...idsOf(second), second.nextCursor]).toEqual([
    ...ids.toReversed(),
    null,
  ]);
  expect((await list("cursor=nonsense")).errors[0].field).toBe("cursor");
  expect((await w.walker.get("/facilities/north/walkers")).body.items).toContainEqual({
    id: walkerId,
    displayName,
  });
});

test("one past each stated limit is refused with that limit", async () => {
  const ids = (count: number) => Array.from({ length: count }, () => ({ id: randomUUID() }));
  const walkId = await beginWalk(w.walker, w.template);
  const finish = (count: number) => command("walk.finish", { walkId, photos: ids(count) });
  const start = startOf(
    w.template,
    ids(20_001).map(({ id }) => id),
  );
  const items = ids(1_001).map((item) => ({ ...item, text: "Look" }));

  expect(await outcome(w.walker, start)).toMatch(/at most 20,000 units/);
  expect(await outcome(w.walker, finish(501))).toMatch(/at most 500 photos/);
  expect(await outcome(w.walker, finish(500))).toBe("applied");
  await expect(saveTemplate(w.t, { items })).rejects.toThrow(/at most 1,000 items/);
  await expect(apply(w.walker, ids(1_001))).rejects.toThrow(/at most 1,000 commands/);
});
