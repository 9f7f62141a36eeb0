// A task in a list: on the Tasks tab, a unit's page or a finished walk.
import { formatDay, isOverdue, type Priority, type Task } from "@walkthrough/core";
import { useFacilityTime } from "@/access/use-facility-time";
import { ListRow, type Status } from "@/components";
import { useUnit } from "@/data";
import { fmsStatuses } from "@/units/statuses";

export const PRIORITY_NAMES: Record<Priority, string> = {
  low: "Low",
  normal: "Normal",
  high: "High",
};

export function taskStatuses(task: Task, today: string): Status[] {
  const statuses: Status[] = [];
  if (task.state === "completed") statuses.push({ label: "Completed", tone: "accent" });
  else if (task.priority === "high") statuses.push({ label: "High priority", tone: "warning" });
  if (isOverdue(task, today)) statuses.push({ label: "Overdue", tone: "danger" });
  return [...statuses, ...fmsStatuses(task)];
}

export const taskRefusal = ({ fmsResult, fmsReason }: Task): string | null =>
  fmsResult === "rejected" ? (fmsReason ?? "The FMS gave no reason") : null;

interface Props {
  task: Task;
  selected?: boolean;
  onOpen: (id: string) => void;
}

export function TaskRow({ task, selected, onOpen }: Props) {
  const { today, recent } = useFacilityTime();
  const unit = useUnit(task.unitId);
  const { completedAt, dueDate } = task;
  const due = dueDate && `Due ${dueDate === today ? "today" : formatDay(dueDate)}`;
  const when = completedAt ? `Done ${recent(completedAt)}` : (due ?? "No due date");
  return (
    <ListRow
      testID="tasks-row"
      icon={completedAt ? "checkmark" : "checkbox-outline"}
      tone={completedAt ? "accent" : "info"}
      title={task.title}
      subtitle={unit ? `Unit ${unit.number} · ${when}` : when}
      status={taskStatuses(task, today)}
      error={taskRefusal(task)}
      selected={selected}
      onPress={() => onOpen(task.id)}
    />
  );
}
