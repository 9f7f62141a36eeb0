// Counts as people read them.
const counts = new Intl.NumberFormat("en-US");

/** 1200 is "1,200". */
export function formatCount(count: number): string {
  return counts.format(count);
}

/** "1 photo", "1,200 doors". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}
