// Icons, bare or in a tinted circle. They decorate a word, so screen readers skip them.
import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { radius, usePalette, type Tone } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone, color }: Props & { color?: string }) {
  const palette = usePalette();
  const ink = color ?? (tone ? palette.tones[tone].ink : palette.muted);
  return <Ionicons name={name} size={size} color={ink} aria-hidden />;
}

export function RoundIcon({ name, size = 40, tone = "accent" }: Props) {
  const { fill, border } = usePalette().tones[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: fill, borderColor: border },
      ]}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
