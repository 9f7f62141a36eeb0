// The walks that a batch touches, each rebuilt only as far as the batch needs.
import {
  applyToWalk,
  can,
  isFinished,
  isUnfinished,
  walkRefusal,
  type AuditEvent,
  type Command,
  type Template,
  type User,
  type Walk,
  type WalkCommand,
} from "@walkthrough/core";
import { and, or } from "drizzle-orm";
import { auditEvents } from "../audit/tables";
import { eventColumns } from "../audit/trail";
import { bulkInsert, isAnyOf } from "../platform/bulk";
import { refuse } from "../platform/errors";
import type { Site } from "../platform/facilities";
import { notFound } from "../sync/access";
import type { Batch, WorkingSet } from "../sync/batch";
import { cachedVersion, versionKey, type VersionRef } from "../templates/versions";
import type { Milestone, WalkReports } from "./milestones";
import { replayWalk } from "./replay";
import { walkColumns } from "./rows";
import { walks, type WalkRow } from "./tables";

interface Walks {
  byId: Map<string, { row: WalkRow; walk: Walk }>;
  templates: Map<string, Template | undefined>;
  changed: Set<WalkRow>;
  milestones: Milestone[];
}

async function loadRows(batch: Batch): Promise<WalkRow[]> {
  const ids = batch.idsIn("walkId", "fromWalkId");
  for (const { id } of batch.ofType("walk.start")) ids.delete(id);
  return ids.size ? batch.tx.select(walkColumns).from(walks).where(isAnyOf(walks.id, ids)) : [];
}

/** Finish and a change of note need the whole walk. A check needs only that unit's earlier checks. */
async function loadEvents(batch: Batch, rows: WalkRow[]) {
  const open = rows.filter((row) => isUnfinished(row) && row.walkerId === batch.user.id);
  const events = new Map(open.map(({ id }): [string, AuditEvent[]] => [id, []]));
  const isOpen = ({ data }: { data: { walkId: string } }) => events.has(data.walkId);
  const wholes = batch.ofType("walk.finish", "note.edit", "note.remove").filter(isOpen);
  const checks = batch.ofType("walk.checkUnit", "walk.undoCheck").filter(isOpen);
  if (wholes.length + checks.length === 0) return events;

  const { walkId, unitId, seq } = auditEvents;
  const inFull = wholes.map(({ data }) => data.walkId);
  const checking = new Set(checks.map(({ data }) => data.walkId));
  const doors = new Set(checks.map(({ data }) => data.unitId));
  const found = await batch.tx
    .select({ walkId, event: eventColumns })
    .from(auditEvents)
    .where(or(isAnyOf(walkId, inFull), and(isAnyOf(walkId, checking), isAnyOf(unitId, doors))))
    .orderBy(seq);
  for (const row of found) events.get(row.walkId!)?.push(row.event);
  return events;
}

async function loadTemplates(batch: Batch, refs: VersionRef[]) {
  const templates: Walks["templates"] = new Map();
  for (const ref of refs) {
    templates.set(versionKey(ref), await cachedVersion(batch.platform, batch.tx, ref));
  }
  return templates;
}

export const batchWalks: WorkingSet<Walks> = {
  async load(batch) {
    const rows = await loadRows(batch);
    const events = await loadEvents(batch, rows);
    const starts = batch.ofType("walk.start").map(({ data }) => data);
    const templates = await loadTemplates(batch, [...rows, ...starts]);
    const byId: Walks["byId"] = new Map();
    for (const row of rows) {
      const walk = replayWalk(row, templates.get(versionKey(row))!, events.get(row.id) ?? []);
      byId.set(row.id, { row, walk });
    }
    return { byId, templates, changed: new Set(), milestones: [] };
  },
  writes: ({ changed }) => bulkInsert(walks, [...changed], "id"),
};

/** Passes the batch's milestones on, ahead of anything that a handler leaves for afterwards. */
export const milestoneRelay = (reports: WalkReports): WorkingSet => ({
  load(batch) {
    const { milestones } = batch.get(batchWalks);
    batch.afterWrites(async () => {
      if (milestones.length > 0) await reports.onMilestones(batch.tx, milestones);
    });
  },
});

/** The walk that `command` names, if the user may send such a command at its facility. */
export function walkFor(batch: Batch, command: Command & { data: { walkId?: string | null } }) {
  const found = batch.get(batchWalks).byId.get(command.data.walkId ?? "");
  const site = batch.authorize(command, found?.row.facilityId, "walkId");
  if (!found || ("facilityId" in command.data && command.data.facilityId !== site.id)) {
    throw notFound("walkId");
  }
  return { row: found.row, walk: found.walk, site };
}

/** Only its walker changes a walk, though a manager may correct a finished one. */
export function requireWalker(user: User, row: WalkRow, site: Site, { correcting = false } = {}) {
  if (row.walkerId === user.id) return;
  if (correcting && isFinished(row) && can(user, site, "correctAnyWalk")) return;
  const message = `Only ${row.walkerName} can change this walk`;
  throw refuse("forbidden", { field: "walkId", message });
}

/** The walk, once every rule of core's has let `command` through. */
export function walkToChange(batch: Batch, command: WalkCommand) {
  const found = walkFor(batch, command);
  requireWalker(batch.user, found.row, found.site, { correcting: command.type === "note.add" });
  const errors = walkRefusal(found.walk, command);
  if (errors.length > 0) throw refuse("invalid", ...errors);
  return found;
}

export function changeRow(batch: Batch, row: WalkRow, change: Partial<WalkRow>) {
  batch.get(batchWalks).changed.add(Object.assign(row, change));
}

export function advance(
  batch: Batch,
  { row, walk }: { row: WalkRow; walk: Walk },
  by: WalkCommand,
) {
  const before = walk.state;
  applyToWalk(walk, by, batch.user);
  if (walk.state !== before) changeRow(batch, row, { state: walk.state });
}

/** A link may arrive before the walk that it names, so only one from elsewhere is refused. */
export function checkWalkLink(batch: Batch, facilityId: string, walkId: string | null | undefined) {
  const linked = batch.get(batchWalks).byId.get(walkId ?? "");
  if (linked && linked.row.facilityId !== facilityId) throw notFound("fromWalkId");
}
