// Add item and Save, or the choice that a manager has when another has saved first.
import { useFacilityTime } from "@/access/use-facility-time";
import { askToDiscard, Banner, Button, FieldError } from "@/components";
import { ButtonPair } from "@/forms/button-pair";
import type { Editor } from "./use-template-editor";

interface Props {
  editor: Editor;
  onAdd: () => void;
  onSave: (baseVersion?: number) => void;
}

export function EditorFooter({ editor, onAdd, onSave }: Props) {
  const { newer, unsaved, failure, busy, discard } = editor;
  const { recent } = useFacilityTime();
  return (
    <>
      {failure ? <FieldError>{failure}</FieldError> : null}
      {newer && (
        <Banner
          tone="warning"
          title={`${newer.savedByName} saved version ${newer.version} at ${recent(newer.savedAt)}`}
          message="Your edits are still here, and are not saved."
        />
      )}
      {newer ? (
        <ButtonPair>
          <Button
            kind="secondary"
            label="Use theirs"
            onPress={async () => (await askToDiscard()) && discard()}
          />
          <Button label="Save mine over it" busy={busy} onPress={() => onSave(newer.version)} />
        </ButtonPair>
      ) : (
        <ButtonPair>
          <Button kind="secondary" icon="add" label="Add item" onPress={onAdd} />
          <Button
            kind={unsaved ? "primary" : "secondary"}
            label={unsaved ? "Save template" : "Saved"}
            icon={unsaved ? undefined : "checkmark"}
            disabled={!unsaved}
            busy={busy}
            onPress={() => onSave()}
          />
        </ButtonPair>
      )}
    </>
  );
}
