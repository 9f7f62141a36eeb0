// The state of sending, as the capsule and the Sync status screen put it.
import { formatCount } from "@walkthrough/core";
import type { IconName, Status } from "@/components";
import type { useSyncStatus } from "@/data";

type SyncStatus = ReturnType<typeof useSyncStatus>;

export const CONNECTIONS: Record<
  SyncStatus["connection"],
  Status & { icon: IconName; help: string }
> = {
  live: {
    label: "Live",
    tone: "accent",
    icon: "cloud-done-outline",
    help: "Connected. Your work is sent as you go.",
  },
  syncing: {
    label: "Syncing",
    tone: "info",
    icon: "sync-outline",
    help: "You can keep working meanwhile.",
  },
  offline: {
    label: "Offline",
    tone: "warning",
    icon: "cloud-offline-outline",
    help: "Your work is saved on this device, and is sent when there is a signal.",
  },
  unavailable: {
    label: "Waiting",
    tone: "warning",
    icon: "hourglass-outline",
    help: "The server isn't answering. Your work is saved on this device, and is sent when it does.",
  },
};

/** What needs a person comes first, then the connection and what is waiting for it. */
export function summarise(status: SyncStatus): Status {
  const { label, tone } = CONNECTIONS[status.connection];
  const stuck = status.needsAttention + status.failedPhotos;
  const waiting = status.unsentRecords + status.pendingUploads;
  if (stuck > 0) return { label: `${label} · ${formatCount(stuck)} failed`, tone: "danger" };
  if (waiting > 0) return { label: `${label} · ${formatCount(waiting)} to send`, tone };
  return { label, tone };
}
