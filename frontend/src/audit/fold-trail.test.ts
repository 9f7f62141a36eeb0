// What an audit trail folds away, and what it never does.
import type { AuditEvent } from "@walkthrough/core";
import { expect, test } from "vitest";
import { foldTrail } from "./fold-trail";

/** Each word is an item and its answer: `a+` passes item a, and `a-` fails it. */
function folded(answers: string) {
  const events = answers.split(" ").map(([itemId, sign], index) => {
    const detail = { walkId: "walk", itemId, result: sign === "+" ? "pass" : "fail" };
    const event = { id: `${index}`, action: "walk.answer", actorId: "wren", flags: [], detail };
    return event as unknown as AuditEvent;
  });
  return foldTrail(events, []).map((line) =>
    line.kind === "run" ? line.count : line.event.detail.itemId,
  );
}

test("a run of passes is one line, and a Fail stands alone", () => {
  expect(folded("a+ b+ c+ d+ e- f+ g+")).toEqual([4, "e", "f", "g"]);
});

test("a Fail that was changed to Pass is never folded away", () => {
  expect(folded("a- b+ c+ d+ e+ a+ f+ g+ h+ i+")).toEqual(["a", 4, "a", 4]);
});
