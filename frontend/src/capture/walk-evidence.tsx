// What an unfinished walk holds about one item or door, and the buttons that add to it.
import { useWalk } from "@/data";
import { CaptureButtons } from "./capture-buttons";
import { EditableNote } from "./editable-note";
import { PhotoStrip } from "./photo-strip";
import { subjectKey, type Subject } from "./subject";

export function WalkEvidence(props: { subject: Subject & { walkId: string }; about: string }) {
  const live = useWalk(props.subject.walkId);
  const key = subjectKey(props.subject);
  const belongs = (record: Subject) => subjectKey(record) === key;
  return (
    <>
      <CaptureButtons {...props} />
      <PhotoStrip photos={live?.photos.filter(belongs) ?? []} removable />
      {live?.walk.notes.filter(belongs).map((note) => (
        <EditableNote key={note.id} note={note} {...props} />
      ))}
    </>
  );
}
