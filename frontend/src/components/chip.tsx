// Chips for filters and choices, and the row that scrolls them sideways.
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { radius, space, themedStyles, usePalette } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface Props extends Omit<TouchableProps, "children"> {
  label: string;
  /** Given, the chip is a checkbox (or the `role` passed); left out, a button. */
  selected?: boolean;
  icon?: IconName;
  /** Marks a chip that opens a list of options. */
  menu?: boolean;
}

export function Chip({ label, selected, icon, menu, style, ...rest }: Props) {
  const styles = useStyles();
  const { text, tones } = usePalette();
  const tone = selected ? "accent" : undefined;
  const color = tone ? tones[tone].ink : text;
  const checkable = selected !== undefined && !menu;
  return (
    <Touchable
      role={checkable ? "checkbox" : "button"}
      aria-checked={checkable ? selected : undefined}
      aria-label={label}
      {...rest}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="control" tone={tone} centered>
        {label}
      </Text>
      {menu && <Icon name="caret-down" size={12} color={color} />}
    </Touchable>
  );
}

export function ChipRow({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ card, border, tones }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: card,
  },
  selected: { borderColor: tones.accent.ink, backgroundColor: tones.accent.fill },
  // Runs to the screen's edges, so that a cut-off chip shows that there are more.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
}));
