// A finding's life: opened by a check, once per unit and kind, and open until someone closes it.
import { z } from "zod";
import type { CommandOf } from "../commands";
import type { Actor } from "../facilities";
import type { Unit } from "../units/unit";
import type { ExtraDoor, UnitCheck } from "../walks/records";
import { FINDING_TITLES, SEVERITIES, verdictOn, type FindingKind, type Verdict } from "./locks";

export const findingSchema = z.object({
  /** The id of the check that opened it, so that a phone knows it with no signal. */
  id: z.string(),
  facilityId: z.string(),
  /** The walk that opened it. */
  walkId: z.string(),
  /** Null for a door that is not on the list. */
  unitId: z.string().nullable(),
  unitNumber: z.string(),
  kind: z.enum(Object.keys(FINDING_TITLES) as [FindingKind]),
  severity: z.enum(SEVERITIES),
  /** `withdrawn`: every check that saw it was undone or replaced. */
  state: z.enum(["open", "resolved", "withdrawn"]),
  /** The standing checks that saw it. Any of these ids names the finding. */
  checkIds: z.array(z.string()),
  /** The rental changed after the phone's download: shown as `RECHECK_LABEL`. */
  recheck: z.boolean(),
  openedAt: z.string(),
  resolution: z
    .object({
      at: z.string(),
      byName: z.string(),
      note: z.string().nullable(),
      checkId: z.string().nullable(),
    })
    .nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

export const RECHECK_LABEL = "FMS changed: recheck";

const isOpen = (finding: Finding) => finding.state === "open";

export const bySeverity = (a: Verdict, b: Verdict): number =>
  SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity);

/** A door can look fine after a break-in, so only a note closes one. */
export const closesByCheck = (finding: Finding): boolean =>
  isOpen(finding) && finding.kind !== "break_in";

type Sighting = Omit<Finding, "state" | "checkIds" | "resolution">;

function withSighting(findings: Finding[], sighting: Sighting): Finding[] {
  const { id, kind, severity, recheck } = sighting;
  const same =
    findings.find((finding) => isOpen(finding) && finding.kind === kind) ??
    findings.find((finding) => isNamed(finding, id));
  if (!same) return [...findings, { ...sighting, state: "open", checkIds: [id], resolution: null }];
  // An undo that brings an old check back does not overrule the note that has since closed it.
  if (same.state === "resolved") return findings;

  const checkIds = [...new Set([...same.checkIds, id])];
  const seenAgain: Finding = { ...same, state: "open", severity, recheck, checkIds };
  return findings.map((finding) => (finding === same ? seenAgain : finding));
}

function withoutSighting(finding: Finding, checkId: string): Finding {
  if (!isOpen(finding) || !finding.checkIds.includes(checkId)) return finding;
  const checkIds = finding.checkIds.filter((id) => id !== checkId);
  return { ...finding, checkIds, state: checkIds.length ? "open" : "withdrawn" };
}

function reopened(findings: Finding[], checkId: string): Finding[] {
  const isOpenAgain = (kind: FindingKind) => findings.some((f) => isOpen(f) && f.kind === kind);
  return findings.map((finding) =>
    finding.resolution?.checkId === checkId && !isOpenAgain(finding.kind)
      ? { ...finding, state: "open", resolution: null }
      : finding,
  );
}

function closedBy(finding: Finding, check: UnitCheck, actor: Actor): Finding {
  const named = check.closesFindingIds.some((id) => isNamed(finding, id));
  const asExpected = check.seen !== null && check.seen === check.expected && !verdictOn(check);
  if (!named || !asExpected || !closesByCheck(finding)) return finding;
  const resolution = { at: check.checkedAt, byName: actor.displayName, note: null };
  return { ...finding, state: "resolved", resolution: { ...resolution, checkId: check.id } };
}

export const isNamed = (finding: Finding, id: string): boolean =>
  finding.id === id || finding.checkIds.includes(id);

/** A walk's standing check of one unit, before and after a check or an undo. */
export interface CheckChange {
  before: UnitCheck | undefined;
  after: UnitCheck | undefined;
}

/** All of one unit's findings after `change`. Those that it leaves alone keep their identity. */
export function findingsAfterCheck(
  unitFindings: Finding[],
  { before, after }: CheckChange,
  unit: Pick<Unit, "id" | "facilityId" | "number" | "rentalRef">,
  actor: Actor,
): Finding[] {
  if (before === after) return unitFindings;
  let findings = before ? reopened(unitFindings, before.id) : unitFindings;

  // The new sighting goes in before the old comes out, so that seeing a fault twice keeps its id.
  const verdict = after && verdictOn(after);
  if (after && verdict) {
    findings = withSighting(findings, {
      ...verdict,
      id: after.id,
      facilityId: unit.facilityId,
      walkId: after.walkId,
      unitId: unit.id,
      unitNumber: unit.number,
      recheck: after.rentalRef !== unit.rentalRef,
      openedAt: after.checkedAt,
    });
  }
  if (before) findings = findings.map((finding) => withoutSighting(finding, before.id));
  return after ? findings.map((finding) => closedBy(finding, after, actor)) : findings;
}

export const verdictOnExtraDoor = ({ seen }: Pick<ExtraDoor, "seen">): Verdict =>
  seen === "tampered"
    ? { kind: "break_in", severity: "urgent" }
    : { kind: "unlisted_door", severity: "normal" };

/** `doorFindings` are those with no unit and this door's number. */
export const findingsAfterExtraDoor = (
  doorFindings: Finding[],
  door: ExtraDoor,
  facilityId: string,
): Finding[] =>
  withSighting(doorFindings, {
    ...verdictOnExtraDoor(door),
    id: door.id,
    facilityId,
    walkId: door.walkId,
    unitId: null,
    unitNumber: door.number,
    recheck: false,
    openedAt: door.checkedAt,
  });

/** The first note closes it. A later one is still kept, in the audit trail. */
export function resolveFinding(
  finding: Finding,
  { at, data }: CommandOf<"finding.resolve">,
  actor: Actor,
): Finding {
  if (finding.state === "withdrawn" || finding.resolution?.note) return finding;
  const resolution = { at, byName: actor.displayName, note: data.note, checkId: null };
  return { ...finding, state: "resolved", resolution };
}
