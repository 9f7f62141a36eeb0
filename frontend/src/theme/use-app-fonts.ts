// Loads the fonts on a phone, where text that is drawn before its font keeps the wrong one.
import { useFonts } from "expo-font";
import { FONT_FILES } from "./font-files";

/** True once text can be drawn. If loading fails, the system's font serves. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
