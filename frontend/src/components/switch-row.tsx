// An on/off setting. The whole row is the switch, so it is as easy to hit as a button.
import { View } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

export function SwitchRow({ label, hint, value, onChange, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ track, fieldBorder, muted, onInk, tones }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: fieldBorder,
    backgroundColor: track,
  },
  trackOn: { borderColor: tones.accent.ink, backgroundColor: tones.accent.ink },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: muted },
  thumbOn: { alignSelf: "flex-end", backgroundColor: onInk },
}));
