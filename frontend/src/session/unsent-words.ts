// Unsent work in a few words.
import { plural } from "@walkthrough/core";

/** "3 records and 1 photo". */
export function describeUnsent({ records, photos }: { records: number; photos: number }): string {
  const parts = [records > 0 && plural(records, "record"), photos > 0 && plural(photos, "photo")];
  return parts.filter(Boolean).join(" and ");
}
