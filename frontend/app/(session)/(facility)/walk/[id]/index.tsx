// A walk in progress.
import { useLocalSearchParams } from "expo-router";
import { WalkScreen } from "@/walks/walk-screen";

export default function WalkRoute() {
  return <WalkScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
