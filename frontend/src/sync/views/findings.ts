// A facility's findings, with those that this phone's unsent checks have opened or closed.
import {
  applyToWalk,
  bySeverity,
  extraDoorFrom,
  findingsAfterCheck,
  findingsAfterExtraDoor,
  isNamed,
  resolveFinding,
  standingCheck,
  startWalk,
  verdictOn,
  type Actor,
  type Command,
  type Finding,
  type Unit,
  type Walk,
} from "@walkthrough/core";
import { isOutstanding, isRejected, type Entry } from "../store/queue";
import type { Store } from "../store/store";
import { unitsById } from "./units";

function isNotable({ type, data }: Command): boolean {
  if (type !== "walk.checkUnit") return false;
  const { expected = null, seen = null, standing = null, closesFindingIds } = data;
  return Boolean(closesFindingIds?.length) || verdictOn({ expected, seen, standing }) !== null;
}

const doorOf = ({ command: { type, data } }: Entry) =>
  type === "walk.checkUnit" || type === "walk.undoCheck" ? data.unitId : null;

/** Leaves out the doors that were simply as expected, which is nearly all of them. */
function withoutPlainDoors(entries: readonly Entry[]): Entry[] {
  const notable = new Set(entries.filter(({ command }) => isNotable(command)).map(doorOf));
  return entries.filter((entry) => {
    const door = doorOf(entry);
    return door === null ? entry.command.type !== "walk.answer" : notable.has(door);
  });
}

function replay(
  downloaded: Finding[],
  entries: Entry[],
  units: ReadonlyMap<string, Unit>,
  actor: Actor,
): Finding[] {
  let findings = downloaded;
  const revise = (
    isAffected: (finding: Finding) => boolean,
    by: (some: Finding[]) => Finding[],
  ) => {
    findings = [...findings.filter((one) => !isAffected(one)), ...by(findings.filter(isAffected))];
  };

  // After a lost reply, what was downloaded can already count a sighting that is still queued.
  const counted = new Set(downloaded.flatMap(({ checkIds }) => checkIds));
  const isNew = (entry: Entry) => isOutstanding(entry) && !counted.has(entry.command.id);

  const walks = new Map<string, Walk>();
  for (const entry of entries) {
    const { command, key, facilityId } = entry;
    const walk = walks.get(key);
    if (command.type === "walk.start") {
      walks.set(
        key,
        startWalk({ ...command, data: { ...command.data, unitIds: [] } }, [], actor.id),
      );
    } else if (isRejected(entry)) {
      continue;
    } else if (walk && (command.type === "walk.checkUnit" || command.type === "walk.undoCheck")) {
      const unit = units.get(command.data.unitId);
      const before = standingCheck(walk, command.data.unitId);
      applyToWalk(walk, command, actor);
      if (!unit || !isNew(entry)) continue;
      const change = { before, after: standingCheck(walk, unit.id) };
      revise(
        ({ unitId }) => unitId === unit.id,
        (some) => findingsAfterCheck(some, change, unit, actor),
      );
    } else if (command.type === "walk.addDoor" && isNew(entry)) {
      revise(
        ({ unitId, unitNumber }) => unitId === null && unitNumber === command.data.number,
        (some) => findingsAfterExtraDoor(some, extraDoorFrom(command), facilityId),
      );
    } else if (command.type === "finding.resolve" && isOutstanding(entry)) {
      revise(
        (finding) => isNamed(finding, command.data.findingId),
        (some) => some.map((finding) => resolveFinding(finding, command, actor)),
      );
    }
  }
  return findings;
}

/** Open or not, the most severe first, then the oldest. */
export function findingsOf(store: Store, facilityId: string): Finding[] {
  const downloaded = store.site(facilityId)?.records.finding.byId;
  const units = unitsById(store, facilityId);
  const [taps, resolutions] = [store.queue.about("walk"), store.queue.about("finding")];
  const entries = store.derive(`finding entries ${facilityId}`, [taps, resolutions], () =>
    [...withoutPlainDoors(taps), ...resolutions]
      .filter((entry) => entry.facilityId === facilityId)
      .sort((a, b) => a.seq - b.seq),
  );
  return store.derive(`findings ${facilityId}`, [downloaded, entries, units], () =>
    replay([...(downloaded?.values() ?? [])], entries, units, store.user).sort(
      (a, b) => bySeverity(a, b) || Date.parse(a.openedAt) - Date.parse(b.openedAt),
    ),
  );
}

export function openFindingsOf(store: Store, facilityId: string): Finding[] {
  const findings = findingsOf(store, facilityId);
  return store.derive(`open findings ${facilityId}`, [findings], () =>
    findings.filter(({ state }) => state === "open"),
  );
}
