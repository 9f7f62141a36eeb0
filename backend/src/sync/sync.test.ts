// The rules that hold for every command: replays, order, failures, clocks and lapsed access.
import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";
import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";
import { DAY_MS } from "../platform/clock";
import { apply, beginWalk, command, outcome, send, startOf } from "./testing/commands";
import { setUpWorld } from "./testing/world";

const w = setUpWorld();

const answer = (walkId: string, result: "pass" | "na" = "pass", at?: string) =>
  command("walk.answer", { walkId, itemId: "gate", result }, at);
const task = (title: string) => command("task.create", { facilityId: "north", title });
const statuses = async (commands: object[]) =>
  (await send(w.walker, commands)).map((r) => r.status);

test("a whole walk, sent gzipped and then again, is stored once", async () => {
  const start = startOf(w.template);
  const commands = [start, answer(start.id), command("walk.finish", { walkId: start.id })];
  const headers = { "content-type": "application/json", "content-encoding": "gzip" };
  const payload = gzipSync(JSON.stringify({ commands }));
  const first = await w.walker.request({ method: "POST", url: "/sync", headers, payload });

  expect(first.body.results).toEqual(await apply(w.walker, commands));
  const walk = await w.detail(start.id);
  expect(walk).toMatchObject({ state: "synced", tally: { pass: 1 } });
  expect(walk.audit.map(({ id }) => id)).toEqual(commands.map(({ id }) => id));
});

test("a known id is refused with other content, or from another person", async () => {
  const sent = task("Sweep");
  expect(await statuses([sent, sent])).toEqual(["applied", "applied"]);
  const taken = "id: This id has been used for something else";
  expect(await outcome(w.walker, { ...task("Mop"), id: sent.id })).toBe(taken);
  expect(await outcome(w.manager, sent)).toBe(taken);
});

test("the last answer counts, whatever the clock said and whatever is replayed", async () => {
  const walkId = await beginWalk(w.walker, w.template);
  const old = answer(walkId, "pass");
  await apply(w.walker, [old, answer(walkId, "na", "2001-01-01T00:00:00Z")]);
  await apply(w.walker, [old]);
  expect((await w.detail(walkId)).answers).toMatchObject([{ result: "na" }]);
});

test("a refused start holds back its own walk only, and a refused answer holds back nothing", async () => {
  const bad = startOf({ ...w.template, version: 9 });
  const good = startOf(w.template);
  const noItem = command("walk.answer", { walkId: good.id, itemId: "roof", result: "pass" });
  expect(await statuses([bad, good, answer(bad.id), noItem, answer(good.id)])).toEqual([
    "rejected",
    "applied",
    "retry",
    "rejected",
    "applied",
  ]);
});

test("a command whose type is no text is refused, and the rest of its batch goes through", async () => {
  const walkId = await beginWalk(w.walker, w.template);
  const bad = { ...answer(walkId), type: { toString: {} } };
  expect(await statuses([bad, answer(walkId)])).toEqual(["rejected", "applied"]);
});

test("a command from a newer app waits, with what follows it in its walk", async () => {
  const walkId = await beginWalk(w.walker, w.template);
  const unknown = { ...answer(walkId), type: "walk.sign" };
  expect(await statuses([unknown, answer(walkId), task("Sweep")])).toEqual([
    "retry",
    "retry",
    "applied",
  ]);
});

test("a command that the database can't take waits, and the rest of its batch goes through", async () => {
  const { db } = w.t.platform;
  await db.execute(sql`alter table tasks add constraint jinx check (title <> 'Jinx')`);
  const jinx = task("Jinx");
  const commands = [
    task("Sweep"),
    jinx,
    command("task.complete", { taskId: jinx.id }),
    task("Mop"),
  ];
  expect(await statuses(commands)).toEqual(["applied", "retry", "retry", "applied"]);
  await db.execute(sql`alter table tasks drop constraint jinx`);
  await apply(w.walker, commands);
});

test("with the database down, the phone is told to try later", async () => {
  await w.t.user("walker");
  const down = Object.assign(new Error("refused"), { code: "ECONNREFUSED" });
  vi.spyOn(w.t.platform.db, "transaction").mockRejectedValueOnce(down);
  expect((await w.walker.post("/sync", { commands: [task("Sweep")] })).status).toBe(503);
});

test("a single route and /sync are the same command", async () => {
  const { id, type, at, data } = task("Sweep");
  const { body } = await w.walker.post("/tasks", { id, at, ...data });
  expect(body).toEqual({ id, status: "applied", fmsResult: "pending", fmsReason: null });
  expect(await outcome(w.walker, { id, type, at, data })).toBe("applied");
  expect((await w.walker.post("/tasks", { id, at, ...data, title: "Mop" })).status).toBe(409);
  expect(
    await w.walker.post("/tasks", { id: randomUUID(), at, ...data, title: " " }),
  ).toMatchObject({
    status: 422,
    body: { errors: [{ field: "title", message: "Title is required" }] },
  });
});

test("work from a phone with a wrong clock is taken, and flagged", async () => {
  const start = startOf(w.template);
  await w.walker.post("/sync", { commands: [start], sentAt: "2001-01-01T00:00:00Z" });
  await w.walker.post("/sync", { commands: [answer(start.id)], sentAt: new Date().toISOString() });
  expect((await w.detail(start.id)).audit.map(({ flags }) => flags)).toEqual([["clock_wrong"], []]);
});

test("the database refuses to change or delete an audit event", async () => {
  for (const statement of [
    sql`update audit_events set actor_name = 'Nobody'`,
    sql`delete from audit_events`,
    sql`truncate audit_events`,
  ]) {
    await expect(w.t.platform.db.execute(statement)).rejects.toMatchObject({
      cause: { message: "Rows of audit_events cannot be changed or deleted" },
    });
  }
});

test("someone who has moved on can send what they saw for a week, but not write to the FMS", async () => {
  const walkId = await beginWalk(w.walker, w.template);
  const mirrored = task("Sweep");
  await apply(w.walker, [mirrored]);
  await w.t.changeUser("walker", { facilityIds: ["mesa"] });

  const late = answer(walkId, "na");
  await apply(w.walker, [late]);
  expect((await w.detail(walkId)).audit.at(-1)?.flags).toEqual(["access_ended"]);
  expect((await w.walker.get(`/walks/${walkId}`)).status).toBe(404);
  const complete = command("task.complete", { taskId: mirrored.id });
  expect(await outcome(w.walker, complete)).toBe("taskId: Task not found");

  await w.t.advance(8 * DAY_MS);
  expect(await outcome(w.walker, answer(walkId))).toBe("walkId: Walk not found");
  expect(await outcome(w.walker, late)).toBe("applied");
});
