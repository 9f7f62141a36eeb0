// Hands the chosen palette to every component, and builds each file's styles once per palette.
import { createContext, use, useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { palettes, type Palette, type PaletteName } from "./tokens";

interface Choice {
  name: PaletteName;
  choose: (name: PaletteName) => void;
}

const ChoiceContext = createContext<Choice>({ name: "night", choose: () => {} });

export function ThemeProvider({ name, choose, children }: Choice & { children: ReactNode }) {
  const choice = useMemo(() => ({ name, choose }), [name, choose]);
  return <ChoiceContext value={choice}>{children}</ChoiceContext>;
}

export function usePaletteChoice(): Choice {
  return use(ChoiceContext);
}

export function usePalette(): Palette {
  return palettes[usePaletteChoice().name];
}

/** Makes a hook that returns the styles for the palette in use. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T) {
  const sheets = {
    night: StyleSheet.create(build(palettes.night)),
    sunlight: StyleSheet.create(build(palettes.sunlight)),
  };
  return function useStyles(): T {
    return sheets[usePaletteChoice().name];
  };
}
