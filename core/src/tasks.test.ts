import { expect, it } from "vitest";
import { byUrgency, completeTask, createTask, isOverdue } from "./tasks";
import { aCommand, aUser } from "./testing/fixtures";

const aTask = (fields: object = {}) =>
  createTask(aCommand("task.create", { facilityId: "north", title: "Oil", ...fields }), aUser());

it("credits the first of two people who complete a task, and keeps both notes", () => {
  const done = ["first", "second"].reduce(
    (task, id) =>
      completeTask(task, aCommand("task.complete", { taskId: task.id, note: id }), aUser({ id })),
    aTask(),
  );
  expect(done.completedBy).toBe("first");
  expect(done.completionNotes.map(({ text }) => text)).toEqual(["first", "second"]);
});

it("lists pressing tasks first, and counts one overdue from the day after", () => {
  const tasks = [aTask({ priority: "high" }), aTask({ dueDate: "2027-01-06" }), aTask()];
  expect(tasks.toReversed().sort(byUrgency)).toEqual(tasks);
  expect(["2027-01-06", "2027-01-07"].map((day) => isOverdue(tasks[1], day))).toEqual([
    false,
    true,
  ]);
});
