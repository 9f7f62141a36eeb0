// One item of the checklist: a line to tap, or, while it is the current one, an open card.
import { ITEM_NEEDS, type ChecklistRow, type ItemNeed } from "@walkthrough/core";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { WalkEvidence } from "@/capture/walk-evidence";
import { Card, Icon, Row, SectionTitle, StatusCapsule, Text } from "@/components";
import { useWalk } from "@/data";
import { MakeTaskButton } from "@/findings/make-task-button";
import { space } from "@/theme";
import { RESULT_LOOKS } from "./result-looks";

interface Props extends ChecklistRow {
  walkId: string;
  /** The section's name, on its first item. */
  heading: string | null;
  need: ItemNeed | undefined;
  /** Finish was pressed, and this item stands in its way. */
  highlighted: boolean;
  current: boolean;
  next: boolean;
  onPress: (itemId: string) => void;
}

export const ChecklistItem = memo(function ChecklistItem(props: Props) {
  const { walkId, id, text, hint, result, followUpOf, heading, need, highlighted, current } = props;
  const { tone, label } = result ? RESULT_LOOKS[result] : { tone: undefined, label: undefined };
  const shownNeed = need !== "answer" || highlighted ? need : undefined;
  const outline = current ? (tone ?? "accent") : undefined;
  return (
    <View style={styles.item}>
      {heading ? <SectionTitle>{heading}</SectionTitle> : null}
      <Card
        testID={highlighted ? "checklist-highlighted" : "checklist-item"}
        aria-current={current}
        tone={highlighted || shownNeed ? "danger" : outline}
        tinted={highlighted && current}
        onPress={current ? undefined : () => props.onPress(id)}
        style={followUpOf !== null && styles.followUp}
      >
        <Row>
          {followUpOf !== null && <Icon name="return-down-forward" />}
          <Text
            variant={current ? "heading" : "strong"}
            muted={!current && result !== null}
            style={styles.words}
          >
            {text}
          </Text>
          {tone && <StatusCapsule tone={tone} label={label} />}
          {props.next && <Text variant="caption">Next</Text>}
        </Row>
        {current && hint ? <Text variant="caption">{hint}</Text> : null}
        {shownNeed && (
          <Row>
            <Icon name="alert-circle" tone="danger" />
            <Text variant="strong" tone="danger">
              {ITEM_NEEDS[shownNeed]}
            </Text>
          </Row>
        )}
        {current && <WalkEvidence subject={{ walkId, itemId: id }} about={text} />}
        {current && result === "fail" && <ItemTask walkId={walkId} id={id} text={text} />}
      </Card>
    </View>
  );
});

function ItemTask({ walkId, ...item }: Pick<Props, "walkId" | "id" | "text">) {
  const notes = useWalk(walkId)?.walk.notes.filter(({ itemId }) => itemId === item.id);
  return <MakeTaskButton source={{ walkId, item, notes }} />;
}

const styles = StyleSheet.create({
  item: { gap: space.sm, paddingBottom: space.sm },
  words: { flex: 1 },
  followUp: { marginLeft: space.lg },
});
