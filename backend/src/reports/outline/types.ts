// What a report says, already in words and in order. The PDF and the email only lay it out.
import type { FindingKind } from "@walkthrough/core";

export type Tone = "good" | "bad" | "warning" | "info" | "quiet";

export interface Tag {
  label: string;
  tone: Tone;
}

/** A photo's shape, which is all that the layout needs. */
export interface Picture {
  id: string;
  width: number;
  height: number;
}

/** The photos as they are printed, by id. */
export type Jpegs = Map<string, Uint8Array>;

export interface Figure {
  caption: string;
  /** The photo, or why it is not here. */
  content: Picture | string;
}

/** A finding, a failed item, a task: anything with a title and perhaps some evidence. */
export interface Entry {
  tag: Tag;
  /** The number of the door that it is about. */
  door?: string;
  kind?: FindingKind;
  title: string;
  details: string[];
  marks: Tag[];
  notes: { text: string; byline: string }[];
  figures: Figure[];
}

/** A line on page one and in the email, which stands for `count` entries. */
export interface Headline extends Pick<Entry, "tag" | "door" | "title" | "marks"> {
  count: number;
  remarks: string[];
}

export interface Share extends Tag {
  count: number;
}

export interface BuildingRow {
  name: string;
  doors: number;
  clean: number;
  findings: number;
  unchecked: string[];
}

export interface ChecklistLine {
  position: number;
  section: string | null;
  text: string;
  isFollowUp: boolean;
  result: Tag;
  time: string;
}

export interface Outline {
  walkId: string;
  facility: string;
  template: string;
  templateVersion: number;
  revision: number;
  madeAt: Date;
  /** In the facility's zone, as are all dates and times here. */
  dates: { long: string; short: string; made: string };
  zone: string;
  /** Such as "2 urgent, 3 failed". */
  verdict: Tag;
  facts: { label: string; value: string }[];
  results: Share[];
  severities: Share[];
  coverage: { checked: number; doors: number; label: string; reason: string | null };
  headlines: Record<"findings" | "failures" | "resolved", Headline[]>;
  findings: Entry[];
  failures: Entry[];
  /** Null for the first walk of a template. */
  sinceLast: { date: string; summary: string; resolved: Entry[] } | null;
  /** What a reader should know before relying on the rest. */
  caveats: string[];
  followUps: Entry[];
  remarks: Entry[];
  checklist: ChecklistLine[];
  buildings: BuildingRow[];
  corrections: Entry[];
  trail: { when: string; who: string; what: string }[];
}
