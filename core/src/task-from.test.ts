import { expect, it } from "vitest";
import { COMMAND_DATA } from "./commands";
import { taskFrom } from "./task-from";

it("makes a valid task from the longest item and notes, and keeps the item's whole text", () => {
  const item = { id: "gate", text: "🚧".repeat(300) };
  const notes = [{ text: "x".repeat(2000) }];
  const task = taskFrom({ walkId: "6f1c1c0e-2a53-4b0e-9d53-0f6f4f1c7a11", item, notes }, "north");

  expect(COMMAND_DATA["task.create"].parse(task).title).toBe(`Failed: ${"🚧".repeat(111)}…`);
  expect(task.description).toContain(item.text);
});

it("describes a task with the walker's notes, and does not say its title again", () => {
  const source = { walkId: "walk", item: { id: "gate", text: "Gate opens" } };

  expect(taskFrom({ ...source, notes: [{ text: "Sticks" }] }, "north").description).toBe("Sticks");
  expect(taskFrom(source, "north").description).toBeNull();
});
