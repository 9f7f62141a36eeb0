// All text in the app: one of the theme's styles, in the palette's colours.
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { textStyles, usePalette, type Tone } from "@/theme";

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  /** Captions are muted unless told otherwise. */
  muted?: boolean;
  centered?: boolean;
}

export function Text({
  variant = "body",
  tone,
  muted = variant === "caption",
  centered,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const plain = muted ? palette.muted : palette.text;
  const color = tone ? palette.tones[tone].ink : plain;
  return (
    <NativeText
      {...rest}
      style={[styles[variant], styles.wraps, centered && styles.centered, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  wraps: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
