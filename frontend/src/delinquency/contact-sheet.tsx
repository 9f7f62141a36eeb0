// Logs how a tenant was contacted and what came of it.
import {
  CONTACT_METHOD_NAMES,
  CONTACT_METHODS,
  formatMoney,
  LIMITS,
  type ContactMethod,
  type Unit,
} from "@walkthrough/core";
import { useState } from "react";
import { Banner, ChoiceField, Sheet, Text, toast } from "@/components";
import { SaveButton } from "@/forms/save-button";
import { SuggestedTextField } from "@/forms/suggested-text-field";
import { useCommand } from "@/forms/use-command";
import { useEntry } from "@/forms/use-entry";
import { rentalOf } from "./rental";

const METHODS = CONTACT_METHODS.map((value) => ({ value, label: CONTACT_METHOD_NAMES[value] }));
const OUTCOMES = ["No answer", "Left a message", "Promised to pay", "Wrong number"];

export function ContactSheet({ unit, onClose }: { unit: Unit; onClose: () => void }) {
  const [method, setMethod] = useState<ContactMethod>("call");
  const [outcome, setOutcome] = useEntry(`contact ${unit.id} ${unit.rentalRef}`, "");
  const form = useCommand(["method", "outcome"]);

  async function save() {
    const contact = { ...rentalOf(unit), method, outcome };
    if (!(await form.send("delinquency.act", { ...contact, type: "contact" }))) return;
    onClose();
    toast.success(`Contact logged for ${unit.number}`);
  }

  return (
    <Sheet
      title={`Log contact: ${unit.number}`}
      unsaved={outcome !== ""}
      onClose={onClose}
      footer={<SaveButton form={form} label="Save contact" onPress={save} />}
    >
      <Text muted>
        {[unit.tenantName, formatMoney(unit.balanceDue)].filter(Boolean).join(" · ")}
      </Text>
      {unit.hold && (
        <Banner tone="violet" icon="hand-left" title={`On hold: ${unit.hold.reason}`} />
      )}
      <ChoiceField
        label="Method"
        options={METHODS}
        value={method}
        onChange={setMethod}
        error={form.errorOf("method")}
      />
      <SuggestedTextField
        label="Outcome"
        suggestions={OUTCOMES}
        value={outcome}
        onChangeText={setOutcome}
        limit={LIMITS.reasonLength}
        error={form.errorOf("outcome")}
      />
    </Sheet>
  );
}
