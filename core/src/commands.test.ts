import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { checkCommand } from "./commands";
import { holdsBack, orderingKey } from "./ordering";
import { check } from "./problems";
import { STARTER_TEMPLATES } from "./templates/starters";
import { templateDraftSchema } from "./templates/template";
import { aCommand, AT } from "./testing/fixtures";

const id = randomUUID();
const task = { facilityId: "north", title: "Fix the gate" };
const note = { facilityId: "north", unitId: id, source: "typed" } as const;

describe("a bad command", () => {
  it.each([
    ["task.create", { ...task, title: "  " }, "title", "Title is required"],
    ["task.create", { facilityId: "north" }, "title", "Title is required"],
    [
      "task.create",
      { ...task, title: "x".repeat(121) },
      "title",
      "Title must be 120 characters or fewer",
    ],
    [
      "task.create",
      { ...task, dueDate: "2027-02-30" },
      "dueDate",
      "Due date must be a real date, such as 2027-01-31",
    ],
    [
      "note.add",
      { ...note, text: "x".repeat(2_001) },
      "text",
      "Note must be 2,000 characters or fewer",
    ],
    [
      "walk.answer",
      { walkId: id, itemId: "a", result: "ok" },
      "result",
      "Result must be one of: pass, fail, na",
    ],
    ["walk.discard", { walkId: "12" }, "walkId", "Walk id must be a UUID"],
    [
      "delinquency.act",
      { unitId: id, rentalRef: "r", type: "contact" },
      "method",
      "Method is required",
    ],
  ])("(%s) gets a message that names its field", (type, data, field, message) => {
    expect(checkCommand({ id, type, at: AT, data })).toEqual({
      ok: false,
      errors: [{ field, message }],
    });
  });
});

describe("a note", () => {
  it("counts an emoji as one character", () => {
    expect(aCommand("note.add", { ...note, text: "🔒".repeat(2_000) }).data.text).toHaveLength(
      4_000,
    );
  });

  it("is kept when it holds what a database can't", () => {
    expect(aCommand("note.add", { ...note, text: "a\0b\ud83d 🔒" }).data.text).toBe("ab\ufffd 🔒");
  });
});

describe("ordering", () => {
  it("puts a task with its own edits, and a check with its walk", () => {
    const created = aCommand("task.create", { ...task, unitId: id, fromWalkId: id });
    expect(orderingKey(aCommand("task.complete", { taskId: created.id }))).toBe(
      orderingKey(created),
    );
    expect(orderingKey(aCommand("walk.checkUnit", { walkId: id, unitId: randomUUID() }))).toBe(id);
  });

  it("waits for a refused start, but not for a refused answer", () => {
    expect(holdsBack({ id, type: "walk.start" }, "rejected")).toBe(true);
    expect(holdsBack({ id, type: "walk.answer" }, "rejected")).toBe(false);
    expect(holdsBack({ id, type: "walk.answer" }, "retry")).toBe(true);
  });
});

describe("a template", () => {
  const save = (content: object) =>
    check(templateDraftSchema, { id: "t", facilityId: "north", name: "Walk", ...content });
  const items = (length: number) => Array.from({ length }, (_, n) => ({ id: `${n}`, text: "Ok" }));

  it.each(STARTER_TEMPLATES)("can be saved from the starter $name", (starter) => {
    expect(save(starter).ok).toBe(true);
  });

  it.each([
    [[], "items", "Add at least one item, or choose units to check"],
    [[{ id: "a", text: " " }], "items.0.text", "Item text is required"],
    [[...items(1), ...items(1)], "items", "Each item needs an id of its own"],
    [items(1_001), "items", "A template can have at most 1,000 items"],
  ])("is refused with bad items (%#)", (items, field, message) => {
    expect(save({ items })).toEqual({ ok: false, errors: [{ field, message }] });
  });
});
