// The units, from inside a walk.
import { useLocalSearchParams } from "expo-router";
import { UnitsScreen } from "@/units/units-screen";

export default function WalkUnitsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UnitsScreen key={id} walkId={id} />;
}
