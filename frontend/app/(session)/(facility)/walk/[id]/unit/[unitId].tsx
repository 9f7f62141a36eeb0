// One unit, from inside a walk.
import { useLocalSearchParams } from "expo-router";
import { UnitScreen } from "@/units/unit-screen";

export default function WalkUnitRoute() {
  const { id, unitId } = useLocalSearchParams<{ id: string; unitId: string }>();
  return <UnitScreen key={unitId} id={unitId} walkId={id} />;
}
