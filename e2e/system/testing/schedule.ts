// A schedule: what people do and what goes wrong, step by step, as fast-check makes it up.
import fc from "fast-check";
import { SYSTEMS } from "./company";
import { FATES } from "./network";
import type { Habit } from "./walker";

const HABITS: Record<Habit, number> = {
  answer: 6,
  check: 6,
  undo: 2,
  addDoor: 1,
  note: 2,
  changeNote: 2,
  photo: 3,
  unitPhoto: 1,
  removePhoto: 1,
  loseFile: 1,
  finish: 2,
  discard: 1,
  correct: 1,
  resolve: 1,
  task: 4,
  followUp: 6,
  retry: 1,
};

const MISHAPS = {
  /** Dies a few of its own steps from now: between two statements, or around a request. */
  "app is killed": 4,
  "token expires": 2,
  "phone's clock jumps": 2,
  "hours pass": 1,
  "server restarts": 1,
  "strays arrive": 3,
  "jobs run": 4,
  "FMS misbehaves": 3,
  "tenant pays or falls behind": 2,
  "mail server goes down": 1,
};
export type Mishap = keyof typeof MISHAPS;

const weighted = <Name extends string>(weights: Record<Name, number>) =>
  fc.constantFrom(
    ...(Object.entries(weights) as [Name, number][]).flatMap(([name, weight]) =>
      Array<Name>(weight).fill(name),
    ),
  );

/** The first two phones are one person's, and the third is a colleague's. */
const phone = fc.constantFrom(0, 0, 0, 1, 2);
const pick = fc.nat(1_023);

/** Plain objects, so that a failure prints as its steps and nothing else. */
const record = <Fields>(fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> }) =>
  fc.record(fields, { noNullPrototype: true });

const step = fc.oneof(
  { weight: 10, arbitrary: record({ phone, pick, does: weighted(HABITS) }) },
  { weight: 5, arbitrary: record({ phone, pick, sends: fc.constantFrom(...FATES) }) },
  { weight: 2, arbitrary: record({ phone, flows: fc.integer({ min: 1, max: 12 }) }) },
  { weight: 4, arbitrary: record({ phone, pick, mishap: weighted(MISHAPS) }) },
);

export const schedules = fc.noBias(
  record({
    system: fc.noShrink(fc.constantFrom(...SYSTEMS)),
    // A failure shrinks by losing steps. Making their numbers smaller would explain nothing.
    steps: fc.array(fc.noShrink(step), { minLength: 1, maxLength: 70, size: "max" }),
  }),
);

export type Schedule = typeof schedules extends fc.Arbitrary<infer Value> ? Value : never;
