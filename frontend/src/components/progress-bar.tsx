// How much of a walk or an upload is done.
import { View } from "react-native";
import { radius, themedStyles } from "@/theme";

export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}) {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, (done / total) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ track, tones }) => ({
  track: { height: 6, borderRadius: radius.full, backgroundColor: track },
  done: { height: 6, borderRadius: radius.full, backgroundColor: tones.accent.ink },
}));
