// Marks a task complete, with a note if there is anything to say.
import { LIMITS, type Task } from "@walkthrough/core";
import { Sheet, Text, TextField, toast } from "@/components";
import { SaveButton } from "@/forms/save-button";
import { useCommand } from "@/forms/use-command";
import { useEntry } from "@/forms/use-entry";

export function CompleteSheet({ task, onClose }: { task: Task; onClose: () => void }) {
  const [note, setNote] = useEntry(`complete ${task.id}`, "");
  const form = useCommand(["note"]);

  async function complete() {
    if (!(await form.send("task.complete", { taskId: task.id, note }))) return;
    onClose();
    toast.success("Task completed");
  }

  return (
    <Sheet
      title="Mark complete"
      unsaved={note !== ""}
      onClose={onClose}
      footer={<SaveButton form={form} icon="checkmark" label="Complete task" onPress={complete} />}
    >
      <Text muted>{task.title}</Text>
      <TextField
        multiline
        label="Note (optional)"
        value={note}
        onChangeText={setNote}
        limit={LIMITS.noteLength}
        error={form.errorOf("note")}
      />
    </Sheet>
  );
}
