// The end of the route: either every door is checked, or the way back to those that aren't.
import { isChecked, plural, type Walk } from "@walkthrough/core";
import { StyleSheet } from "react-native";
import { Button, Card, RoundIcon, Text } from "@/components";

interface Props {
  walk: Walk;
  reversed: boolean;
  onGoTo: (unitId: string) => void;
}

export function RouteEnd({ walk, reversed, onGoTo }: Props) {
  const unchecked = walk.unitIds.filter((unitId) => !isChecked(walk, unitId));
  if (reversed) unchecked.reverse();
  const first = unchecked.find((unitId) => !walk.checks.has(unitId)) ?? unchecked[0];
  const tone = first ? "warning" : "accent";
  return (
    <Card tone={tone} style={styles.card}>
      {!first && <RoundIcon name="checkmark-done" size={48} />}
      <Text variant="heading" centered aria-live="polite">
        {first ? "End of the route" : "Every door is checked"}
      </Text>
      {first && (
        <Button
          kind="secondary"
          icon="return-up-back"
          label={`Go back to ${plural(unchecked.length, "unchecked door")}`}
          onPress={() => onGoTo(first)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
});
