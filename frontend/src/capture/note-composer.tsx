// Writes or rewords one note. Closing it keeps the text for later; only Discard drops it.
import { LIMITS, noteIn } from "@walkthrough/core";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { askToDiscard, Banner, Button, IconButton, Row, Sheet, TextField } from "@/components";
import { useFacility, useSubmit, useWalk } from "@/data";
import { useDictation } from "@/device/dictation";
import { reasonOf } from "@/forms/reason";
import { useOneAtATime } from "@/forms/use-one-at-a-time";
import { space } from "@/theme";
import { useNoteDraft } from "./note-drafts";
import { PermissionNotice } from "./permission-notice";
import type { Subject } from "./subject";

const SPEECH_PROBLEMS = {
  unavailable: "Dictation isn't available on this device. You can still type.",
  no_speech: "Nothing was heard. Tap Dictate to try again.",
  failed: "Dictation stopped. Your text is kept: tap Dictate to go on.",
};

const joined = (text: string, phrase: string) =>
  phrase && /\S$/.test(text) ? `${text} ${phrase}` : text + phrase;

interface Props {
  subject: Subject;
  /** A saved note of the subject's walk, to reword. */
  noteId?: string;
  title: string;
  /** Starts listening at once. */
  dictate?: boolean;
  /** Why the composer opened, when it wasn't asked for. */
  notice?: string;
  onClose: () => void;
}

export function NoteComposer({ subject, noteId, title, dictate, notice, onClose }: Props) {
  const facilityId = useFacility().id;
  const submit = useSubmit();
  const { run } = useOneAtATime();
  const [error, setError] = useState<string>();
  const { draft, latest, keep, dropOnSave } = useNoteDraft(subject, noteId);
  const walk = useWalk(subject.walkId)?.walk;
  const note = walk && noteIn(walk, noteId ?? "");
  const start = { text: note?.text ?? "", dictated: note?.source === "dictated" };
  const current = () => latest() ?? start;

  function write(text: string, dictated = current().dictated) {
    keep(text === note?.text ? null : { subject, noteId, title, text, dictated, open: true });
    setError(undefined);
  }

  const dictation = useDictation((phrase) => write(joined(current().text, phrase), true));
  const { listening, partial, problem } = dictation;
  const shown = joined((draft ?? start).text, partial);

  const begin = useEffectEvent(() => dictate && dictation.start());
  useEffect(() => void begin(), []);

  function edit(text: string) {
    // The field already holds the phrase being spoken, which would otherwise arrive twice.
    if (listening) dictation.stop();
    write(text);
  }

  function close() {
    dictation.stop();
    const left = latest();
    if (left) keep({ ...left, open: false });
    onClose();
  }

  async function discard() {
    dictation.stop();
    if (!(await askToDiscard())) return;
    keep(null);
    onClose();
  }

  async function save() {
    dictation.stop();
    if (note && !latest()) return onClose();
    const { text, dictated } = current();
    const words = { text, source: dictated ? "dictated" : "typed" } as const;
    const saved = note
      ? await submit("note.edit", { walkId: walk.id, noteId: note.id, ...words }, dropOnSave())
      : await submit("note.add", { facilityId, ...subject, ...words }, dropOnSave());
    if (saved.ok) onClose();
    else setError(reasonOf(saved));
  }

  const footer = (
    <Row wrap>
      {shown !== start.text && (
        <IconButton
          icon={note ? "arrow-undo-outline" : "trash-outline"}
          label={note ? "Discard changes" : "Discard note"}
          tone="danger"
          onPress={discard}
        />
      )}
      <Button
        kind={listening ? "danger" : "secondary"}
        icon={listening ? "stop" : "mic-outline"}
        label={listening ? "Stop" : "Dictate"}
        onPress={listening ? dictation.stop : dictation.start}
      />
      <Button label="Save note" onPress={() => run(save)} style={styles.save} />
    </Row>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {notice ? <Banner tone="warning" title={notice} /> : null}
      <TextField
        label="Note"
        multiline
        autoFocus={!dictate}
        value={shown}
        onChangeText={edit}
        limit={LIMITS.noteLength}
        error={error}
      />
      {listening && <Banner tone="accent" icon="mic" title="Listening…" />}
      {problem === "denied" && <PermissionNotice device="Microphone" />}
      {problem && problem !== "denied" && (
        <Banner tone="warning" title={SPEECH_PROBLEMS[problem]} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 1, paddingHorizontal: space.sm },
});
