// A note in an unfinished walk, which its walker can still reword or remove.
import type { Note } from "@walkthrough/core";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { askToConfirm, Column, IconButton, Row, StatusCapsule } from "@/components";
import { useSubmit } from "@/data";
import { toastRefusal } from "@/forms/toast-refusal";
import { useLargeText } from "@/hooks/use-large-text";
import { NoteComposer } from "./note-composer";
import { useNoteDraft } from "./note-drafts";
import { NoteList } from "./note-list";
import type { Subject } from "./subject";

interface Props {
  note: Note;
  subject: Subject & { walkId: string };
  about: string;
}

export function EditableNote({ note, subject, about }: Props) {
  const submit = useSubmit();
  const { draft, dropOnSave } = useNoteDraft(subject, note.id);
  const [editing, setEditing] = useState(false);
  const large = useLargeText();

  async function remove() {
    const question = { title: "Remove this note?", message: note.text, confirmLabel: "Remove" };
    if (!(await askToConfirm({ ...question, destructive: true }))) return;
    const data = { walkId: subject.walkId, noteId: note.id };
    const removed = await submit("note.remove", data, dropOnSave());
    if (!removed.ok) toastRefusal(removed);
  }

  return (
    <Row wrap={large}>
      <Column gap="xs" grow={!large} style={large && styles.ownLine}>
        <NoteList notes={[note]} />
        {draft && <StatusCapsule label="Edit not saved" tone="warning" />}
      </Column>
      <IconButton icon="pencil-outline" label="Edit note" onPress={() => setEditing(true)} />
      <IconButton icon="trash-outline" label="Remove note" onPress={remove} />
      {editing && (
        <NoteComposer
          subject={subject}
          noteId={note.id}
          title={about}
          onClose={() => setEditing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  ownLine: { width: "100%" },
});
