// The lock check: one door at a time, and one tap for each door that is as expected.
import { lastCheck, standingCheck, verdictOn } from "@walkthrough/core";
import { memo, useEffect, useRef, useState, type ReactNode, type RefObject } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { Pinned, Screen } from "@/components";
import type { Action } from "@/components/banner";
import { space } from "@/theme";
import { useOpenWalk } from "@/walks/open-walk";
import { DoorCard } from "./door-card";
import { DoorKeys } from "./door-keys";
import { DoorSheet } from "./door-sheet";
import { JumpSheet } from "./jump-sheet";
import { LastDoor } from "./last-door";
import { RouteEnd } from "./route-end";
import { useDoor } from "./use-door";

interface Props {
  header: ReactNode;
  /** Where to go once the doors are done. */
  onward: Action;
}

export const LockCheck = memo(function LockCheck({ header, onward }: Props) {
  const body = useRef<ScrollView>(null);
  const [jumping, setJumping] = useState(false);
  const footer = <DoorKeys onward={onward} onJump={() => setJumping(true)} />;
  return (
    <Screen header={header} footer={footer} scrollRef={body} testID="walk-doors">
      {/* The door must be read with no scrolling, however large the text. */}
      <Pinned style={styles.doors}>
        <Doors body={body} />
      </Pinned>
      {jumping && <JumpSheet onClose={() => setJumping(false)} />}
    </Screen>
  );
});

/** The door at hand, over the one just checked. */
function Doors({ body }: { body: RefObject<ScrollView | null> }) {
  const { walk, place } = useOpenWalk();
  const door = useDoor();
  const { unitId } = door;
  const last = lastCheck(walk);
  const [detailsOf, setDetailsOf] = useState<string>();

  // A finding's photos can push the door out of view, and the next one must not be tapped unseen.
  const mayHaveScrolled = useRef(false);
  useEffect(() => {
    if (mayHaveScrolled.current) body.current?.scrollTo({ y: 0, animated: false });
    mayHaveScrolled.current = last !== undefined && verdictOn(last) !== null;
  }, [body, unitId, last]);

  return (
    <>
      {unitId ? (
        <DoorCard
          door={door}
          check={standingCheck(walk, unitId)}
          onDetails={() => setDetailsOf(unitId)}
        />
      ) : (
        <RouteEnd walk={walk} reversed={place.heading.reversed} onGoTo={door.goTo} />
      )}
      {last && <LastDoor check={last} onDetails={setDetailsOf} />}
      {detailsOf && (
        <DoorSheet walkId={walk.id} unitId={detailsOf} onClose={() => setDetailsOf(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  doors: { gap: space.sm },
});
