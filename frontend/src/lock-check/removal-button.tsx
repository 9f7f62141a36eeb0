// Takes the place of "As expected" at a door whose overlock must come off.
import type { Unit } from "@walkthrough/core";
import { Button } from "@/components";
import { useAccess } from "@/data";
import { useOverlock } from "@/delinquency/use-overlock";

export function RemovalButton({ walkId, unit }: { walkId: string; unit: Unit }) {
  const { removeOverlock } = useOverlock(walkId);
  // The key stays, switched off, so that the keys above it don't slide under the thumb.
  if (useAccess("overlock")) {
    return <Button size="large" kind="secondary" label="Tap what you see" disabled />;
  }
  return (
    <Button
      size="large"
      kind="danger"
      icon="lock-open"
      label="Remove overlock"
      onPress={() => removeOverlock(unit)}
    />
  );
}
