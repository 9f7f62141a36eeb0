// What the last tap recorded, with Undo. A finding also offers its photo, note and task here.
import { isNamed, verdictOn, type UnitCheck } from "@walkthrough/core";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { WalkEvidence } from "@/capture/walk-evidence";
import { Button, Card, Icon, IconButton, Row, Text } from "@/components";
import { useFindings, useUnit } from "@/data";
import { haptics } from "@/device/haptics";
import { MakeTaskButton } from "@/findings/make-task-button";
import { useSingleTap } from "@/hooks/use-single-tap";
import { space } from "@/theme";
import { useOpenWalk } from "@/walks/open-walk";
import { checkStatus, doorName } from "./door-words";
import { useShortWindow } from "./use-short-window";

interface Props {
  check: UnitCheck;
  onDetails: (unitId: string) => void;
}

export function LastDoor({ check, onDetails }: Props) {
  const { walkId, unitId } = check;
  const { walk, place, moveTo, save } = useOpenWalk();
  const unit = useUnit(unitId);
  const short = useShortWindow();
  const { tap, settling } = useSingleTap(async () => {
    const uncovered = walk.checks.get(unitId)?.at(-2);
    const saved = await save("walk.undoCheck", { walkId, unitId, checkId: check.id });
    if (!saved.ok) return;
    haptics.tap();
    moveTo({ heading: { ...place.heading, unitId, checkId: uncovered?.id ?? null } });
  });
  const finding = useFindings().find((open) => isNamed(open, check.id));
  const { label, tone, icon } = checkStatus(check);
  const found = verdictOn(check) !== null;
  return (
    <Card testID="door-last" tone={found ? tone : undefined} style={styles.card}>
      <Row role="group" aria-label="Last door" aria-disabled={settling}>
        <Icon name={icon} size={22} tone={tone} />
        <Text variant="strong" style={styles.words}>{`${doorName(unit)} · ${label}`}</Text>
        {found && short && (
          <IconButton
            icon="camera-outline"
            tone={tone}
            label="Photo, note or task for this finding"
            onPress={() => onDetails(unitId)}
          />
        )}
        <Undo onPress={tap} />
      </Row>
      {found && !short && <WalkEvidence subject={{ walkId, unitId }} about={doorName(unit)} />}
      {finding && !short && <MakeTaskButton source={{ finding }} />}
    </Card>
  );
}

const Undo = memo(function Undo({ onPress }: { onPress: () => void }) {
  return <Button kind="secondary" size="compact" label="Undo" onPress={() => onPress()} />;
});

const styles = StyleSheet.create({
  card: { padding: space.sm },
  words: { flex: 1 },
});
