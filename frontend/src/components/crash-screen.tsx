// Shown by the router's error boundary when a screen throws while drawing.
import type { ErrorBoundaryProps } from "expo-router";
import { Screen } from "./screen";
import { ErrorState } from "./states";
import { Text } from "./text";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        help="Everything you saved is still on this device."
        onRetry={retry}
      />
      <Text variant="caption" centered selectable>
        {error.message}
      </Text>
    </Screen>
  );
}
