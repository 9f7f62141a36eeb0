// Page one's and the email's lines. Doors with the same finding share one, so that forty open
// units can't push a break-in off the page, and each says what to do next.
import { plural, type FindingKind } from "@walkthrough/core";
import { groupBy, present } from "../lists";
import { RESOLVED } from "./faults";
import type { Entry, Headline } from "./types";

const NEXT_STEPS: Record<FindingKind, string> = {
  break_in: "Leave the door as it is, check the cameras, and call any tenant",
  unknown_overlock: "Check the account, then record the overlock or take it off",
  shut_out: "Take the overlock off",
  rented_open: "Secure the door, and call the tenant",
  no_tenant_lock: "Ask the tenant to put their own lock on",
  overlock_missing: "Find out why, and check the account",
  no_rental: "Find out who is using the unit",
  vacant_open: "Put the facility's lock on",
  not_latched: "Latch the door, or have it repaired",
  unlisted_door: "Check the number, and add the unit to the FMS if it is missing",
};

const MOST_DOORS = 10;

function doorList(group: Entry[]) {
  const named = group.slice(0, MOST_DOORS).map(({ door }) => door);
  const rest = group.length - named.length;
  return named.join(", ") + (rest ? ` and ${plural(rest, "other")}` : "");
}

export const headlineOf = ({ tag, door, title, marks }: Entry): Headline => ({
  tag,
  door,
  title,
  marks,
  count: 1,
  remarks: [],
});

export function findingHeadlines(findings: Entry[]): Headline[] {
  const groups = groupBy(findings, ({ tag, title, marks }) => JSON.stringify([tag, title, marks]));
  return [...groups.values()].flatMap((group) => {
    const [first] = group;
    if (!first) return [];
    const { kind } = first;
    const isMany = group.length > 1;
    return {
      ...headlineOf(first),
      ...(isMany && { door: plural(group.length, "door") }),
      count: group.length,
      remarks: present([
        isMany && doorList(group),
        kind && !first.marks.includes(RESOLVED) && NEXT_STEPS[kind],
      ]),
    };
  });
}
