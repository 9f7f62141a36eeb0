// Writes one note, typed or dictated. Closing it keeps the text for later; only Discard drops it.
import { LIMITS } from "@walkthrough/core";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { askToDiscard, Banner, Button, IconButton, Row, Sheet, TextField } from "@/components";
import { useFacility, useSubmit } from "@/data";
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
  title: string;
  /** Starts listening at once. */
  dictate?: boolean;
  /** Why the composer opened, when it wasn't asked for. */
  notice?: string;
  onClose: () => void;
}

export function NoteComposer({ subject, title, dictate, notice, onClose }: Props) {
  const facilityId = useFacility().id;
  const submit = useSubmit();
  const { run } = useOneAtATime();
  const [error, setError] = useState<string>();
  const { draft, latest, keep, dropOnSave } = useNoteDraft(subject);

  function write(text: string, dictated = latest()?.dictated ?? false) {
    keep({ subject, title, text, dictated, open: true });
    setError(undefined);
  }

  const dictation = useDictation((phrase) => write(joined(latest()?.text ?? "", phrase), true));
  const { listening, partial, problem } = dictation;
  const shown = joined(draft?.text ?? "", partial);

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
    const { text = "", dictated = false } = latest() ?? {};
    const source = dictated ? "dictated" : "typed";
    const saved = await submit("note.add", { facilityId, ...subject, text, source }, dropOnSave());
    if (saved.ok) onClose();
    else setError(reasonOf(saved));
  }

  const footer = (
    <Row wrap>
      {shown !== "" && (
        <IconButton icon="trash-outline" label="Discard note" tone="danger" onPress={discard} />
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
