// The switch between the parts of one screen: tabs in a capsule, all of them always in view.
import { memo } from "react";
import { useSteadyCallback } from "@/hooks/use-steady-callback";
import { radius, space, themedStyles } from "@/theme";
import { Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Part {
  name: string;
  /** A second line, such as "12/40". */
  count?: string;
  testID?: string;
}

interface Props<Value> {
  parts: readonly (Part & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ parts, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const choose = useSteadyCallback((chosen: string) => onChange(chosen as Value));
  return (
    <Row role="tablist" style={styles.tabs}>
      {parts.map((part) => (
        <Tab key={part.value} {...part} selected={part.value === value} onPress={choose} />
      ))}
    </Row>
  );
}

const Tab = memo(function Tab(
  props: Part & { value: string; selected: boolean; onPress: (value: string) => void },
) {
  const { value, name, count, testID, selected, onPress } = props;
  const styles = useStyles();
  const words = { tone: selected ? "accent" : undefined, maxFontSizeMultiplier: 1.2 } as const;
  return (
    <Touchable
      role="tab"
      testID={testID}
      aria-selected={selected}
      aria-label={count ? `${name} ${count}` : name}
      onPress={() => onPress(value)}
      style={[styles.tab, selected && styles.selected]}
    >
      <Text variant="control" centered {...words}>
        {name}
      </Text>
      {count ? (
        <Text variant="small" muted {...words}>
          {count}
        </Text>
      ) : null}
    </Touchable>
  );
});

const useStyles = themedStyles(({ card, border, tones }) => ({
  tabs: {
    gap: 0,
    borderRadius: radius.full,
    backgroundColor: card,
    boxShadow: `inset 0 0 0 1px ${border}`,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: "transparent",
  },
  selected: { borderColor: tones.accent.ink, backgroundColor: tones.accent.fill },
}));
