// Whether the keypad leaves so little room that the cards above it must give up size.
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLargeText } from "@/hooks/use-large-text";

const ROOMY_HEIGHT = 750;

export function useShortWindow(enough = ROOMY_HEIGHT): boolean {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return useLargeText() || height - top - bottom < enough;
}
