// The three ways to record something: Photo, Dictate and Type.
import { useState } from "react";
import { ActionButton, Card, Row, Text } from "@/components";
import { CameraFlow } from "./camera-flow";
import { NoteComposer } from "./note-composer";
import { useNoteDraft } from "./note-drafts";
import type { Subject } from "./subject";

type Way = "photo" | "dictate" | "type";

/** `about` names the subject for people: an item's text, or a unit's number. */
export function CaptureButtons({ subject, about }: { subject: Subject; about: string }) {
  // The subject is fixed on opening, so that a list which moves on underneath can't change it.
  const [open, setOpen] = useState<{ way: Way; subject: Subject; about: string }>();
  const { draft } = useNoteDraft(subject);
  const opener = (way: Way) => () => setOpen({ way, subject, about });
  const close = () => setOpen(undefined);
  return (
    <>
      {draft && !open && (
        <Card tone="warning" tinted onPress={opener("type")}>
          <Text variant="label" tone="warning">
            Note not saved yet
          </Text>
          <Text numberOfLines={2}>{draft.text}</Text>
        </Card>
      )}
      <Row>
        <ActionButton compact icon="camera-outline" label="Photo" onPress={opener("photo")} />
        <ActionButton compact icon="mic-outline" label="Dictate" onPress={opener("dictate")} />
        <ActionButton compact icon="create-outline" label="Type" onPress={opener("type")} />
      </Row>
      {open?.way === "photo" && (
        <CameraFlow subject={open.subject} about={open.about} onClose={close} />
      )}
      {open && open.way !== "photo" && (
        <NoteComposer
          subject={open.subject}
          title={open.about}
          dictate={open.way === "dictate"}
          onClose={close}
        />
      )}
    </>
  );
}
