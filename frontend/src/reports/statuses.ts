// A finished walk's state, its email's, and what it found, each as a word and a colour.
import {
  findingCount,
  formatCount,
  plural,
  type Report,
  type Tally,
  type WalkSummary,
} from "@walkthrough/core";
import type { Status } from "@/components";

interface Progress {
  unsentRecords: number;
  pendingUploads: number;
}

export function syncStatuses(state: WalkSummary["state"], progress: Progress): Status[] {
  const { pendingUploads, unsentRecords } = progress;
  const statuses: Status[] = [
    state === "synced"
      ? { label: "Synced", tone: "accent", icon: "cloud-done" }
      : { label: "Completed", tone: "info", icon: "checkmark" },
  ];
  if (pendingUploads) {
    statuses.push({ label: plural(pendingUploads, "pending upload"), tone: "warning" });
  }
  if (unsentRecords) {
    statuses.push({ label: `${plural(unsentRecords, "record")} to send`, tone: "warning" });
  }
  return statuses;
}

export const EMAIL_STATUSES: Record<Report["emailState"], Status> = {
  none: { label: "Not emailed", tone: "neutral" },
  queued: { label: "Email queued", tone: "warning" },
  sent: { label: "Email sent", tone: "accent" },
  failed: { label: "Email failed", tone: "danger" },
};

export const hasTrouble = (tally: Tally) => tally.fail + findingCount(tally) > 0;

export const coverageOf = ({ doorsChecked, doors }: Tally) =>
  `${formatCount(doorsChecked)} of ${formatCount(doors)}`;

/** "2 findings · 3 failed · 640 of 1,200 doors". */
export function outcomeOf(tally: Tally): string {
  const findings = findingCount(tally);
  return [
    findings > 0 && plural(findings, "finding"),
    tally.fail > 0 && `${formatCount(tally.fail)} failed`,
    !hasTrouble(tally) && "Nothing wrong",
    tally.doors > 0 && `${coverageOf(tally)} doors`,
  ]
    .filter(Boolean)
    .join(" · ");
}
