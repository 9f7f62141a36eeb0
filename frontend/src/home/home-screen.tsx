// A facility's home: what needs attention, the walks to do, and the way to everything else.
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { Brand, Chip, Row, Screen, Text } from "@/components";
import { useAccess, useFacility, useRefresh } from "@/data";
import { useWide } from "@/hooks/use-wide";
import { SyncCapsule } from "@/session/sync-capsule";
import { FacilityRows } from "./facility-rows";
import { HomeAlerts } from "./home-alerts";
import { HomeFigures } from "./home-figures";
import { HomeWalks } from "./home-walks";

export function HomeScreen() {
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
