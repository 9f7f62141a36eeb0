// The time since a walk began. It ticks by itself, so that nothing else redraws each second.
import { elapsedSeconds, formatTimer } from "@walkthrough/core";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components";
import { useNow } from "@/hooks/use-now";

export const WalkTimer = memo(function WalkTimer({ startedAt }: { startedAt: string }) {
  return (
    <Text variant="caption" role="timer" style={styles.figures}>
      {formatTimer(elapsedSeconds(startedAt, useNow(1000)))}
    </Text>
  );
});

const styles = StyleSheet.create({
  figures: { fontVariant: ["tabular-nums"] },
});
