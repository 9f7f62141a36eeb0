// Queues a walk's report for the facility's recipients or, from a manager, for any addresses.
import { effectiveReportSettings, NO_RECIPIENTS } from "@walkthrough/core";
import { Banner, Field, Sheet, Text, toast } from "@/components";
import { useAccess, useFacility } from "@/data";
import { SaveButton } from "@/forms/save-button";
import { useCommand } from "@/forms/use-command";
import { RecipientsField, useRecipients } from "./recipients-field";

export function EmailSheet({ walkId, onClose }: { walkId: string; onClose: () => void }) {
  const set = effectiveReportSettings(useFacility().reportSettings).reportRecipients;
  const mayChoose = !useAccess("emailAnyone");
  const recipients = useRecipients(walkId, set, { required: true });
  const form = useCommand();

  async function send() {
    const to = mayChoose ? recipients.read() : undefined;
    if (to === null || !(await form.send("report.email", { walkId, to }))) return;
    onClose();
    toast.success("Report email queued");
  }

  const canSend = mayChoose || set.length > 0;
  return (
    <Sheet
      title="Email report"
      onClose={onClose}
      unsaved={recipients.changed}
      footer={canSend && <SaveButton form={form} icon="send" label="Send" onPress={send} />}
    >
      {!canSend && <Banner tone="warning" title={NO_RECIPIENTS} />}
      {mayChoose && <RecipientsField label="To" {...recipients.field} />}
      {!mayChoose && canSend && (
        <Field label="To">
          <Text variant="strong">{set.join("\n")}</Text>
        </Field>
      )}
      {canSend && (
        <Text variant="caption">With no signal, it goes as soon as this phone reconnects.</Text>
      )}
    </Sheet>
  );
}
