// Why the units may be out of date or missing: the FMS, our server, or the phone's own signal.
import type { ReactNode } from "react";
import { Banner, EmptyState, ErrorState, LoadingState } from "@/components";
import { useIsDownloaded, useRefresh, useUnitsStatus } from "@/data";
import { useDataAge } from "./use-data-age";

const TROUBLES = {
  fms_down: { title: "FMS is down", icon: "warning" },
  server_down: { title: "Our server is down", icon: "server-outline" },
  offline: { title: "No connection", icon: "cloud-offline-outline" },
} as const;

function useTrouble() {
  const { source } = useUnitsStatus();
  return source === "ok" || source === "waiting" ? null : TROUBLES[source];
}

/** Shown over units that the phone already has. */
export function SourceBanner() {
  const trouble = useTrouble();
  const age = useDataAge();
  if (!trouble || !age) return null;
  return <Banner tone="warning" icon={trouble.icon} title={`${trouble.title}, data from ${age}`} />;
}

/** Shown in place of units when the phone has none. */
export function NoUnits() {
  const { loaded, source, reason } = useUnitsStatus();
  const { refresh } = useRefresh();
  const trouble = useTrouble();
  if (trouble) {
    const help = reason ?? "This facility's units haven't been downloaded yet.";
    return <ErrorState title={trouble.title} help={help} onRetry={refresh} />;
  }
  if (!loaded) return <LoadingState title="Downloading units…" />;
  return (
    <EmptyState
      icon="cube-outline"
      title={source === "waiting" ? "Waiting for the FMS" : "The FMS lists no units here"}
      help="Units appear once they have been read from the FMS."
      action={{ label: "Check again", onPress: refresh }}
    />
  );
}

/** Holds back another list's empty state until the phone knows that the list is empty. */
export function OnceDownloaded({ things, children }: { things: string; children: ReactNode }) {
  const downloaded = useIsDownloaded();
  const { refresh } = useRefresh();
  const trouble = useTrouble();
  if (downloaded) return children;
  if (!trouble) return <LoadingState title={`Downloading ${things}…`} />;
  const help = `This facility's ${things} haven't been downloaded yet.`;
  return <ErrorState title={trouble.title} help={help} onRetry={refresh} />;
}
