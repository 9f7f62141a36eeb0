// Switches between Night and Sunlight in one tap.
import { usePaletteChoice } from "@/theme";
import { IconButton } from "./button";

export function PaletteButton() {
  const { name, choose } = usePaletteChoice();
  return name === "night" ? (
    <IconButton
      icon="sunny-outline"
      label="Switch to Sunlight"
      onPress={() => choose("sunlight")}
    />
  ) : (
    <IconButton icon="moon-outline" label="Switch to Night" onPress={() => choose("night")} />
  );
}
