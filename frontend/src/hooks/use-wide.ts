// Whether the window is wide enough for the side rail and split lists.
import { useWindowDimensions } from "react-native";
import { size } from "@/theme";

export function useWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}
