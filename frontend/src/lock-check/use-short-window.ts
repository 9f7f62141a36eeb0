// Whether the keypad leaves so little room that the cards above it must give up size.
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const ROOMY_HEIGHT = 750;

export function useShortWindow(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < ROOMY_HEIGHT;
}
