// Small helpers for building lists.

/** The values that are there: lets a list be written with `condition && value` in it. */
export const present = <Value>(values: (Value | false | 0 | "" | null | undefined)[]): Value[] =>
  values.filter((value): value is Value => Boolean(value));

export const dotted = (...parts: (string | false | null | undefined)[]) =>
  present(parts).join(" · ");

export const sumOf = <Item>(items: readonly Item[], valueOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
