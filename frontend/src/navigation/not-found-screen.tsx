// For an address that leads nowhere.
import { router } from "expo-router";
import { EmptyState, Screen } from "@/components";

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="There's nothing at this address"
        help="The link may be mistyped or out of date."
        action={{ label: "Go to Home", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
