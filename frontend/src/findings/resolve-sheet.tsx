// Closes a finding with a note on what was done.
import { FINDING_TITLES, LIMITS, type Finding } from "@walkthrough/core";
import { Sheet, Text, TextField, toast } from "@/components";
import { useDraft } from "@/data";
import { SaveButton } from "@/forms/save-button";
import { useCommand } from "@/forms/use-command";

export function ResolveSheet({ finding, onClose }: { finding: Finding; onClose: () => void }) {
  const { id: findingId, facilityId, unitNumber, kind } = finding;
  const form = useCommand(["note"]);
  const [note, setNote, clearNote] = useDraft(`${findingId}:resolution`, "");

  async function resolve() {
    if (!(await form.send("finding.resolve", { facilityId, findingId, note }))) return;
    clearNote();
    onClose();
    toast.success(`Finding at ${unitNumber} resolved`);
  }

  const footer = <SaveButton form={form} label="Resolve finding" onPress={resolve} />;
  return (
    <Sheet title={`Resolve ${unitNumber}`} onClose={onClose} footer={footer}>
      <Text muted>{FINDING_TITLES[kind]}</Text>
      <TextField
        label="What was done"
        multiline
        autoFocus
        value={note}
        onChangeText={setNote}
        limit={LIMITS.noteLength}
        error={form.errorOf("note")}
      />
    </Sheet>
  );
}
