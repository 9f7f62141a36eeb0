// Work that the server does not have: what is waiting, and what it has refused.
import { allQuestions, describeCommand, holdsBack, isWalkCommand, plural } from "@walkthrough/core";
import { isRejected, isUnsent, type Entry } from "../store/queue";
import type { Store } from "../store/store";
import { pendingUploadsOf } from "./photos";
import { unitsById } from "./units";

export interface AttentionItem {
  id: string;
  title: string;
  reason: string;
  at: string;
  facilityId: string;
  /** Other records that are retried or discarded with it. */
  dependents: number;
}

export interface UnsentWork {
  records: number;
  photos: number;
  lines: string[];
}

function describe(store: Store, { command, key, facilityId }: Entry): string {
  const template = store.walkTemplates.byId.get(key);
  const line = describeCommand(command, {
    item: (itemId) => allQuestions(template?.items ?? []).find(({ id }) => id === itemId)?.text,
    unit: (unitId) => unitsById(store, facilityId).get(unitId)?.number,
  });
  return template ? `${line} (${template.name})` : line;
}

/**
 * What stands or falls with a rejected entry: all of a walk or task that it would have begun, or
 * else the taps in its walk that were refused for the same reason, which may be a thousand.
 */
export function groupOf(store: Store, first: Entry): Entry[] {
  const siblings = store.queue.withKey(first.key);
  if (holdsBack(first.command, "rejected")) return siblings.filter(isUnsent);
  const isTap = ({ command }: Entry) => isWalkCommand(command) && command.type !== "note.add";
  if (!isTap(first)) return [first];
  return siblings.filter((entry) => isTap(entry) && entry.reason === first.reason);
}

export function attentionOf(store: Store): AttentionItem[] {
  return store.derive("attention", [store.queue.all], () => {
    const listed = new Set<Entry>();
    return store.queue.all.filter(isRejected).flatMap((entry) => {
      if (listed.has(entry)) return [];
      const group = groupOf(store, entry);
      for (const member of group) listed.add(member);
      return {
        id: entry.command.id,
        title: describe(store, entry),
        reason: entry.reason ?? "",
        at: entry.command.at,
        facilityId: entry.facilityId,
        dependents: group.length - 1,
      };
    });
  });
}

export function unsentWorkOf(store: Store): UnsentWork {
  const lines = store.queue.keys().flatMap((key) => {
    const unsent = store.queue.withKey(key).filter(isUnsent);
    const template = store.walkTemplates.byId.get(key);
    if (!template || unsent.length === 0) return unsent.map((entry) => describe(store, entry));
    return `Walk: ${template.name} (${plural(unsent.length, "record")})`;
  });
  const records = store.queue.all.filter(isUnsent).length;
  return { records, photos: pendingUploadsOf(store), lines };
}
