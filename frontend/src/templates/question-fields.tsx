// The fields that an item and each of its follow-ups have alike.
import { LIMITS, type Question, type TemplateItem } from "@walkthrough/core";
import { useState } from "react";
import { Button, Card, Field, SwitchRow, TextField } from "@/components";
import { newId } from "@/device/ids";

type ErrorOf = (field: string) => string | undefined;

interface Props {
  /** "Item", or "Follow-up 2". */
  name: string;
  question: Question;
  onChange: (part: Partial<Question>) => void;
  errorOf: ErrorOf;
}

export function QuestionFields({ name, question, onChange, errorOf }: Props) {
  const [isNew] = useState(question.text === "");
  return (
    <>
      <TextField
        label={`${name} text`}
        placeholder="What to check"
        autoFocus={isNew}
        value={question.text}
        onChangeText={(text) => onChange({ text })}
        limit={LIMITS.itemLength}
        error={errorOf("text")}
      />
      <TextField
        label={`${name} hint`}
        placeholder="Optional: what to look for"
        value={question.hint ?? ""}
        onChangeText={(hint) => onChange({ hint })}
        limit={LIMITS.reasonLength}
        error={errorOf("hint")}
      />
      <SwitchRow
        label="Photo required on Fail"
        value={question.requiresPhotoOnFail}
        onChange={(requiresPhotoOnFail) => onChange({ requiresPhotoOnFail })}
      />
    </>
  );
}

interface FollowUpProps {
  item: TemplateItem;
  onChange: (part: Pick<TemplateItem, "followUps">) => void;
  errorOf: ErrorOf;
}

export function FollowUpFields({ item: { followUps = [] }, onChange, errorOf }: FollowUpProps) {
  const set = (next: Question[]) => onChange({ followUps: next });
  return (
    <Field label="Follow-ups" hint="Asked only when this item fails.">
      {followUps.map((question, index) => (
        <Card key={question.id}>
          <QuestionFields
            name={`Follow-up ${index + 1}`}
            question={question}
            onChange={(part) =>
              set(followUps.map((each) => (each === question ? { ...each, ...part } : each)))
            }
            errorOf={(field) => errorOf(`followUps.${index}.${field}`)}
          />
          <Button
            kind="secondary"
            size="compact"
            label={`Remove follow-up ${index + 1}`}
            onPress={() => set(followUps.filter((each) => each !== question))}
          />
        </Card>
      ))}
      <Button
        kind="secondary"
        size="compact"
        icon="return-down-forward"
        label="Add follow-up"
        onPress={() => set([...followUps, { id: newId(), text: "", requiresPhotoOnFail: false }])}
      />
    </Field>
  );
}
