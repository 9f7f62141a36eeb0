// A unit's open findings, photos, notes and open tasks, each with the way to add one.
import { byUrgency, type Unit } from "@walkthrough/core";
import { router } from "expo-router";
import { GuardedButton } from "@/access/guarded";
import { CaptureButtons, NoteList, PhotoStrip } from "@/capture";
import { SectionTitle } from "@/components";
import { useAccess, useNotes, usePhotos, useTasks, useUnitFindings } from "@/data";
import { FindingRow } from "@/findings/finding-row";
import { Capped } from "@/lists";
import { TaskRow } from "@/tasks/task-row";

/** With `walkId`, what is added here goes into that walk's report too. */
export function UnitRecords({ unit, walkId }: { unit: Unit; walkId?: string }) {
  const unitId = unit.id;
  const findings = useUnitFindings(unitId);
  const photos = usePhotos({ unitId });
  const notes = useNotes({ unitId });
  const tasks = useTasks().filter((task) => task.unitId === unitId && task.state === "open");
  const hidesTasks = useAccess("tasks")?.code === "forbidden";
  return (
    <>
      <Capped title="Open findings" items={findings}>
        {(finding) => <FindingRow finding={finding} />}
      </Capped>

      <SectionTitle>Add a photo or note</SectionTitle>
      <CaptureButtons subject={{ unitId, walkId }} about={unit.number} />
      <PhotoStrip photos={photos} />
      <Capped items={notes}>{(note) => <NoteList notes={[note]} />}</Capped>

      {!hidesTasks && <SectionTitle>{tasks.length ? "Open tasks" : "No open tasks"}</SectionTitle>}
      <Capped items={tasks.sort(byUrgency)}>
        {(task) => <TaskRow task={task} onOpen={(id) => router.navigate(`/task/${id}`)} />}
      </Capped>
      <GuardedButton
        action="tasks"
        kind="secondary"
        icon="add"
        label="Create task"
        onPress={() => router.navigate({ pathname: "/task/new", params: { unitId, walkId } })}
      />
    </>
  );
}
