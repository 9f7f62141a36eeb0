// A walk in progress: its checklist or its doors under one header, and the way to Finish.
import {
  checklistOf,
  doorsAhead,
  firstInNeed,
  itemNeeds,
  plural,
  tallyOf,
} from "@walkthrough/core";
import { useState } from "react";
import { NoteComposer } from "@/capture";
import { useCameraDenied } from "@/capture/camera-denied";
import { useUnsavedNotes, type NoteDraft } from "@/capture/note-drafts";
import { Banner } from "@/components";
import { useUnit, type LiveWalk } from "@/data";
import { haptics } from "@/device/haptics";
import { useStayAwake } from "@/device/keep-awake";
import { buildingName } from "@/lock-check/door-words";
import { LockCheck } from "@/lock-check/lock-check";
import { Checklist } from "./checklist";
import { FinishSheet } from "./finish-sheet";
import { currentRow, usePlace } from "./place";
import { useTapSaver } from "./use-tap-saver";
import { WalkHeader } from "./walk-header";

export function WalkInProgress({ live }: { live: LiveWalk }) {
  useStayAwake();
  const { walk, template, photos, finishRefusal } = live;
  const [place, setPlace] = usePlace(walk);
  const [cameraDenied] = useCameraDenied(walk.id);
  const { save, failure } = useTapSaver();
  const unsavedNotes = useUnsavedNotes(walk.id);
  const [note, setNote] = useState<(NoteDraft & { notice?: string }) | undefined>(() =>
    unsavedNotes().find(({ open }) => open),
  );
  const [block, setBlock] = useState({ tries: 0, needs: 0 });
  const [finishing, setFinishing] = useState(false);

  const tally = tallyOf(walk);
  const needs = itemNeeds(walk, { photos, cameraDenied });
  const rows = checklistOf(walk);
  const row = place.view === "checklist" ? currentRow(rows, place) : undefined;
  const door = useUnit(row ? null : doorsAhead(walk, place.heading, 1)[0]);
  // The red lasts until the walker gets going again, so a stray tap on Finish doesn't stain the walk.
  if (needs.size < block.needs) setBlock({ ...block, needs: 0 });
  const blocked = block.needs > 0;

  function finish() {
    const [unsaved] = unsavedNotes();
    if (unsaved) return setNote({ ...unsaved, notice: "Save or discard this note, then finish" });
    const itemId = firstInNeed(needs);
    if (!itemId) return setFinishing(true);
    haptics.fail();
    setPlace({ ...place, view: "checklist", itemId });
    setBlock({ tries: block.tries + 1, needs: needs.size });
  }

  const switchTo = (view: typeof place.view) => setPlace({ ...place, view });
  const toFinish = { label: "Review and finish", onPress: finish };
  const toDoors = { label: "Go on to the doors", onPress: () => switchTo("doors") };
  const toChecklist = { label: "Go on to the checklist", onPress: () => switchTo("checklist") };

  const header = (
    <>
      <WalkHeader
        walkId={walk.id}
        startedAt={walk.startedAt}
        title={door?.building ? buildingName(door.building) : template.name}
        tally={tally}
        view={place.view}
        saved={!failure}
        onView={switchTo}
        onFinish={finish}
      />
      {failure ? <Banner tone="danger" title="That tap was not saved" message={failure} /> : null}
      {finishRefusal ? (
        <Banner tone="danger" title="The server refused Finish" message={finishRefusal} />
      ) : null}
      {blocked && row && (
        <Banner tone="danger" title={`Can't finish yet: ${plural(needs.size, "item")} to go`} />
      )}
    </>
  );
  return (
    <>
      {row ? (
        <Checklist
          header={header}
          walk={walk}
          rows={rows}
          current={row}
          needs={needs}
          blockedTries={block.tries}
          blocked={blocked}
          onward={tally.doorsChecked < tally.doors ? toDoors : toFinish}
          save={save}
          onGoTo={(itemId) => setPlace({ ...place, itemId })}
        />
      ) : (
        <LockCheck
          header={header}
          walk={walk}
          heading={place.heading}
          onward={needs.size > 0 ? toChecklist : toFinish}
          save={save}
          onHeading={(heading) => setPlace({ ...place, heading })}
        />
      )}
      {note && (
        <NoteComposer
          subject={note.subject}
          title={note.title}
          notice={note.notice}
          onClose={() => setNote(undefined)}
        />
      )}
      {finishing && (
        <FinishSheet live={live} cameraDenied={cameraDenied} onClose={() => setFinishing(false)} />
      )}
    </>
  );
}
