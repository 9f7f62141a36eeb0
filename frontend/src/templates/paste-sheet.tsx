// Takes a checklist pasted from elsewhere, and shows what it will become before adding it.
import {
  formatCount,
  LIMITS,
  parseChecklist,
  plural,
  type PastedChecklist,
  type TemplateItem,
} from "@walkthrough/core";
import { useDeferredValue, useMemo } from "react";
import { Button, Column, SectionTitle, Sheet, Text, TextField } from "@/components";
import { newId } from "@/device/ids";
import { useEntry } from "@/forms/use-entry";
import { Capped } from "@/lists";

interface Props {
  /** How many items the template already has. */
  used: number;
  onAdd: (items: TemplateItem[], title: string | null) => void;
  onClose: () => void;
}

function complaintAbout(count: number, used: number): string | null {
  if (count === 0) return "No items were found. Put each item on a line of its own";
  if (count + used <= LIMITS.templateItems) return null;
  const limit = `A template can have at most ${formatCount(LIMITS.templateItems)} items`;
  return `${limit}, and this would make ${formatCount(count + used)}`;
}

export function PasteSheet({ used, onAdd, onClose }: Props) {
  const [text, setText] = useEntry("pasted checklist", "");
  const previewed = useDeferredValue(text);
  const checklist = useMemo(() => parseChecklist(previewed), [previewed]);
  const count = checklist.items.length;
  const complaint = complaintAbout(count, used);

  function add() {
    const items = checklist.items.map((item) => ({
      ...item,
      id: newId(),
      requiresPhotoOnFail: false,
    }));
    onAdd(items, checklist.title);
  }

  const footer = (
    <Button
      label={count ? `Add ${plural(count, "item")}` : "Add items"}
      disabled={complaint !== null || previewed !== text}
      onPress={add}
    />
  );
  return (
    <Sheet title="Paste a checklist" unsaved={text !== ""} onClose={onClose} footer={footer}>
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        label="Checklist"
        hint="Bullets and numbers are dropped, and headings become sections."
        value={text}
        onChangeText={setText}
        error={previewed.trim() ? complaint : null}
      />
      <Preview {...checklist} />
    </Sheet>
  );
}

function Preview({ title, items, skipped }: PastedChecklist) {
  const rows = items.map((item, index) => ({ ...item, id: String(index), index }));
  return (
    <Column testID="template-preview">
      {items.length > 0 && <SectionTitle>{title ? `Preview: ${title}` : "Preview"}</SectionTitle>}
      <Capped items={rows} first={25}>
        {({ text, hint, section, index }) => (
          <Column gap="xs">
            {section && section !== items[index - 1]?.section ? (
              <Text variant="control" tone="accent">
                {section}
              </Text>
            ) : null}
            <Text>{`${index + 1}. ${text}`}</Text>
            {hint ? <Text variant="caption">{hint}</Text> : null}
          </Column>
        )}
      </Capped>
      <Capped title="Left out" items={skipped.map((line, index) => ({ line, id: String(index) }))}>
        {({ line }) => <Text variant="caption">{line}</Text>}
      </Capped>
    </Column>
  );
}
