// Everything about one walk, for its screen and for its report.
import {
  delinquencyActionSchema,
  isNamed,
  standingAnswers,
  standingChecks,
  taskSchema,
  verdictOn,
  type Finding,
  type Walk,
  type WalkDetail,
} from "@walkthrough/core";
import { and, eq, isNull, ne, or } from "drizzle-orm";
import { walkTrail } from "../audit/trail";
import { delinquencyActions } from "../delinquency/tables";
import { findings } from "../findings/tables";
import { findingColumns } from "../findings/working-set";
import { photoColumns } from "../photos/rows";
import { photos } from "../photos/tables";
import { isAnyOf } from "../platform/bulk";
import { columnsFor } from "../platform/columns";
import type { Db } from "../platform/database";
import { tasks } from "../tasks/tables";
import { findVersion } from "../templates/versions";
import { units } from "../units/tables";
import { replayWalk } from "./replay";
import { findWalk } from "./rows";

/** Those that the walk's standing checks saw or closed. */
async function findingsOf(db: Db, walk: Walk): Promise<Finding[]> {
  const checks = standingChecks(walk).filter((c) => verdictOn(c) || c.closesFindingIds.length > 0);
  if (checks.length + walk.extraDoors.length === 0) return [];
  const checkOf = new Map(checks.map(({ unitId, id }) => [unitId, id]));
  const unlisted = and(isNull(findings.unitId), eq(findings.facilityId, walk.facilityId));
  const rows = await db
    .select(findingColumns)
    .from(findings)
    .where(
      and(ne(findings.state, "withdrawn"), or(isAnyOf(findings.unitId, checkOf.keys()), unlisted)),
    )
    .orderBy(findings.openedAt, findings.id);
  return rows.filter((finding) => {
    if (!finding.unitId) return walk.extraDoors.some(({ id }) => isNamed(finding, id));
    const checkId = checkOf.get(finding.unitId)!;
    return isNamed(finding, checkId) || finding.resolution?.checkId === checkId;
  });
}

async function doorsOf(db: Db, walk: Walk, mentions: { unitId?: unknown }[]) {
  const own = new Set(walk.unitIds);
  const mentioned = mentions.flatMap(({ unitId }) => (typeof unitId === "string" ? unitId : []));
  const ids = new Set([...own, ...mentioned]);
  const { id, number, building } = units;
  const rows = await db.select({ id, number, building }).from(units).where(isAnyOf(id, ids));
  const byId = new Map(rows.map((unit) => [unit.id, { ...unit, inWalk: own.has(unit.id) }]));
  return [...ids].flatMap((unitId) => byId.get(unitId) ?? []);
}

const madeDuring = (table: typeof tasks | typeof delinquencyActions | typeof photos, walk: Walk) =>
  and(eq(table.walkId, walk.id), eq(table.facilityId, walk.facilityId));

/** Checks no access. */
export async function loadWalkDetail(
  db: Db,
  walkId: string,
): Promise<Omit<WalkDetail, "report"> | null> {
  const row = await findWalk(db, walkId);
  if (!row) return null;
  const audit = await walkTrail(db, row);
  const template = (await findVersion(db, row))!;
  const walk = replayWalk(row, template, audit);

  const held = await db
    .select(photoColumns)
    .from(photos)
    .where(and(madeDuring(photos, walk), photos.held, ne(photos.state, "removed")))
    .orderBy(photos.takenAt, photos.id);
  const madeTasks = await db
    .select(columnsFor(tasks, taskSchema))
    .from(tasks)
    .where(madeDuring(tasks, walk))
    .orderBy(tasks.createdAt, tasks.id);
  const actions = await db
    .select(columnsFor(delinquencyActions, delinquencyActionSchema))
    .from(delinquencyActions)
    .where(and(madeDuring(delinquencyActions, walk), ne(delinquencyActions.type, "contact")))
    .orderBy(delinquencyActions.seq);

  return {
    ...row,
    items: template.items,
    answers: standingAnswers(walk),
    doors: await doorsOf(db, walk, [...audit.map(({ detail }) => detail), ...held, ...madeTasks]),
    unitChecks: standingChecks(walk),
    extraDoors: [...walk.extraDoors],
    findings: await findingsOf(db, walk),
    uncheckedReason: walk.finish?.uncheckedReason || null,
    cameraDenied: walk.finish?.cameraDenied ?? false,
    notes: [...walk.notes],
    photos: held,
    tasks: madeTasks,
    actions,
    audit,
  };
}
