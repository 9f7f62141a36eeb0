// The lock check: one door at a time, and one tap for each door that is as expected.
import {
  doorCheck,
  doorPrompt,
  doorsAhead,
  END_OF_ROUTE,
  headingTo,
  lastCheck,
  standingCheck,
  verdictOn,
  type Heading,
  type Sight,
  type UnitCheck,
  type Walk,
} from "@walkthrough/core";
import { useEffect, useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { Screen } from "@/components";
import type { Action } from "@/components/banner";
import { useFacility, useFindings, useUnitsById, type useSubmit } from "@/data";
import { haptics } from "@/device/haptics";
import { DoorCard } from "./door-card";
import { DoorKeys } from "./door-keys";
import { DoorSheet } from "./door-sheet";
import { JumpSheet } from "./jump-sheet";
import { LastDoor } from "./last-door";
import { RouteEnd } from "./route-end";

const DOORS_PREVIEWED = 3;

interface Props {
  header: ReactNode;
  walk: Walk;
  heading: Heading;
  /** Where to go once the doors are done. */
  onward: Action;
  save: ReturnType<typeof useSubmit>;
  onHeading: (heading: Heading) => void;
}

export function LockCheck({ header, walk, heading, onward, save, onHeading }: Props) {
  const facility = useFacility();
  const units = useUnitsById();
  const findings = useFindings();
  const [jumping, setJumping] = useState(false);
  const [detailsOf, setDetailsOf] = useState<string>();

  const walkId = walk.id;
  const [unitId, ...ahead] = doorsAhead(walk, heading, 1 + DOORS_PREVIEWED);
  const unit = unitId ? units.get(unitId) : undefined;
  const prompt = unit && doorPrompt(unit, facility);
  const shown = findings.filter((finding) => finding.unitId === unitId);
  const last = lastCheck(walk);
  const goTo = (id: string) => onHeading(headingTo(walk, id, heading.reversed));

  // A finding's photos can push the door out of view, and the next one must not be tapped unseen.
  const body = useRef<ScrollView>(null);
  const mayHaveScrolled = useRef(false);
  useEffect(() => {
    if (mayHaveScrolled.current) body.current?.scrollTo({ y: 0, animated: false });
    mayHaveScrolled.current = last !== undefined && verdictOn(last) !== null;
  }, [unitId, last]);

  async function record(seen: Sight | undefined) {
    if (!unitId) return;
    const data = unit && seen ? doorCheck(walkId, unit, facility, seen, shown) : null;
    const saved = await save("walk.checkUnit", data ?? { walkId, unitId, seen });
    if (!saved.ok) return;
    const found = verdictOn({ expected: null, seen: null, standing: null, ...saved.value.data });
    (found ? haptics.fail : haptics.pass)();
  }

  async function undo({ id: checkId, unitId }: UnitCheck) {
    const uncovered = walk.checks.get(unitId)?.at(-2);
    const saved = await save("walk.undoCheck", { walkId, unitId, checkId });
    if (!saved.ok) return;
    haptics.tap();
    onHeading({ ...heading, unitId, checkId: uncovered?.id ?? null });
  }

  const footer = (
    <DoorKeys
      walkId={walkId}
      unit={unit}
      prompt={prompt}
      onward={unitId ? undefined : onward}
      onSight={record}
      onSkip={() => goTo(ahead[0] ?? END_OF_ROUTE)}
      onJump={() => setJumping(true)}
    />
  );
  return (
    <Screen header={header} footer={footer} scrollRef={body} testID="walk-doors">
      {unitId ? (
        <DoorCard
          unit={unit}
          prompt={prompt}
          check={standingCheck(walk, unitId)}
          findings={shown}
          ahead={ahead.map((id) => units.get(id))}
          onDetails={() => setDetailsOf(unitId)}
        />
      ) : (
        <RouteEnd walk={walk} reversed={heading.reversed} onGoTo={goTo} />
      )}
      {last && (
        <LastDoor
          check={last}
          unit={units.get(last.unitId)}
          onUndo={undo}
          onDetails={setDetailsOf}
        />
      )}
      {detailsOf && (
        <DoorSheet walkId={walkId} unitId={detailsOf} onClose={() => setDetailsOf(undefined)} />
      )}
      {jumping && (
        <JumpSheet
          walk={walk}
          heading={heading}
          onHeading={onHeading}
          onClose={() => setJumping(false)}
        />
      )}
    </Screen>
  );
}
