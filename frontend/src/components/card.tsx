// The card that holds nearly all content, the title over a group of them, and the figure card.
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { radius, space, themedStyles, usePalette, type Tone } from "@/theme";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface CardProps extends ViewProps {
  /** Colours the border, and with `tinted` the fill. */
  tone?: Tone;
  tinted?: boolean;
  onPress?: () => void;
}

export function Card({ tone, tinted, onPress, style, ...rest }: CardProps) {
  const styles = useStyles();
  const { tones } = usePalette();
  const colors = tone && tones[tone];
  const look = [
    styles.card,
    colors && { borderColor: tinted ? colors.border : colors.ink },
    colors && tinted && { backgroundColor: colors.fill },
    style,
  ];
  if (onPress) return <Touchable {...rest} onPress={onPress} style={look} />;
  return <View {...rest} style={look} />;
}

export function SectionTitle({ children, action }: { children: string; action?: ReactNode }) {
  const styles = useStyles();
  return (
    <Row style={styles.section}>
      <Text variant="label" role="heading" aria-level={2}>
        {children}
      </Text>
      {action}
    </Row>
  );
}

interface FigureProps {
  label: string;
  figure: string | number;
  caption?: string;
  tone: Tone;
  onPress?: () => void;
  testID?: string;
}

export function FigureCard({ label, figure, caption, ...card }: FigureProps) {
  const styles = useStyles();
  return (
    <Card {...card} tinted style={[styles.figure, useLargeText() && styles.fromTop]}>
      <Text variant="label" tone={card.tone}>
        {label}
      </Text>
      <Column gap="xs">
        <Text variant="figure">{figure}</Text>
        {caption ? (
          <Text variant="caption" maxFontSizeMultiplier={1.5}>
            {caption}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles(({ card, border }) => ({
  card: {
    gap: space.sm,
    padding: 14,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: card,
  },
  section: { justifyContent: "space-between", marginTop: space.md },
  fromTop: { justifyContent: "flex-start" },
  figure: {
    flex: 1,
    alignSelf: "stretch",
    justifyContent: "space-between",
    gap: space.xs,
    paddingHorizontal: space.md,
  },
}));
