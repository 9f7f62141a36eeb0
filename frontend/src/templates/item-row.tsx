// An item in the editor, under its section's heading if it is the section's first.
import { plural, type TemplateItem } from "@walkthrough/core";
import { memo } from "react";
import { Column, IconButton, ListRow, Row, SectionTitle, type Status } from "@/components";
import { sectionOf } from "./item-order";

export interface ItemRowProps {
  item: TemplateItem;
  index: number;
  opensSection: boolean;
  isLast: boolean;
  error?: string;
  /** A section's id is its name. */
  onOpen: (kind: "item" | "section", id: string) => void;
  /** Given while reordering, when the row shows arrows in place of opening. */
  onStep?: (index: number, by: -1 | 1) => void;
}

function marksOf({ requiresPhotoOnFail, followUps = [] }: TemplateItem): Status[] {
  const marks: Status[] = [];
  if (requiresPhotoOnFail) marks.push({ label: "Photo on Fail", tone: "info" });
  if (followUps.length)
    marks.push({ label: plural(followUps.length, "follow-up"), tone: "violet" });
  return marks;
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { item, index, opensSection, isLast, error, onOpen, onStep } = props;
  const section = sectionOf(item);
  const row = { testID: "template-item", title: `${index + 1}. ${item.text}`, error };

  const rename = section && (
    <IconButton
      icon="create-outline"
      label={`Rename section ${section}`}
      onPress={() => onOpen("section", section)}
    />
  );
  const arrows = onStep && (
    <Row gap="xs">
      <IconButton
        icon="arrow-up"
        label={`Move up: ${item.text}`}
        disabled={index === 0}
        onPress={() => onStep(index, -1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move down: ${item.text}`}
        disabled={isLast}
        onPress={() => onStep(index, 1)}
      />
    </Row>
  );
  return (
    <Column>
      {opensSection && <SectionTitle action={rename}>{section ?? "No section"}</SectionTitle>}
      {arrows ? (
        <ListRow {...row} trailing={arrows} />
      ) : (
        <ListRow
          {...row}
          subtitle={item.hint ?? undefined}
          status={marksOf(item)}
          onPress={() => onOpen("item", item.id)}
        />
      )}
    </Column>
  );
});
