// The Tasks tab: what is open, most pressing first, and what was done lately.
import { byUrgency, formatCount, isOverdue, type Task } from "@walkthrough/core";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { GuardedScreen } from "@/access/guarded";
import { useFacilityTime } from "@/access/use-facility-time";
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ListHeader,
  Row,
  Screen,
  SplitView,
} from "@/components";
import { useRefresh, useTasks } from "@/data";
import { CardList, NothingSelected, RefreshButton, useSelection } from "@/lists";
import { OnceDownloaded } from "@/units/data-source";
import { TaskRow } from "./task-row";
import { TaskScreen } from "./task-screen";

const EMPTY = {
  Open: { title: "No open tasks", help: "Add one with New, or from a unit or a failed item." },
  Completed: { title: "Nothing completed lately", help: "Tasks marked complete appear here." },
  Refused: { title: "Nothing refused", help: "The FMS has taken every task." },
};
type Group = keyof typeof EMPTY;

const latestDoneFirst = (a: Task, b: Task) =>
  Date.parse(b.completedAt ?? "") - Date.parse(a.completedAt ?? "");

const grouped = (tasks: Task[]): Record<Group, Task[]> => ({
  Open: tasks.filter(({ state }) => state === "open").sort(byUrgency),
  Completed: tasks.filter(({ state }) => state === "completed").sort(latestDoneFirst),
  Refused: tasks.filter(({ fmsResult }) => fmsResult === "rejected").sort(byUrgency),
});

export function TasksScreen() {
  return (
    <GuardedScreen tab action="tasks" title="Tasks">
      <Tasks />
    </GuardedScreen>
  );
}

function Tasks() {
  const tasks = useTasks();
  const refresher = useRefresh();
  const { today } = useFacilityTime();
  const { selectedId, open } = useSelection((id) => `/task/${id}`);
  const [group, setGroup] = useState<Group>("Open");
  const groups = useMemo(() => grouped(tasks), [tasks]);
  const overdue = groups.Open.filter((task) => isOverdue(task, today)).length;
  const refused = groups.Refused.length;
  const chip = (name: Group) =>
    ({ role: "radio", selected: group === name, onPress: () => setGroup(name) }) as const;

  const header = (
    <>
      <ListHeader
        title="Tasks"
        subtitle={`${formatCount(groups.Open.length)} open · ${formatCount(overdue)} overdue`}
        action={
          <Row>
            <RefreshButton {...refresher} />
            <Button
              size="compact"
              icon="add"
              label="New"
              aria-label="New task"
              onPress={() => router.navigate("/task/new")}
            />
          </Row>
        }
      />
      <ChipRow label="Show">
        <Chip label="Open" {...chip("Open")} />
        <Chip label="Completed" {...chip("Completed")} />
        {(refused > 0 || group === "Refused") && (
          <Chip
            icon="alert-circle"
            label={`Refused ${formatCount(refused)}`}
            {...chip("Refused")}
          />
        )}
      </ChipRow>
    </>
  );
  return (
    <SplitView
      list={
        <Screen scroll={false} header={header} testID="tasks-list">
          <CardList
            data={groups[group]}
            query={group}
            refresher={refresher}
            renderItem={({ item }) => (
              <TaskRow task={item} selected={item.id === selectedId} onOpen={open} />
            )}
            ListEmptyComponent={
              <OnceDownloaded things="tasks">
                <EmptyState icon="checkbox-outline" {...EMPTY[group]} />
              </OnceDownloaded>
            }
          />
        </Screen>
      }
      detail={
        selectedId ? (
          <TaskScreen key={selectedId} id={selectedId} />
        ) : (
          <NothingSelected icon="checkbox-outline" thing="task" />
        )
      }
    />
  );
}
