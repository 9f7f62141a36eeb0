// Edits one item in place in the draft: its wording, section, follow-ups and position.
import {
  allQuestions,
  check,
  formatCount,
  LIMITS,
  templateItemSchema,
  type TemplateItem,
} from "@walkthrough/core";
import { useState } from "react";
import { askToConfirm, Button, Sheet, TextField } from "@/components";
import { ButtonPair } from "@/forms/button-pair";
import { SuggestedTextField } from "@/forms/suggested-text-field";
import { wholeNumberIn } from "@/forms/whole-number";
import { movedTo, sectionsNear, settled } from "./item-order";
import { FollowUpFields, QuestionFields } from "./question-fields";

interface Props {
  id: string;
  items: TemplateItem[];
  onChange: (items: TemplateItem[]) => void;
  onAddAt: (items: TemplateItem[], index: number) => void;
  /** The item is new or has moved, and may be out of sight. */
  onPlaced: () => void;
  onClose: () => void;
}

const isBlank = (item: TemplateItem) =>
  allQuestions([item]).every(({ text, hint }) => !text.trim() && !hint?.trim());

export function ItemSheet({ id, items, onChange, onAddAt, onPlaced, onClose }: Props) {
  const [placeAtFirst] = useState(() => items.findIndex((each) => each.id === id && each.text));
  const [tried, setTried] = useState(false);
  const [position, setPosition] = useState<string | null>(null);
  const index = items.findIndex((each) => each.id === id);
  const item = items[index];
  if (!item) return null;

  const others = items.filter((each) => each !== item);
  const checked = check(templateItemSchema, item);
  const errors = checked.ok || !tried ? [] : checked.errors;
  const errorOf = (name: string) => errors.find(({ field }) => field === name)?.message;
  const edit = (part: Partial<TemplateItem>) =>
    onChange(items.map((each) => (each === item ? { ...item, ...part } : each)));

  const target = position?.trim() ? wholeNumberIn(position) - 1 : index;
  const hasPlace = items[target] !== undefined;
  const placed = () =>
    hasPlace && target !== index ? movedTo(items, index, target) : settled(items, index);

  function leave(next: TemplateItem[]) {
    if (next.length !== items.length || next.some((each, at) => each !== items[at])) onChange(next);
    const place = next.findIndex((each) => each.id === id);
    if (place >= 0 && place !== placeAtFirst) onPlaced();
    onClose();
  }

  function isComplete() {
    setTried(!checked.ok || !hasPlace);
    return checked.ok && hasPlace;
  }

  function addNext() {
    if (!isComplete()) return;
    const next = placed();
    setPosition(null);
    onAddAt(next, next.findIndex((each) => each.id === id) + 1);
  }

  const remove = async () => {
    const question = { title: "Delete this item?", message: item.text, confirmLabel: "Delete" };
    if (isBlank(item) || (await askToConfirm({ ...question, destructive: true }))) leave(others);
  };

  const footer = (
    <ButtonPair>
      <Button kind="secondary" icon="add" label="Add next" onPress={addNext} />
      <Button label="Done" onPress={() => isComplete() && leave(placed())} />
    </ButtonPair>
  );
  return (
    <Sheet
      title={`Item ${formatCount(index + 1)}`}
      onClose={() => leave(isBlank(item) ? others : placed())}
      footer={footer}
    >
      <QuestionFields key={id} name="Item" question={item} onChange={edit} errorOf={errorOf} />
      <SuggestedTextField
        label="Section"
        suggestions={sectionsNear(others, index)}
        value={item.section ?? ""}
        onChangeText={(section) => edit({ section })}
        limit={LIMITS.titleLength}
        error={errorOf("section")}
      />
      <FollowUpFields item={item} onChange={edit} errorOf={errorOf} />
      {others.length > 0 && (
        <TextField
          label="Position"
          inputMode="numeric"
          selectTextOnFocus
          hint="Type another number to move the item there."
          value={position ?? String(index + 1)}
          onChangeText={setPosition}
          error={hasPlace ? null : `Position must be from 1 to ${formatCount(items.length)}`}
        />
      )}
      <Button kind="danger" icon="trash-outline" label="Delete item" onPress={remove} />
    </Sheet>
  );
}
