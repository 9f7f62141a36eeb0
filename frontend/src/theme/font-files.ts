// The three weights of Inter that the app uses, and the icon font, by family name.
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { fonts } from "./tokens";

export const FONT_FILES: Record<string, string | number> = {
  [fonts.medium]: Inter_500Medium,
  [fonts.bold]: Inter_700Bold,
  [fonts.heavy]: Inter_800ExtraBold,
  ...Ionicons.font,
};
