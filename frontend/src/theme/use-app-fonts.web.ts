// A browser holds text back until its font has come, so the app starts while they load.
import { Asset } from "expo-asset";
import { FONT_FILES } from "./font-files";
import type * as native from "./use-app-fonts";

for (const [family, file] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: "block" });
  document.fonts.add(face);
  // If loading fails, the system's font serves.
  face.load().catch(() => undefined);
}

export const useAppFonts: typeof native.useAppFonts = () => true;
