// The Units tab, which a link can open on one status.
import { UNIT_STATUSES } from "@walkthrough/core";
import { useLocalSearchParams } from "expo-router";
import { UnitsScreen } from "@/units/units-screen";

export default function UnitsRoute() {
  const params = useLocalSearchParams<{ status?: string }>();
  const status = UNIT_STATUSES.find((known) => known === params.status);
  return <UnitsScreen key={status} status={status} />;
}
