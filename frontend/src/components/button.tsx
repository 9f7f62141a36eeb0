// Buttons: the capsule, the tall tinted action of a walk, and the round icon.
import { ActivityIndicator } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { radius, size, space, themedStyles, usePalette, type Tone } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface Labelled extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
}

interface ButtonProps extends Labelled {
  kind?: "primary" | "secondary" | "danger";
  size?: "compact" | "regular" | "large";
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

const LABEL_VARIANTS = { compact: "control", regular: "strong", large: "heading" } as const;

export function Button(props: ButtonProps) {
  const { label, icon, kind = "primary", size = "regular", busy, disabled, style, ...rest } = props;
  const styles = useStyles();
  const { onInk, text, tones } = usePalette();
  const color = { primary: onInk, secondary: text, danger: tones.danger.ink }[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[styles.content, styles.capsule, styles[kind], styles[size], style]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} size={size === "large" ? 26 : 20} />
      )}
      <Text variant={LABEL_VARIANTS[size]} centered style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ActionProps extends Labelled {
  tone?: Tone;
  /** Makes the button one of a set of answers, filled when it is the chosen one. */
  selected?: boolean;
  compact?: boolean;
}

export function ActionButton(props: ActionProps) {
  const { label, icon, tone = "neutral", selected, compact, style, ...rest } = props;
  const styles = useStyles();
  const palette = usePalette();
  const { ink, fill, border } = palette.tones[tone];
  const color = selected ? palette.onInk : ink;
  return (
    <Touchable
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      {...rest}
      style={[
        styles.content,
        styles.action,
        useLargeText() && styles.stacked,
        compact ? styles.regular : styles.large,
        { backgroundColor: selected ? ink : fill, borderColor: border },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={color} size={compact ? 20 : 22} />}
      <Text
        variant={compact ? "strong" : "large"}
        maxFontSizeMultiplier={1.3}
        centered
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton(props: Labelled & { icon: IconName; tone?: Tone }) {
  const { label, icon, tone, style, ...rest } = props;
  const styles = useStyles();
  const { text, tones } = usePalette();
  return (
    <Touchable aria-label={label} {...rest} style={[styles.content, styles.round, style]}>
      <Icon name={icon} size={22} color={tone ? tones[tone].ink : text} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ card, border, fieldBorder, tones }) => ({
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.sm,
    borderWidth: 1,
  },
  capsule: { borderRadius: radius.full, paddingHorizontal: space.lg, paddingVertical: space.sm },
  primary: { backgroundColor: tones.accent.ink, borderColor: tones.accent.ink },
  secondary: { backgroundColor: card, borderColor: fieldBorder },
  danger: { backgroundColor: tones.danger.fill, borderColor: tones.danger.border },
  compact: { minHeight: size.target },
  regular: { minHeight: 52 },
  large: { minHeight: size.thumb },
  action: {
    flex: 1,
    alignSelf: "stretch",
    flexWrap: "wrap",
    alignContent: "center",
    columnGap: 6,
    borderRadius: radius.lg,
    padding: space.xs,
  },
  stacked: { flexDirection: "column", flexWrap: "nowrap" },
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.full,
    backgroundColor: card,
    borderColor: border,
  },
}));
