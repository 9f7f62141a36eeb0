// The spinner that pulling a list or a screen down brings.
import { RefreshControl, type ViewProps } from "react-native";
import { usePalette } from "@/theme";

export interface Refresher {
  refreshing: boolean;
  refresh: () => unknown;
}

/** Android wraps it round the scroll view, which arrives with its style in `view`. */
export function PullToRefresh({ refreshing, refresh, ...view }: Refresher & ViewProps) {
  const { tones, raised } = usePalette();
  return (
    <RefreshControl
      {...view}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={tones.accent.ink}
      colors={[tones.accent.ink]}
      progressBackgroundColor={raised}
    />
  );
}
