// The two orders of a unit list: by number for reading, and door by door for walking.
import type { Unit } from "./unit";

/** Makes `A2` sort before `A-10`. `Intl.Collator` does too, at a native call a pair on Hermes. */
const naturalKey = (text: string) =>
  text
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(12, "0"))
    .replace(/[\s._/#-]/g, "");

const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

function sortedBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => compare(a.key, b.key))
    .map(({ item }) => item);
}

/** Padded and shifted so that a basement's -1 sorts before 0, with "none" last. */
const rank = (value: number | null) => (value === null ? "~" : String(value + 2e12));

export const inNaturalOrder = (labels: Iterable<string>): string[] =>
  sortedBy([...labels], naturalKey);

export const inNumberOrder = <Door extends Pick<Unit, "number">>(units: readonly Door[]): Door[] =>
  sortedBy(units, ({ number }) => `${naturalKey(number)} ${number}`);

type Placed = Pick<Unit, "number" | "building" | "floor" | "walkOrder">;

/** The FMS's own route where it has one, then by building, floor and number. */
export const inWalkingOrder = <Door extends Placed>(units: readonly Door[]): Door[] =>
  sortedBy(units, ({ walkOrder, building, floor, number }) =>
    [rank(walkOrder), naturalKey(building ?? "~"), rank(floor), naturalKey(number)].join(" "),
  );
