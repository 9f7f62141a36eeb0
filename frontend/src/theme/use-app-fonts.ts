// Loads the three weights of Inter that the app uses, and the icon font.
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { fonts } from "./tokens";

/** True once text can be drawn. If loading fails, the system's font serves. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.medium]: Inter_500Medium,
    [fonts.bold]: Inter_700Bold,
    [fonts.heavy]: Inter_800ExtraBold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
