// A facility's home: what needs attention, the walks to do, and the way to everything else.
import { router, useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Brand, Chip, Row, Screen, Text } from "@/components";
import { useAccess, useFacility, useInterruptedWalkId, useRefresh } from "@/data";
import { useWide } from "@/hooks/use-wide";
import { SyncCapsule } from "@/session/sync-capsule";
import { FacilityRows } from "./facility-rows";
import { HomeAlerts } from "./home-alerts";
import { HomeFigures } from "./home-figures";
import { HomeWalks } from "./home-walks";

/** Drawn only once it is looked at, so that starting in a walk doesn't wait for it. */
export function HomeScreen() {
  const focused = useIsFocused();
  const walkId = useInterruptedWalkId(focused);
  useEffect(() => void (walkId && router.push(`/walk/${walkId}`)), [walkId]);

  const [stage, setStage] = useState(walkId ? "leaving" : "unseen");
  if (stage === "leaving" && !focused) setStage("unseen");
  if (stage === "unseen" && focused) setStage("seen");
  return stage === "seen" && <Home />;
}

function Home() {
  const { name } = useFacility();
  const mayWalk = useAccess("walk") === null;
  const wide = useWide();
  const refresher = useRefresh();
  const header = (
    <>
      <Row wrap style={styles.top}>
        {wide ? (
          <Text variant="title" role="heading">
            Home
          </Text>
        ) : (
          <Brand />
        )}
        {!wide && <SyncCapsule />}
      </Row>
      <Row>
        <Chip
          menu
          label={name}
          aria-label={`${name}, change facility`}
          onPress={() => router.push("/facilities")}
        />
      </Row>
    </>
  );
  return (
    <Screen header={header} refresher={refresher} testID="home-screen">
      <HomeAlerts />
      <HomeFigures />
      {mayWalk && <HomeWalks />}
      <FacilityRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: "space-between" },
});
