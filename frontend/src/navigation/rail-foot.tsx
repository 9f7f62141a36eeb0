// The foot of the side rail: where the user is and how syncing stands, on every screen.
import { StyleSheet } from "react-native";
import { Pinned, Text } from "@/components";
import { useFacility, useUser } from "@/data";
import { SyncCapsule } from "@/session/sync-capsule";
import { space } from "@/theme";

export function RailFoot() {
  return (
    <Pinned style={styles.foot}>
      <SyncCapsule />
      <Text variant="control">{useFacility().name}</Text>
      <Text variant="caption">{useUser().displayName}</Text>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  foot: {
    marginTop: "auto",
    paddingLeft: space.xl,
    paddingRight: space.md,
    paddingBottom: space.lg,
  },
});
