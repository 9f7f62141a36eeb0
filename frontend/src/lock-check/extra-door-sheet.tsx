// Records a door that is on the site but not on the FMS's list.
import { LIMITS, SIGHT_NAMES, SIGHTS, type Sight } from "@walkthrough/core";
import { ChoiceField, Sheet, TextField, toast } from "@/components";
import { useDraft } from "@/data";
import { SaveButton } from "@/forms/save-button";
import { useCommand } from "@/forms/use-command";

const SIGHT_OPTIONS = SIGHTS.map((value) => ({ value, label: SIGHT_NAMES[value] }));

interface Props {
  walkId: string;
  /** What the form starts with. */
  number: string;
  onSaved: () => void;
  onClose: () => void;
}

export function ExtraDoorSheet({ walkId, number, onSaved, onClose }: Props) {
  const form = useCommand(["number", "note"]);
  const [draft, setDraft, clearDraft] = useDraft<{ number?: string; note?: string; seen?: Sight }>(
    `${walkId}:extra-door`,
    {},
  );
  const door = { number, note: "", ...draft };

  async function record() {
    const saved = await form.send("walk.addDoor", { walkId, ...door });
    if (!saved) return;
    clearDraft();
    onSaved();
    toast.success(`${saved.data.number} recorded as a finding`);
  }

  const footer = <SaveButton form={form} label="Record door" onPress={record} />;
  return (
    <Sheet title="Door not on the list" onClose={onClose} footer={footer}>
      <TextField
        label="Door number"
        autoCapitalize="characters"
        autoCorrect={false}
        value={door.number}
        onChangeText={(number) => setDraft({ ...door, number })}
        error={form.errorOf("number")}
      />
      <ChoiceField
        label="What is on it"
        options={SIGHT_OPTIONS}
        value={door.seen}
        onChange={(seen) => setDraft({ ...door, seen })}
      />
      <TextField
        label="Note"
        multiline
        value={door.note}
        onChangeText={(note) => setDraft({ ...door, note })}
        limit={LIMITS.noteLength}
        error={form.errorOf("note")}
      />
    </Sheet>
  );
}
