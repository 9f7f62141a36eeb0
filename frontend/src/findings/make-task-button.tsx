// Turns a finding or a failed item into a task in one tap, and from then on opens that task.
import { isTaskFrom, taskFrom, type TaskSource } from "@walkthrough/core";
import { router } from "expo-router";
import { GuardedButton } from "@/access/guarded";
import { FieldError } from "@/components";
import { useFacility, useTasks } from "@/data";
import { useCommand } from "@/forms/use-command";
import { useSingleTap } from "@/hooks/use-single-tap";

export function MakeTaskButton({ source }: { source: TaskSource }) {
  const facility = useFacility();
  const { send, failure } = useCommand();
  const made = useTasks().find((task) => isTaskFrom(source, task));
  const { tap } = useSingleTap(() =>
    made ? router.push(`/task/${made.id}`) : send("task.create", taskFrom(source, facility.id)),
  );
  return (
    <>
      <GuardedButton
        action="tasks"
        kind="secondary"
        size="compact"
        icon={made ? "checkmark-circle" : "add"}
        label={made ? "Open task" : "Make task"}
        onPress={() => tap()}
      />
      {failure ? <FieldError>{failure}</FieldError> : null}
    </>
  );
}
