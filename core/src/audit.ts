// The audit trail's events, and each one as a line for people to read.
import { z } from "zod";
import { isCommandType, type Command } from "./commands";
import { CONTACT_METHOD_NAMES } from "./delinquency";
import { SIGHT_NAMES } from "./lock-check/locks";
import { RESULT_NAMES } from "./walks/records";

/** Doubts that the server had about work that it accepted anyway. */
export const AUDIT_FLAGS = {
  clock_wrong: "The phone's clock was wrong",
  access_ended: "Sent after leaving this facility",
} as const;
export type AuditFlag = keyof typeof AUDIT_FLAGS;

export const auditEventSchema = z.object({
  id: z.string(),
  entityType: z.string(),
  entityId: z.string(),
  /** A command's type, with its data as `detail`, or one of `SERVER_ACTIONS`. */
  action: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  at: z.string(),
  /** The server's own time. Null on the phone for what it has yet to send. */
  receivedAt: z.string().nullable(),
  flags: z.array(z.enum(Object.keys(AUDIT_FLAGS) as [AuditFlag])),
  detail: z.record(z.string(), z.unknown()),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

/** What happens without a command. `detail.summary`, if there is one, completes the line. */
const SERVER_ACTIONS = {
  "template.save": "Saved the template",
  "photo.upload": "Uploaded a photo",
  "report.render": "Made the report",
  "report.queue": "Queued the report email",
  "report.download": "Downloaded the report",
  "report.sent": "Emailed the report",
  "report.failed": "Could not email the report",
  "task.open": "Opened a task",
  "task.import": "Brought a task from the FMS",
  "task.follow": "The FMS changed a task",
  "fms.accepted": "The FMS accepted",
  "fms.rejected": "The FMS refused",
} as const;
export type ServerAction = keyof typeof SERVER_ACTIONS;

/** Turns ids into what people call them. */
export interface AuditNames {
  item: (itemId: string) => string | undefined;
  unit: (unitId: string) => string | undefined;
}

const withDetail = (line: string, detail: unknown) => (detail ? `${line}: ${detail}` : line);

export function describeCommand({ type, data }: Command, names: AuditNames): string {
  const unit = ("unitId" in data && data.unitId && names.unit(data.unitId)) || "a unit";
  switch (type) {
    case "walk.start":
      return "Started the walk";
    case "walk.answer":
      return withDetail(`Answered ${RESULT_NAMES[data.result]}`, names.item(data.itemId));
    case "walk.checkUnit":
      return withDetail(`Checked ${unit}`, data.seen && SIGHT_NAMES[data.seen]);
    case "walk.undoCheck":
      return `Undid the check of ${unit}`;
    case "walk.addDoor":
      return `Recorded door ${data.number}, which is not on the list`;
    case "walk.finish":
      return "Finished the walk";
    case "walk.discard":
      return "Discarded the walk";
    case "note.add":
      return `${data.source === "dictated" ? "Dictated" : "Added"} a note: ${data.text}`;
    case "note.edit":
      return `Edited a note: ${data.text}`;
    case "note.remove":
      return "Removed a note";
    case "photo.remove":
      return "Removed a photo";
    case "photo.lose":
      return "Reported a photo lost";
    case "finding.resolve":
      return `Resolved a finding: ${data.note}`;
    case "task.create":
      return `Created a task: ${data.title}`;
    case "task.edit":
      return `Edited a task: ${data.title}`;
    case "task.complete":
      return withDetail("Completed a task", data.note);
    case "delinquency.act":
      if (data.type === "overlock") return `Overlocked ${unit}`;
      if (data.type === "remove_overlock") return `Removed the overlock from ${unit}`;
      return withDetail(
        `Contacted the tenant of ${unit}`,
        data.method && CONTACT_METHOD_NAMES[data.method],
      );
    case "hold.set":
      return `Put the tenant of ${unit} on hold: ${data.reason}`;
    case "hold.clear":
      return `Cleared the hold on ${unit}`;
    case "report.email":
      return withDetail("Asked to email the report", data.to?.join(", "));
    case "settings.reports":
      return `Changed the ${data.scope}'s report settings`;
    case "settings.facility":
      return "Changed the facility's settings";
  }
}

/** The command that left this event, if one did. */
export const commandOf = ({ id, action, at, detail }: AuditEvent): Command | undefined =>
  isCommandType(action) ? ({ id, type: action, at, data: detail } as Command) : undefined;

export function describeEvent(event: AuditEvent, names: AuditNames): string {
  const command = commandOf(event);
  if (command) return describeCommand(command, names);
  const { action, detail } = event;
  // An older app may meet an action that it has no words for.
  return withDetail(SERVER_ACTIONS[action as ServerAction] ?? action, detail.summary);
}
