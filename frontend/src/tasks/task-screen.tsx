// One task, with Edit and Mark complete while it is open.
import { formatDateTime, formatDay, type Task } from "@walkthrough/core";
import { router } from "expo-router";
import { useState } from "react";
import { GuardedButton } from "@/access/guarded";
import { useFacilityTime } from "@/access/use-facility-time";
import {
  Banner,
  Card,
  DetailHeader,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  Text,
  ValueRow,
} from "@/components";
import { useAccess, useFacility, useTask, useUnit } from "@/data";
import { Capped, StatusRow } from "@/lists";
import { UnitRow } from "@/units/unit-row";
import { CompleteSheet } from "./complete-sheet";
import { PRIORITY_NAMES, taskRefusal, taskStatuses } from "./task-row";
import { WalkLink } from "./walk-link";

export function TaskScreen({ id }: { id: string }) {
  const task = useTask(id);
  return task ? <TaskDetail task={task} /> : <TaskNotFound />;
}

export function TaskNotFound() {
  return (
    <Screen header={<DetailHeader title="Task" />}>
      <EmptyState
        icon="checkbox-outline"
        title="Task not found"
        help="The phone keeps this facility's open and recently completed tasks."
      />
    </Screen>
  );
}

function TaskDetail({ task }: { task: Task }) {
  const { timezone } = useFacility();
  const { today } = useFacilityTime();
  const unit = useUnit(task.unitId);
  const mayEdit = !useAccess("tasks") && task.state === "open";
  const [completing, setCompleting] = useState(false);
  const refusal = taskRefusal(task);
  const when = (at: string) => formatDateTime(at, timezone);

  const edit = (
    <IconButton
      icon="create-outline"
      label="Edit task"
      onPress={() => router.navigate(`/task/${task.id}/edit`)}
    />
  );
  const complete = (
    <GuardedButton
      action="tasks"
      icon="checkmark"
      label="Mark complete"
      onPress={() => setCompleting(true)}
    />
  );
  return (
    <Screen
      testID="task-detail"
      header={<DetailHeader title="Task" action={mayEdit && edit} />}
      footer={task.state === "open" && complete}
    >
      {refusal ? <Banner tone="danger" title="Refused" message={refusal} /> : null}
      <Card tone={refusal ? "danger" : undefined}>
        <Text variant="heading" selectable>
          {task.title}
        </Text>
        <StatusRow statuses={taskStatuses(task, today)} />
        {task.description ? <Text selectable>{task.description}</Text> : null}
      </Card>
      {unit && <UnitRow unit={unit} onOpen={(unitId) => router.navigate(`/unit/${unitId}`)} />}
      {task.walkId ? <WalkLink walkId={task.walkId} /> : null}
      <Card>
        <ValueRow label="Due date" value={task.dueDate && formatDay(task.dueDate)} />
        <ValueRow label="Priority" value={PRIORITY_NAMES[task.priority]} />
        <ValueRow label="Created" value={when(task.createdAt)} />
        <ValueRow label="Created by" value={task.createdByName} />
        {task.completedAt ? (
          <>
            <ValueRow label="Completed at" value={when(task.completedAt)} />
            <ValueRow label="Completed by" value={task.completedByName} />
          </>
        ) : null}
      </Card>
      <Capped title="Completion notes" items={task.completionNotes}>
        {(note) => <ListRow title={note.text} subtitle={`${note.authorName} · ${when(note.at)}`} />}
      </Capped>
      {completing && <CompleteSheet task={task} onClose={() => setCompleting(false)} />}
    </Screen>
  );
}
