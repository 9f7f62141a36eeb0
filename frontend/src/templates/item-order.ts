// Moving a template's items about. A section is a run of items with the same name, so every move
// here keeps each section in one piece.
import type { TemplateItem } from "@walkthrough/core";

type Items = readonly TemplateItem[];

export const sectionOf = (item: TemplateItem | undefined) => item?.section?.trim() || null;

const SUGGESTED_SECTIONS = 12;

/** All the sections of a usual template, in order. Of a very long one, those around `index`. */
export function sectionsNear(items: Items, index: number): string[] {
  const namesIn = (some: Items) =>
    [...new Set(some.map(sectionOf))].filter((name) => name !== null);
  const all = namesIn(items);
  const centred = namesIn(items.slice(0, index)).length - SUGGESTED_SECTIONS / 2;
  const first = Math.max(0, Math.min(centred, all.length - SUGGESTED_SECTIONS));
  return all.slice(first, first + SUGGESTED_SECTIONS);
}

const inserted = (items: Items, index: number, item: TemplateItem) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

const without = (items: Items, index: number) => items.filter((_, at) => at !== index);

/** The item takes the place, and the section, of the one that is at `to`. */
export function movedTo(items: Items, from: number, to: number): TemplateItem[] {
  const item = items[from];
  if (!item || !items[to]) return [...items];
  return inserted(without(items, from), to, { ...item, section: sectionOf(items[to]) });
}

/** At a section's edge, one step crosses the heading and no more. */
export function stepped(items: Items, from: number, step: -1 | 1): TemplateItem[] {
  const neighbour = items[from + step];
  if (!neighbour) return [...items];
  const section = sectionOf(neighbour);
  if (section === sectionOf(items[from])) return movedTo(items, from, from + step);
  return items.map((item, at) => (at === from ? { ...item, section } : item));
}

/** After its section was changed, an item joins that section, or starts it after its old one. */
export function settled(items: Items, index: number): TemplateItem[] {
  const item = items[index];
  if (!item) return [...items];
  const others = without(items, index);
  const sections = others.map(sectionOf);
  const own = sectionOf(item);
  const [before, after] = [sections[index - 1], sections[index]];
  if (own === before || own === after) return [...items];
  if (own && sections.includes(own)) return inserted(others, sections.lastIndexOf(own) + 1, item);

  let end = index;
  while (end < others.length && sections[end] === before) end++;
  return inserted(others, end, item);
}

export const withSectionRenamed = (items: Items, from: string, to: string): TemplateItem[] =>
  items.map((item) => (sectionOf(item) === from ? { ...item, section: to.trim() || null } : item));
