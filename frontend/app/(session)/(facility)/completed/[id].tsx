// A finished walk.
import { useLocalSearchParams } from "expo-router";
import { CompletedWalkScreen } from "@/reports/completed-walk-screen";

export default function CompletedWalkRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CompletedWalkScreen key={id} id={id} />;
}
