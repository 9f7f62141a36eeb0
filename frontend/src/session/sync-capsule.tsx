// Live, Syncing or "Offline · 3 to send". Opens the Sync status screen.
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { StatusCapsule, Touchable } from "@/components";
import { useSyncStatus } from "@/data";
import { summarise } from "./sync-summary";

export function SyncCapsule() {
  const status = summarise(useSyncStatus());
  return (
    <Touchable
      aria-label={`Sync status: ${status.label}`}
      onPress={() => router.push("/sync")}
      style={styles.target}
      testID="sync-capsule"
    >
      <StatusCapsule {...status} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: "center" },
});
