import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { SIGHTS } from "../lock-check/locks";
import { act, aWalk } from "../testing/fixtures";
import { checklistOf, standingAnswers, tallyOf } from "./progress";
import { RESULTS } from "./records";
import { WALK_IS_COMPLETED } from "./rules";
import { copyWalk, standingCheck, type Walk } from "./walk";

const answer = (walk: Walk, itemId: string, result: string) =>
  act(walk, "walk.answer", { itemId, result });
const note = (walk: Walk, itemId?: string) =>
  act(walk, "note.add", { itemId, text: "Bent", source: "typed" });
const photoOf = (itemId: string) => ({ id: randomUUID(), itemId });

describe("a walk", () => {
  it("is a draft until its first answer, and the last answer counts", () => {
    const walk = aWalk();
    note(walk);
    expect(walk.state).toBe("draft");
    answer(walk, "fence", "fail");
    answer(walk, "fence", "pass");
    expect(walk.state).toBe("in_progress");
    expect(standingAnswers(walk)).toMatchObject([{ itemId: "fence", result: "pass" }]);
  });

  it("lets a note be reworded or removed until Finish, and not after", () => {
    const walk = aWalk();
    answer(walk, "gate", "pass");
    answer(walk, "fence", "pass");
    note(walk, "gate");
    note(walk, "fence");
    const [kept, removed] = walk.notes.map(({ id }) => ({ noteId: id }));
    const edit = (which: object) =>
      act(walk, "note.edit", { ...which, text: "Dent", source: "dictated" });
    edit(kept);
    act(walk, "note.remove", removed);
    expect(walk.notes).toMatchObject([{ itemId: "gate", text: "Dent", source: "dictated" }]);
    expect(edit(removed)).toEqual(["This walk has no such note"]);

    act(walk, "walk.finish");
    expect([...edit(kept), ...act(walk, "note.remove", kept)]).toEqual([
      WALK_IS_COMPLETED,
      WALK_IS_COMPLETED,
    ]);
  });

  it("counts a follow-up only while its item is a Fail", () => {
    const walk = aWalk();
    answer(walk, "gate", "fail");
    answer(walk, "secured", "fail");
    expect(checklistOf(walk).map(({ id }) => id)).toEqual(["gate", "secured", "fence"]);
    answer(walk, "gate", "pass");
    answer(walk, "fence", "na");
    expect(tallyOf(walk)).toMatchObject({ items: 2, answered: 2, pass: 1, fail: 0, na: 1 });
    expect(act(walk, "walk.finish")).toEqual([]);
  });

  it("names each item that blocks Finish", () => {
    const walk = aWalk();
    answer(walk, "gate", "fail");
    answer(walk, "fence", "fail");
    note(walk, "fence");
    expect(act(walk, "walk.finish")).toEqual([
      "Add a note or photo: Gate opens",
      "Answer this item: Site is secured",
      "Add a photo: Fence is whole",
    ]);
  });

  it("takes a note for a demanded photo when the camera is denied", () => {
    const walk = aWalk();
    answer(walk, "gate", "pass");
    answer(walk, "fence", "fail");
    expect(act(walk, "walk.finish", { cameraDenied: true })).toHaveLength(1);
    note(walk, "fence");
    expect(act(walk, "walk.finish", { cameraDenied: true })).toEqual([]);
  });

  it("asks why doors went unchecked, counting those that could not be", () => {
    const doors = [randomUUID(), randomUUID(), randomUUID()];
    const walk = aWalk(doors, []);
    act(walk, "walk.checkUnit", { unitId: doors[0] });
    act(walk, "walk.checkUnit", { unitId: doors[1], seen: "could_not_check" });
    act(walk, "walk.checkUnit", { unitId: randomUUID() });
    expect(act(walk, "walk.finish")).toEqual(["Say why 2 doors went unchecked"]);
    expect(act(walk, "walk.finish", { uncheckedReason: "Ice" })).toEqual([]);
    expect(tallyOf(walk)).toMatchObject({ doors: 3, doorsChecked: 1 });
  });

  it("brings back the earlier check on undo, and leaves a copy alone", () => {
    const unitId = randomUUID();
    const walk = aWalk([unitId]);
    act(walk, "walk.checkUnit", { unitId, seen: "tampered" });
    act(walk, "walk.checkUnit", { unitId, seen: "no_lock" });
    const shown = copyWalk(walk);
    act(walk, "walk.undoCheck", { unitId, checkId: standingCheck(walk, unitId)?.id });
    expect(standingCheck(walk, unitId)?.seen).toBe("tampered");
    expect(standingCheck(shown, unitId)?.seen).toBe("no_lock");
  });

  it("takes only corrections once completed, and nothing once discarded", () => {
    const [finished, discarded] = [aWalk(), aWalk()];
    answer(finished, "gate", "pass");
    answer(finished, "fence", "fail");
    act(finished, "walk.finish", { photos: [photoOf("fence")] });
    expect(answer(finished, "gate", "fail")[0]).toMatch(/completed and can't be changed/);
    note(finished, "gate");
    expect(finished.notes).toMatchObject([{ correction: true }]);
    act(discarded, "walk.discard");
    expect(note(discarded)).toEqual(["This walk was discarded"]);
  });

  it("refuses an item that its version lacks", () => {
    expect(answer(aWalk(), "roof", "pass")).toEqual(["This walk's checklist has no such item"]);
  });
});

describe("any sequence of actions", () => {
  const doors = [randomUUID(), randomUUID()];
  const itemId = fc.constantFrom("gate", "secured", "fence");
  const step = fc.oneof(
    { weight: 5, arbitrary: fc.record({ itemId, result: fc.constantFrom(...RESULTS) }) },
    { weight: 2, arbitrary: fc.record({ noteOn: itemId }) },
    fc.record({ notesOff: itemId }),
    fc.record({ unitId: fc.constantFrom(...doors), seen: fc.constantFrom(...SIGHTS) }),
    fc.record({ undo: fc.constantFrom(...doors) }),
    fc.record({ pictured: fc.uniqueArray(itemId), denied: fc.boolean(), excused: fc.boolean() }),
  );

  it("finishes exactly when a plain reading of the rules says that it may", () => {
    let finishes = 0;
    const property = fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), (steps) => {
      const walk = aWalk(doors);
      const results: Record<string, string> = {};
      const noted = new Set<string>();
      const sights = Object.fromEntries(doors.map((door) => [door, [] as string[]]));

      for (const next of steps) {
        if ("result" in next) {
          answer(walk, next.itemId, next.result);
          results[next.itemId] = next.result;
        } else if ("noteOn" in next) {
          note(walk, next.noteOn);
          noted.add(next.noteOn);
        } else if ("notesOff" in next) {
          const notes = walk.notes.filter((one) => one.itemId === next.notesOff);
          for (const { id } of notes) act(walk, "note.remove", { noteId: id });
          noted.delete(next.notesOff);
        } else if ("seen" in next) {
          act(walk, "walk.checkUnit", next);
          sights[next.unitId].push(next.seen);
        } else if ("undo" in next) {
          const checkId = standingCheck(walk, next.undo)?.id ?? randomUUID();
          act(walk, "walk.undoCheck", { unitId: next.undo, checkId });
          sights[next.undo].pop();
        } else {
          const explained = (id: string) =>
            next.pictured.includes(id) || (noted.has(id) && (id !== "fence" || next.denied));
          const asked = ["gate", "fence", ...(results.gate === "fail" ? ["secured"] : [])];
          const may =
            asked.every((id) => results[id] && (results[id] !== "fail" || explained(id))) &&
            (next.excused ||
              doors.every(
                (door) => (sights[door].at(-1) ?? "could_not_check") !== "could_not_check",
              ));
          act(walk, "walk.finish", {
            photos: next.pictured.map(photoOf),
            cameraDenied: next.denied,
            uncheckedReason: next.excused ? "Ice" : " ",
          });
          expect(walk.state === "completed").toBe(may);
          if (may) return void finishes++;
        }
      }
      expect(walk.state).not.toBe("completed");
    });
    fc.assert(property, { seed: 2027, numRuns: 1_000 });
    expect(finishes).toBeGreaterThan(100);
  });
});
