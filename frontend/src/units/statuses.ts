// A unit's status and the FMS's verdicts, each as a word, a colour and an icon.
import { UNIT_STATUS_NAMES, type FmsResult, type UnitStatus } from "@walkthrough/core";
import type { IconName, Status } from "@/components";
import type { UnitView } from "@/data";
import type { Tone } from "@/theme";

export const UNIT_LOOKS: Record<UnitStatus, { tone: Tone; icon: IconName }> = {
  occupied: { tone: "accent", icon: "person-outline" },
  delinquent: { tone: "warning", icon: "time-outline" },
  overlocked: { tone: "danger", icon: "lock-closed-outline" },
  vacant: { tone: "info", icon: "cube-outline" },
  unrentable: { tone: "violet", icon: "construct-outline" },
};

export function fmsStatuses(record: { fmsResult: FmsResult | null } | null): Status[] {
  if (record?.fmsResult === "pending") return [{ label: "Waiting for FMS", tone: "neutral" }];
  return record?.fmsResult === "rejected" ? [{ label: "Refused", tone: "danger" }] : [];
}

export function unitStatuses({ status, hold, action }: UnitView): Status[] {
  return [
    { label: UNIT_STATUS_NAMES[status], tone: UNIT_LOOKS[status].tone },
    ...(hold ? [{ label: "On hold", tone: "violet" } as const] : []),
    ...(action?.fmsResult === "pending" ? fmsStatuses(action) : []),
  ];
}

/** What the FMS refused to do to this unit's lock, and why. */
export function refusalOf({ action }: UnitView): { title: string; reason: string } | null {
  if (action?.fmsResult !== "rejected") return null;
  return {
    title: action.type === "overlock" ? "Overlock refused" : "Removal refused",
    reason: action.fmsReason ?? "The FMS gave no reason",
  };
}
