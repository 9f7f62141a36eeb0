// Icons, bare or in a tinted circle. They decorate a word, so screen readers skip them.
import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { radius, useInks, useTints, type Tone } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** The library's own component asks at every mount whether its font has loaded. Ours has. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone,
  color,
}: Props & { color?: string }) {
  const ink = useInks()[tone ?? "muted"];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, color ? { color } : ink, { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

export const RoundIcon = memo(function RoundIcon({ name, size = 40, tone = "accent" }: Props) {
  return (
    <View style={[styles.circle, useTints()[tone], { width: size, height: size }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
