// One unit.
import { useLocalSearchParams } from "expo-router";
import { UnitScreen } from "@/units/unit-screen";

export default function UnitRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UnitScreen key={id} id={id} />;
}
