// A walk in progress: its checklist or its doors under one header, and the way to Finish.
import {
  buildingName,
  checklistOf,
  doorsAhead,
  firstInNeed,
  itemNeeds,
  plural,
  tallyOf,
} from "@walkthrough/core";
import { useMemo, useState } from "react";
import { NoteComposer } from "@/capture";
import { useCameraDenied } from "@/capture/camera-denied";
import { useUnsavedNotes, type NoteDraft } from "@/capture/note-drafts";
import { Banner } from "@/components";
import { useKeptInFront, useUnit, type LiveWalk } from "@/data";
import { haptics } from "@/device/haptics";
import { useStayAwake } from "@/device/keep-awake";
import { useSteadyCallback } from "@/hooks/use-steady-callback";
import { LockCheck } from "@/lock-check/lock-check";
import { Checklist } from "./checklist";
import { FinishSheet } from "./finish-sheet";
import { OpenWalkContext } from "./open-walk";
import { currentRow, usePlace, type Place } from "./place";
import { useTapSaver } from "./use-tap-saver";
import { WalkHeader } from "./walk-header";

const DOORS_IN_VIEW = 4;

export function WalkInProgress({ live }: { live: LiveWalk }) {
  useStayAwake();
  const { walk, template, photos, finishRefusal } = live;
  useKeptInFront(walk.id);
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
  const doorIds = row ? [] : doorsAhead(walk, place.heading, DOORS_IN_VIEW);
  const door = useUnit(doorIds[0]);
  const title = door?.building ? buildingName(door.building) : template.name;
  // The red lasts until the walker gets going again, so a stray tap on Finish doesn't stain the walk.
  if (needs.size < block.needs) setBlock({ ...block, needs: 0 });
  const blocked = block.needs > 0;
  const toGo = row && blocked ? needs.size : 0;

  const moveTo = useSteadyCallback((change: Partial<Place>) => setPlace({ ...place, ...change }));
  const finish = useSteadyCallback(() => {
    const [unsaved] = unsavedNotes();
    if (unsaved) return setNote({ ...unsaved, notice: "Save or discard this note, then finish" });
    const itemId = firstInNeed(needs);
    if (!itemId) return setFinishing(true);
    haptics.fail();
    moveTo({ view: "checklist", itemId });
    setBlock({ tries: block.tries + 1, needs: needs.size });
  });

  const isOtherPartDone = row ? tally.doorsChecked >= tally.doors : needs.size === 0;
  const otherPart = row ? "doors" : "checklist";
  const onward = useMemo(
    () =>
      isOtherPartDone
        ? { label: "Review and finish", onPress: finish }
        : { label: `Go on to the ${otherPart}`, onPress: () => moveTo({ view: otherPart }) },
    [isOtherPartDone, otherPart, finish, moveTo],
  );

  const header = useMemo(
    () => (
      <>
        <WalkHeader walkId={walk.id} title={title} saved={!failure} onFinish={finish} />
        {failure ? <Banner tone="danger" title="That tap was not saved" message={failure} /> : null}
        {finishRefusal ? (
          <Banner tone="danger" title="The server refused Finish" message={finishRefusal} />
        ) : null}
        {toGo > 0 && (
          <Banner tone="danger" title={`Can't finish yet: ${plural(toGo, "item")} to go`} />
        )}
      </>
    ),
    [walk.id, title, failure, finishRefusal, toGo, finish],
  );
  return (
    <OpenWalkContext value={{ walk, tally, place, doorIds, moveTo, save }}>
      {row ? (
        <Checklist
          header={header}
          rows={rows}
          current={row}
          needs={needs}
          blockedTries={block.tries}
          blocked={blocked}
          onward={onward}
        />
      ) : (
        <LockCheck header={header} onward={onward} />
      )}
      {note && (
        <NoteComposer
          subject={note.subject}
          noteId={note.noteId}
          title={note.title}
          notice={note.notice}
          onClose={() => setNote(undefined)}
        />
      )}
      {finishing && (
        <FinishSheet live={live} cameraDenied={cameraDenied} onClose={() => setFinishing(false)} />
      )}
    </OpenWalkContext>
  );
}
