// How each severity of finding looks.
import type { Severity } from "@walkthrough/core";
import type { Status } from "@/components";

export const SEVERITY_LOOKS = {
  urgent: { label: "Urgent", tone: "danger" },
  high: { label: "High", tone: "warning" },
  normal: { label: "Normal", tone: "info" },
} satisfies Record<Severity, Status>;
