// Whether the system's text is so large that a row must give up its ornaments to fit its words.
import { useWindowDimensions } from "react-native";

export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.3;
}
