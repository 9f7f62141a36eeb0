// The form for a new task, or for changing an open one.
import { LIMITS, PRIORITIES, type Task } from "@walkthrough/core";
import { useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { GuardedScreen } from "@/access/guarded";
import { useFacilityTime } from "@/access/use-facility-time";
import { ChoiceField, DateField, DetailHeader, Screen, Text, TextField, toast } from "@/components";
import { useFacility, useTask } from "@/data";
import { SaveButton } from "@/forms/save-button";
import { useCommand } from "@/forms/use-command";
import { useEntry } from "@/forms/use-entry";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { UnitPicker } from "@/units/unit-picker";
import { useOpenWalkId } from "@/units/use-open-walk-id";
import { goBack } from "@/utils/go-back";
import { PRIORITY_NAMES } from "./task-row";
import { TaskNotFound } from "./task-screen";

const FIELDS = ["title", "description", "unitId", "dueDate", "priority"] as const;
const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_NAMES[value] }));

interface Props {
  task?: Task;
  unitId?: string;
  walkId?: string;
}

export function NewTaskScreen(props: Omit<Props, "task">) {
  return (
    <GuardedScreen action="tasks" title="New task">
      <TaskForm {...props} />
    </GuardedScreen>
  );
}

export function EditTaskScreen({ id }: { id: string }) {
  const task = useTask(id);
  return (
    <GuardedScreen action="tasks" title="Edit task">
      {task ? <TaskForm task={task} /> : <TaskNotFound />}
    </GuardedScreen>
  );
}

function TaskForm({ task, unitId, walkId }: Props) {
  const facility = useFacility();
  const { today } = useFacilityTime();
  const fromWalkId = useOpenWalkId(walkId);
  const [initial] = useState({
    title: task?.title ?? "",
    description: task?.description ?? "",
    unitId: task?.unitId ?? unitId ?? null,
    dueDate: task?.dueDate ?? null,
    priority: task?.priority ?? "normal",
  });
  const [changes, setChanges] = useEntry<Partial<typeof initial>>(
    `task ${task?.id ?? unitId ?? facility.id}`,
    {},
  );
  const values = { ...initial, ...changes };
  const form = useCommand(FIELDS);
  const allowLeave = useLeaveGuard(FIELDS.some((name) => values[name] !== initial[name]));
  const scroller = useRef<ScrollView>(null);

  function field<Name extends (typeof FIELDS)[number]>(name: Name) {
    function onChange(value: (typeof values)[Name]) {
      setChanges({ ...changes, [name]: value });
      form.clearError(name);
    }
    return { value: values[name], error: form.errorOf(name), onChange };
  }

  async function save() {
    const saved = await (task
      ? form.send("task.edit", { ...values, taskId: task.id })
      : form.send("task.create", { ...values, facilityId: facility.id, fromWalkId }));
    if (!saved) return scroller.current?.scrollTo({ y: 0 });
    toast.success(task ? "Task saved" : "Task created");
    allowLeave();
    goBack();
  }

  const { onChange: setTitle, ...title } = field("title");
  const { onChange: setDescription, ...description } = field("description");
  return (
    <Screen
      scrollRef={scroller}
      header={<DetailHeader title={task ? "Edit task" : "New task"} subtitle={facility.name} />}
      footer={<SaveButton form={form} label="Save task" onPress={save} />}
    >
      <TextField label="Title" limit={LIMITS.titleLength} onChangeText={setTitle} {...title} />
      <TextField
        multiline
        label="Description"
        limit={LIMITS.noteLength}
        onChangeText={setDescription}
        {...description}
      />
      <UnitPicker {...field("unitId")} />
      <DateField label="Due date" today={today} {...field("dueDate")} />
      <ChoiceField label="Priority" options={PRIORITY_OPTIONS} {...field("priority")} />
      {task?.fmsTaskRef ? (
        <Text variant="caption">Edits stay in the app. The FMS keeps its own copy.</Text>
      ) : null}
    </Screen>
  );
}
