// An item in the editor, under its section's heading if it is the section's first.
import { plural, type TemplateItem } from "@walkthrough/core";
import { Column, IconButton, ListRow, Row, SectionTitle, type Status } from "@/components";
import { sectionOf } from "./item-order";

interface Props {
  items: readonly TemplateItem[];
  index: number;
  error?: string;
  /** A section's id is its name. */
  onOpen: (kind: "item" | "section", id: string) => void;
  /** Given while reordering, when the row shows arrows in place of opening. */
  onStep?: (step: -1 | 1) => void;
}

function marksOf({ requiresPhotoOnFail, followUps = [] }: TemplateItem): Status[] {
  const marks: Status[] = [];
  if (requiresPhotoOnFail) marks.push({ label: "Photo on Fail", tone: "info" });
  if (followUps.length)
    marks.push({ label: plural(followUps.length, "follow-up"), tone: "violet" });
  return marks;
}

export function ItemRow({ items, index, error, onOpen, onStep }: Props) {
  const item = items[index];
  if (!item) return null;
  const section = sectionOf(item);
  const opensSection = section !== sectionOf(items[index - 1]);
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
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move down: ${item.text}`}
        disabled={index === items.length - 1}
        onPress={() => onStep(1)}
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
}
