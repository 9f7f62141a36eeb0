// The commands that make up a walk, from its start to its finish.
import {
  standingCheck,
  startWalk,
  tallyOf,
  type CommandOf,
  type CommandType,
} from "@walkthrough/core";
import type { Subject } from "../audit/events";
import { completedChecks } from "../findings/complete-checks";
import { recordCheckChange, recordExtraDoor } from "../findings/working-set";
import { listPhotos } from "../photos/working-set";
import { notFound } from "../sync/access";
import type { Batch } from "../sync/batch";
import type { Handlers } from "../sync/handler";
import { versionKey } from "../templates/versions";
import { requireUnit } from "../units/homes";
import { refreshAtWalkStart } from "../units/jobs";
import { milestone } from "./milestones";
import type { WalkRow } from "./tables";
import { advance, batchWalks, changeRow, walkToChange } from "./working-set";

const about = ({ id, facilityId }: WalkRow, unitId?: string, detail?: Subject["detail"]) =>
  ({
    facilityId,
    entityType: "walk",
    entityId: id,
    walkId: id,
    unitId,
    detail,
  }) satisfies Subject;

function start(command: CommandOf<"walk.start">, batch: Batch) {
  const { id, at, data } = command;
  const { user } = batch;
  const site = batch.authorize(command, data.facilityId);
  const { byId, templates, changed } = batch.get(batchWalks);
  const template = templates.get(versionKey(data));
  if (!template) throw notFound("templateId");
  for (const unitId of data.unitIds ?? []) requireUnit(batch, site.id, unitId, "unitIds");

  const row: WalkRow = {
    id,
    facilityId: site.id,
    templateId: template.id,
    templateVersion: template.version,
    templateName: template.name,
    walkerId: user.id,
    walkerName: user.displayName,
    state: "draft",
    startedAt: at,
    finishedAt: null,
    deviceTz: data.deviceTz,
    tally: null,
  };
  byId.set(id, { row, walk: startWalk(command, template.items, user.id) });
  changed.add(row);
  batch.enqueue(...refreshAtWalkStart(site, batch.now));
  return about(row);
}

function step(command: CommandOf<"walk.answer" | "walk.addDoor" | "walk.discard">, batch: Batch) {
  const found = walkToChange(batch, command);
  advance(batch, found, command);
  if (command.type === "walk.addDoor") recordExtraDoor(batch, found.site.id, command);
  return about(found.row);
}

function checkDoor(sent: CommandOf<"walk.checkUnit" | "walk.undoCheck">, batch: Batch) {
  const { unitId } = sent.data;
  const found = walkToChange(batch, sent);
  requireUnit(batch, found.site.id, unitId);

  const command = batch.get(completedChecks).get(sent) ?? sent;
  const before = standingCheck(found.walk, unitId);
  advance(batch, found, command);
  recordCheckChange(batch, unitId, { before, after: standingCheck(found.walk, unitId) });
  return about(found.row, unitId, command.data);
}

function finish(command: CommandOf<"walk.finish">, batch: Batch) {
  const found = walkToChange(batch, command);
  const { row, walk, site } = found;
  for (const { unitId } of command.data.photos) requireUnit(batch, site.id, unitId, "photos");
  const state = listPhotos(batch, row, command);
  advance(batch, found, command);
  changeRow(batch, row, { state, finishedAt: command.at, tally: tallyOf(walk) });
  batch.get(batchWalks).milestones.push(milestone("finished", row, site));
  return about(row);
}

const observed = <Apply>(path: string, summary: string, apply: Apply) =>
  ({ path, summary, apply, observation: true }) as const;

export const walkHandlers: Handlers<Extract<CommandType, `walk.${string}`>> = {
  "walk.start": observed("/walks", "Start a walk", start),
  "walk.answer": observed("/answers", "Answer a checklist item", step),
  "walk.checkUnit": observed("/unit-checks", "Check a unit's door", checkDoor),
  "walk.undoCheck": observed("/unit-check-undos", "Undo a unit check", checkDoor),
  "walk.addDoor": observed("/extra-doors", "Record a door that is not on the list", step),
  "walk.finish": observed("/walk-finishes", "Finish a walk", finish),
  "walk.discard": observed("/walk-discards", "Discard an unfinished walk", step),
};
