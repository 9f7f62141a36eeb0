// Puts a tenant on hold, which protects all of their units from overlocks.
import { LIMITS, type Unit } from "@walkthrough/core";
import { Sheet, Text } from "@/components";
import { SaveButton } from "@/forms/save-button";
import { SuggestedTextField } from "@/forms/suggested-text-field";
import { useCommand } from "@/forms/use-command";
import { useEntry } from "@/forms/use-entry";
import { rentalOf } from "./rental";

const REASONS = ["Bankruptcy", "Military service", "Payment plan", "Tenant has died"];

export function HoldSheet({ unit, onClose }: { unit: Unit; onClose: () => void }) {
  const [reason, setReason] = useEntry(`hold ${unit.id} ${unit.rentalRef}`, "");
  const form = useCommand(["reason"]);

  async function save() {
    if (await form.send("hold.set", { ...rentalOf(unit), reason })) onClose();
  }

  return (
    <Sheet
      title={`Put ${unit.tenantName ?? unit.number} on hold`}
      unsaved={reason !== ""}
      onClose={onClose}
      footer={<SaveButton form={form} label="Save hold" onPress={save} />}
    >
      <Text muted>None of this tenant’s units can be overlocked until a manager clears it.</Text>
      <SuggestedTextField
        label="Reason"
        suggestions={REASONS}
        value={reason}
        onChangeText={setReason}
        limit={LIMITS.titleLength}
        error={form.errorOf("reason")}
      />
    </Sheet>
  );
}
