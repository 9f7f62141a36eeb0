// What the stand-in holds, and how it answers reads. It has a server's data and none of its I/O.
import {
  standingAnswers,
  standingChecks,
  tallyOf,
  type AuditEvent,
  type Change,
  type Command,
  type Report,
  type Template,
  type User,
  type Walk,
  type WalkDetail,
  type WalkSummary,
} from "@walkthrough/core";
import { ApiError } from "../api";
import { someFacilities, someUsers, templatesAt, unitsAt } from "./fixtures";

type Kind = Change["kind"];
type RecordOf<Which extends Kind> = Extract<Change, { kind: Which }>["record"];

export const refuse = (code: string, message: string, field = "") =>
  new ApiError("refused", { code, errors: [{ field, message }] });

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw refuse("not_found", "That could not be found.");
  return value;
}

export interface HeldWalk {
  walk: Walk;
  template: Template;
  walker: User;
  report: Report | null;
}

export class World {
  readonly users = someUsers();
  readonly facilities = someFacilities();
  readonly units = this.facilities.flatMap(({ id }) => unitsAt(id));
  /** Every version. */
  readonly templates = this.facilities.flatMap(({ id }) => templatesAt(id));
  /** Those applied, in order. */
  readonly commands: Command[] = [];
  readonly audit: AuditEvent[] = [];
  readonly walks = new Map<string, HeldWalk>();
  /** A cursor is a position in this. */
  readonly feed: Change[] = [];

  put<Which extends Kind>(kind: Which, record: RecordOf<Which>): void {
    this.feed.push({ kind, record } as Change);
  }

  all<Which extends Kind>(kind: Which): RecordOf<Which>[] {
    const records = this.feed.filter((change) => change.kind === kind).map(({ record }) => record);
    return [...new Map(records.map((record) => [record.id, record])).values()] as RecordOf<Which>[];
  }

  get<Which extends Kind>(kind: Which, id: string): RecordOf<Which> | undefined {
    return this.all(kind).find((record) => record.id === id);
  }

  unit(number: string, facilityId = "north") {
    return found(this.units.find((one) => one.number === number && one.facilityId === facilityId));
  }

  /** The FMS's verdict on an action or a task. */
  settle(id: string, fmsResult: "accepted" | "rejected", fmsReason: string | null = null): void {
    const task = this.get("task", id);
    if (task) return this.put("task", { ...task, fmsResult, fmsReason });
    const action = found(this.get("action", id));
    this.put("action", { ...action, fmsResult, fmsReason });
    if (fmsResult === "rejected" || action.type === "contact") return;
    const unit = found(this.units.find(({ id: unitId }) => unitId === action.unitId));
    const unlocked = unit.daysPastDue > 0 ? "delinquent" : "occupied";
    unit.status = action.type === "overlock" ? "overlocked" : unlocked;
  }

  /** Makes the report if there is none, and has it sent to `addresses` at once. */
  report(walkId: string, addresses: readonly string[] = []): Report {
    const held = found(this.walks.get(walkId));
    const emailedTo = [...new Set([...(held.report?.emailedTo ?? []), ...addresses])];
    held.report = {
      id: `report-${walkId}`,
      walkId,
      revision: 1,
      pdfKey: `reports/${walkId}.pdf`,
      emailedTo,
      emailState: emailedTo.length > 0 ? "sent" : "none",
      sentAt: emailedTo.length > 0 ? (held.walk.finish?.at ?? null) : null,
      deliveries: emailedTo.map((address) => ({ address, state: "sent", reason: null })),
      notice: null,
    };
    this.put("walk", this.summary(walkId));
    return held.report;
  }

  summary(id: string): WalkSummary {
    const { walk, template, walker, report } = found(this.walks.get(id));
    const { facilityId, templateId, templateVersion, walkerId, startedAt, deviceTz, finish } = walk;
    const isSynced = finish?.photos.every((photo) => this.get("photo", photo.id));
    return {
      ...{ id, facilityId, templateId, templateVersion, walkerId, startedAt, deviceTz, report },
      templateName: template.name,
      walkerName: walker.displayName,
      state: isSynced ? "synced" : walk.state,
      finishedAt: finish?.at ?? null,
      tally: finish && tallyOf(walk),
    };
  }

  detail(id: string): WalkDetail {
    const { walk } = found(this.walks.get(id));
    const own = <Which extends Exclude<Kind, "walk">>(kind: Which) =>
      this.all(kind).filter(({ walkId }) => walkId === id);
    const doors = this.units.filter(({ facilityId }) => facilityId === walk.facilityId);
    return {
      ...this.summary(id),
      items: [...walk.items],
      answers: standingAnswers(walk),
      doors: doors.map((unit) => ({ ...unit, inWalk: walk.unitIds.includes(unit.id) })),
      unitChecks: standingChecks(walk),
      extraDoors: [...walk.extraDoors],
      findings: own("finding").filter(({ state }) => state !== "withdrawn"),
      uncheckedReason: walk.finish?.uncheckedReason ?? null,
      cameraDenied: walk.finish?.cameraDenied ?? false,
      notes: [...walk.notes],
      photos: own("photo").filter(({ state }) => state !== "removed"),
      tasks: own("task"),
      actions: own("action").filter(({ type }) => type !== "contact"),
      audit: this.audit.filter(({ entityId }) => entityId === id),
    };
  }
}
