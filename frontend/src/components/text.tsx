// All text in the app: one of the theme's styles, in the palette's colours.
import { memo, use } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { textStyles, useInks, type Tone } from "@/theme";
import { TextScaleLimit } from "./pinned";

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  /** Captions are muted unless told otherwise. */
  muted?: boolean;
  centered?: boolean;
}

/** Type that starts large, or in capitals, would split its words if it grew as far as the rest. */
const SCALE_LIMITS: Partial<Record<keyof typeof textStyles, number>> = {
  label: 1.5,
  heading: 1.7,
  title: 1.5,
  figure: 1.5,
};

export const Text = memo(function Text({
  variant = "body",
  tone,
  muted = variant === "caption",
  centered,
  style,
  ...rest
}: Props) {
  const ink = useInks()[tone ?? (muted ? "muted" : "text")];
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextScaleLimit) ?? SCALE_LIMITS[variant]}
      {...rest}
      style={[styles[variant], styles.wraps, centered && styles.centered, ink, style]}
    />
  );
});

const styles = StyleSheet.create({
  ...textStyles,
  wraps: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
