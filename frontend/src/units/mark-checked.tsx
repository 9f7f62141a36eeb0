// Counts a unit as checked in the walk under way, and offers to take that back.
import { formatTime, isChecked, standingCheck, type Unit } from "@walkthrough/core";
import { Banner, Column, FieldError, Text } from "@/components";
import { useAccess, useFacility, useWalk } from "@/data";
import { SaveButton } from "@/forms/save-button";
import { useCommand } from "@/forms/use-command";

export function MarkChecked({ unit, walkId }: { unit: Unit; walkId: string }) {
  const { timezone } = useFacility();
  const live = useWalk(walkId);
  const denied = useAccess("walk");
  const form = useCommand();
  if (!live || denied) return null;

  const door = { walkId, unitId: unit.id };
  const check = standingCheck(live.walk, unit.id);
  if (check && isChecked(live.walk, unit.id)) {
    const undo = () => form.send("walk.undoCheck", { ...door, checkId: check.id });
    return (
      <>
        <Banner
          tone="accent"
          title={`Checked at ${formatTime(check.checkedAt, timezone)}`}
          message={live.template.name}
          action={{ label: "Undo", onPress: undo }}
        />
        {form.failure ? <FieldError>{form.failure}</FieldError> : null}
      </>
    );
  }
  return (
    <Column gap="xs">
      <SaveButton
        form={form}
        icon="checkmark"
        label="Mark checked"
        onPress={() => form.send("walk.checkUnit", { ...door, rentalRef: unit.rentalRef })}
      />
      <Text variant="caption" centered>{`Counts in your walk: ${live.template.name}`}</Text>
    </Column>
  );
}
