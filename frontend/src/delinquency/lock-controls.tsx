// The one lock action that a unit allows now, and what must be known before taking it.
import { overlockObstacle, removalObstacle, shutOutReason } from "@walkthrough/core";
import { GuardedButton } from "@/access/guarded";
import { Banner } from "@/components";
import { useFacility, type UnitView } from "@/data";
import { refusalOf } from "@/units/statuses";
import { useOverlock } from "./use-overlock";

interface Props {
  unit: UnitView;
  walkId?: string;
}

export function LockButton({ unit, walkId }: Props) {
  const facility = useFacility();
  const { overlock, removeOverlock } = useOverlock(walkId);
  if (!removalObstacle(unit)) {
    return (
      <GuardedButton
        action="overlock"
        kind={shutOutReason(unit) ? "primary" : "secondary"}
        icon="lock-open-outline"
        label="Remove overlock"
        onPress={() => removeOverlock(unit)}
      />
    );
  }
  if (unit.daysPastDue < 1) return null;
  return (
    <GuardedButton
      action="overlock"
      obstacle={overlockObstacle(unit, facility)}
      kind="danger"
      icon="lock-closed-outline"
      label="Overlock"
      onPress={() => overlock(unit)}
    />
  );
}

export function LockNotices({ unit }: { unit: UnitView }) {
  const refusal = refusalOf(unit);
  const shutOut = shutOutReason(unit);
  return (
    <>
      {refusal && <Banner tone="danger" title={refusal.title} message={refusal.reason} />}
      {shutOut ? <Banner tone="danger" title="Remove the overlock" message={shutOut} /> : null}
    </>
  );
}
