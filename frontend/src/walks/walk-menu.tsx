// What a walker needs now and then: the Units list, a note on the whole walk, and Discard.
import { router } from "expo-router";
import { useState } from "react";
import { WalkEvidence } from "@/capture/walk-evidence";
import { askToConfirm, IconButton, ListRow, SectionTitle, Sheet } from "@/components";
import { SaveButton } from "@/forms/save-button";
import { useCommand } from "@/forms/use-command";

export function WalkMenu({ walkId }: { walkId: string }) {
  const form = useCommand();
  const [open, setOpen] = useState(false);

  function openUnits() {
    setOpen(false);
    router.push(`/walk/${walkId}/units`);
  }

  async function discard() {
    const confirmed = await askToConfirm({
      title: "Discard this walk?",
      message: "It can't be resumed, and no report is made. To take a break, just go back.",
      confirmLabel: "Discard",
      cancelLabel: "Keep walking",
      destructive: true,
    });
    if (confirmed) await form.send("walk.discard", { walkId });
  }

  const footer = (
    <SaveButton
      form={form}
      kind="danger"
      icon="trash-outline"
      label="Discard walk"
      onPress={discard}
    />
  );
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Walk options" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="This walk" onClose={() => setOpen(false)} footer={footer}>
          <ListRow
            icon="cube-outline"
            tone="info"
            title="Units"
            subtitle="Not yet checked in this walk"
            onPress={openUnits}
          />
          <SectionTitle>About the whole walk</SectionTitle>
          <WalkEvidence subject={{ walkId }} about="About the whole walk" />
        </Sheet>
      )}
    </>
  );
}
