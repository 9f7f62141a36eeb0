// Tasks between our database and a simulated fmsB, both ways.
import { LIMITS, type Task } from "@walkthrough/core";
import { eq } from "drizzle-orm";
import { afterAll, afterEach, beforeAll, expect, it } from "vitest";
import { auditEvents } from "../audit/tables";
import { apply, command } from "../sync/testing/commands";
import { createTestApp, type TestApp } from "../testing/test-app";
import { loadUnits, passMinutes, pullToRefresh, restoreFms } from "../units/testing/load-units";

let t: TestApp;
beforeAll(async () => {
  t = await createTestApp();
});
afterEach(() => restoreFms(t));
afterAll(() => t.close());

async function create(title: string, more = {}) {
  const creation = command("task.create", { facilityId: "north", title, priority: "low", ...more });
  await apply(t.as("manager"), [creation]);
  return creation.id;
}
const complete = (taskId: string) => apply(t.as("manager"), [command("task.complete", { taskId })]);

async function inApp(title: string, facilityId = "north"): Promise<Task[]> {
  const { items } = (await t.as("manager").get(`/tasks?facilityId=${facilityId}`)).body;
  return items.filter((task: Task) => task.title === title);
}
const inFms = (title: string) => t.fms.tasks("north").filter((task) => task.title === title);
const DONE = { completedAt: expect.any(String) };

it("sends a new task, with its unit, and later its completion", async () => {
  const [unit] = await loadUnits(t, "north");
  const id = await create("Oil", {
    unitId: unit!.id,
    dueDate: "2027-02-01",
    description: "Squeaks",
  });
  expect(await inApp("Oil")).toMatchObject([{ fmsResult: "pending" }]);
  await t.runJobs();
  expect(await inApp("Oil")).toMatchObject([
    { fmsResult: "accepted", fmsTaskRef: expect.any(String) },
  ]);
  expect(inFms("Oil")).toMatchObject([
    { unitId: unit!.fmsUnitRef, dueDate: "2027-02-01", priority: "low", completedAt: null },
  ]);

  await complete(id);
  await t.runJobs();
  expect(inFms("Oil")).toMatchObject([DONE]);
  expect(await inApp("Oil")).toMatchObject([{ fmsResult: "accepted" }]);
});

it("makes one task on each side when a reply is lost and a refresh comes first", async () => {
  t.fms.setFaults("demo-b", { nextWrite: "drop-reply" });
  const id = await create("Sweep");
  await pullToRefresh(t, "north");
  expect(await inApp("Sweep")).toMatchObject([{ fmsResult: "pending" }]);
  await complete(id);
  await restoreFms(t);
  expect(inFms("Sweep")).toMatchObject([DONE]);
  expect(await inApp("Sweep")).toMatchObject([{ id, fmsResult: "accepted" }]);
});

it.each([
  ["its reply is lost", () => t.fms.setFaults("demo-b", { nextWrite: "drop-reply" })],
  ["the desk got there first", (title: string) => t.fms.completeTask("north", title)],
])("accepts a completion when %s", async (title, mishap) => {
  const id = await create(title);
  await t.runJobs();
  mishap(title);
  await complete(id);
  await t.runJobs();
  await restoreFms(t);
  expect(await inApp(title)).toMatchObject([{ state: "completed", fmsResult: "accepted" }]);
});

it("shows a refused completion with its reason, and never reopens the task", async () => {
  const id = await create("Paint");
  await t.runJobs();
  t.fms.setFaults("demo-b", { nextWrite: "refuse" });
  await complete(id);
  await pullToRefresh(t, "north");
  expect(inFms("Paint")).toMatchObject([{ completedAt: null }]);
  expect(await inApp("Paint")).toMatchObject([
    { state: "completed", fmsResult: "rejected", fmsReason: expect.stringContaining("locked") },
  ]);
});

it("keeps a task that the FMS refuses, even one already completed", async () => {
  t.fms.setFaults("demo-b", { nextWrite: "refuse" });
  await complete(await create("Weed"));
  await t.runJobs();
  expect(await inApp("Weed")).toMatchObject([{ state: "completed", fmsResult: "rejected" }]);
  expect(inFms("Weed")).toEqual([]);
});

it("brings in the desk's open task once, and then its completion", async () => {
  for (const title of ["Bulbs", "History"]) t.fms.addTask("north", title);
  t.fms.completeTask("north", "History");
  await pullToRefresh(t, "north");
  await pullToRefresh(t, "north");
  expect(await inApp("Bulbs")).toMatchObject([{ state: "open", createdBy: "fms" }]);
  expect(await inApp("History")).toEqual([]);

  const { completedAt } = t.fms.completeTask("north", "Bulbs");
  await pullToRefresh(t, "north");
  expect(await inApp("Bulbs")).toMatchObject([
    { state: "completed", completedBy: "fms", completedAt },
  ]);
});

it.each(["commit-late", "drop-request"] as const)("makes one task after %s", async (nextWrite) => {
  t.fms.setFaults("demo-b", { nextWrite });
  await complete(await create(nextWrite));
  await t.runJobs();
  await passMinutes(t, 16);
  expect(inFms(nextWrite)).toMatchObject([DONE]);
  expect(await inApp(nextWrite)).toMatchObject([{ fmsResult: "accepted" }]);
});

it("follows the desk's edits, but keeps a field that was edited here, and says so", async () => {
  const taskId = await create("Gutter");
  await t.runJobs();
  const edit = { taskId, title: "East gutter", priority: "low" as const, description: "Leaks" };
  await apply(t.as("manager"), [command("task.edit", edit)]);
  t.fms.editTask("north", "Gutter", { title: "West gutter", priority: "high" });
  await pullToRefresh(t, "north");
  await pullToRefresh(t, "north");

  expect(await inApp("East gutter")).toMatchObject([{ priority: "high", description: "Leaks" }]);
  const events = await t.platform.db
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.action, "task.follow"));
  expect(events.map(({ detail }) => detail)).toEqual([
    {
      summary:
        'East gutter. Its title to "West gutter", but the edit made here was kept; its priority to "high"',
    },
  ]);
});

it("follows a description that is too long, where the cut falls inside an emoji", async () => {
  await create("Fence");
  await t.runJobs();
  const kept = "x".repeat(LIMITS.noteLength - 1);
  t.fms.editTask("north", "Fence", { description: `${kept}🔒` });
  await pullToRefresh(t, "north");
  expect(await inApp("Fence")).toMatchObject([{ description: kept }]);
});

it("keeps tasks to itself where the FMS has none", async () => {
  await create("Local", { facilityId: "harbor" });
  await t.runJobs();
  expect(await inApp("Local", "harbor")).toMatchObject([{ fmsResult: null }]);
  expect(t.fms.calls("demo-a")).toBe(0);
});
