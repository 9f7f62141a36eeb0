// The door at hand in the open walk, and the ways to leave it.
import {
  doorCheck,
  doorPrompt,
  END_OF_ROUTE,
  headingTo,
  verdictOn,
  type Sight,
} from "@walkthrough/core";
import { useFacility, useFindings, useUnitsById } from "@/data";
import { haptics } from "@/device/haptics";
import { useOpenWalk } from "@/walks/open-walk";

export function useDoor() {
  const { walk, place, doorIds, moveTo, save } = useOpenWalk();
  const facility = useFacility();
  const units = useUnitsById();

  const [unitId, ...ahead] = doorIds;
  const unit = unitId ? units.get(unitId) : undefined;
  const findings = useFindings().filter((finding) => finding.unitId === unitId);
  const goTo = (id: string) => moveTo({ heading: headingTo(walk, id, place.heading.reversed) });

  /** With no sight, a plain "Mark checked". */
  async function record(seen: Sight | undefined) {
    if (!unitId) return;
    const data = unit && seen ? doorCheck(walk.id, unit, facility, seen, findings) : null;
    const saved = await save("walk.checkUnit", data ?? { walkId: walk.id, unitId, seen });
    if (!saved.ok) return;
    const found = verdictOn({ expected: null, seen: null, standing: null, ...saved.value.data });
    (found ? haptics.fail : haptics.pass)();
  }

  return {
    /** Missing at the end of the route. */
    unitId,
    /** Missing, with `prompt`, for a unit that has left the FMS since the walk began. */
    unit,
    prompt: unit && doorPrompt(unit, facility),
    findings,
    ahead: ahead.map((id) => units.get(id)),
    record,
    goTo,
    skip: () => goTo(ahead[0] ?? END_OF_ROUTE),
  };
}

export type Door = ReturnType<typeof useDoor>;
