// What each command does to the stand-in's world. The rules are core's, as on the real server.
import * as core from "@walkthrough/core";
import type { Command, Facility, Finding, User, WalkCommand } from "@walkthrough/core";
import { ApiError } from "../api";
import { found, refuse, type World } from "./world";

export function authorize(world: World, user: User, id: string, action: core.Action): Facility {
  const facility = found(world.facilities.find((one) => one.id === id));
  const denied = core.denial(user, facility, action);
  if (denied) throw refuse(denied.code, denied.reason);
  return facility;
}

function facilityIdOf(world: World, { data }: Command): string {
  if ("facilityId" in data) return data.facilityId;
  if ("walkId" in data) return found(world.walks.get(data.walkId)).walk.facilityId;
  if ("taskId" in data) return found(world.get("task", data.taskId)).facilityId;
  return found(world.units.find(({ id }) => id === data.unitId)).facilityId;
}

function applyInWalk(world: World, command: WalkCommand, user: User, facility: Facility): void {
  const { walk } = found(world.walks.get(command.data.walkId ?? ""));
  const errors = core.walkRefusal(walk, command);
  if (errors.length > 0) throw new ApiError("refused", { code: "invalid", errors });

  const { data } = command;
  const unit = world.units.find(({ id }) => "unitId" in data && id === data.unitId);
  const before = unit && core.standingCheck(walk, unit.id);
  if (core.isNoteChange(command)) {
    world.put("note", core.changedNote(found(core.noteIn(walk, command.data.noteId)), command));
  }
  core.applyToWalk(walk, command, user);

  const at = (unitId: string | null) => world.all("finding").filter((f) => f.unitId === unitId);
  let findings: Finding[] = [];
  if (unit) {
    const after = core.standingCheck(walk, unit.id);
    findings = core.findingsAfterCheck(at(unit.id), { before, after }, unit, user);
  } else if (command.type === "walk.addDoor") {
    const same = at(null).filter(({ unitNumber }) => unitNumber === command.data.number);
    findings = core.findingsAfterExtraDoor(same, core.extraDoorFrom(command), facility.id);
  }
  for (const finding of findings) world.put("finding", finding);

  if (command.type === "note.add") world.put("note", found(walk.notes.at(-1)));
  if (command.type !== "walk.finish") return;
  const { autoEmail, reportRecipients } = core.effectiveReportSettings(facility.reportSettings);
  world.report(walk.id, autoEmail ? reportRecipients : []);
}

export function applyCommand(world: World, command: Command, user: User): void {
  const facility = authorize(world, user, facilityIdOf(world, command), core.actionFor(command));
  if (core.isWalkCommand(command)) return applyInWalk(world, command, user, facility);
  applyElsewhere(world, command, user, facility);
}

function applyElsewhere(world: World, command: Command, user: User, facility: Facility): void {
  const { id, type, at, data } = command;
  const task = () => found(world.get("task", core.orderingKey(command)));
  const fmsResult = facility.fmsType === "fmsB" ? "pending" : null;
  switch (type) {
    case "walk.start": {
      const template = found(
        world.templates.find((t) => t.id === data.templateId && t.version === data.templateVersion),
      );
      const walk = core.startWalk(command, template.items, user.id);
      return void world.walks.set(id, { walk, template, walker: user, report: null });
    }
    case "note.add":
      return world.put("note", core.noteFrom(command, user));
    case "photo.remove":
    case "photo.lose":
      return world.put("photo", {
        ...{ id: data.photoId, facilityId: facility.id, itemId: null, noteId: null },
        ...{ walkId: data.walkId ?? null, unitId: data.unitId ?? null, takenAt: at },
        state: type === "photo.lose" ? "lost" : "removed",
        remoteKey: null,
      });
    case "finding.resolve": {
      const finding = found(world.all("finding").find((one) => core.isNamed(one, data.findingId)));
      return world.put("finding", core.resolveFinding(finding, command, user));
    }
    case "task.create":
      return world.put("task", { ...core.createTask(command, user), fmsResult });
    case "task.edit":
      return world.put("task", core.editTask(task(), command));
    case "task.complete":
      return world.put("task", { ...core.completeTask(task(), command, user), fmsResult });
    case "delinquency.act":
      return world.put("action", {
        ...core.delinquencyActionFrom(command, facility.id, user),
        seq: world.commands.length + 1,
      });
    case "hold.set":
    case "hold.clear": {
      const { tenantRef } = found(world.units.find((unit) => unit.id === data.unitId));
      const set = { setAt: at, setByName: user.displayName };
      for (const unit of world.units) {
        if (unit.facilityId !== facility.id || unit.tenantRef !== tenantRef) continue;
        unit.hold = type === "hold.set" ? { reason: data.reason, ...set } : null;
      }
      return;
    }
    case "report.email": {
      const { reportRecipients } = core.effectiveReportSettings(facility.reportSettings);
      return void world.report(data.walkId, data.to ?? reportRecipients);
    }
    case "settings.reports":
      for (const each of data.scope === "facility" ? [facility] : world.facilities) {
        each.reportSettings = { ...each.reportSettings, [data.scope]: data.settings };
      }
      return;
    case "settings.facility":
      facility.vacantLock = data.vacantLock;
      facility.overlockAfterDays = data.overlockAfterDays;
  }
}
