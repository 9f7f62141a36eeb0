// Hands the chosen palette to every component, and builds each file's styles once per palette.
import { createContext, use, useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { palettes, type Palette, type PaletteName, type Tone } from "./tokens";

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
  const sheets: { [Name in PaletteName]?: T } = {};
  const sheetFor = (name: PaletteName) =>
    (sheets[name] ??= StyleSheet.create(build(palettes[name])));
  return function useStyles(): T {
    return sheetFor(usePaletteChoice().name);
  };
}

function byTone<Style>({ tones }: Palette, styleOf: (colors: Palette["tones"][Tone]) => Style) {
  const styles = Object.entries(tones).map(([tone, colors]) => [tone, styleOf(colors)]);
  return Object.fromEntries(styles) as Record<Tone, Style>;
}

// On the web a style from a sheet is a class name, and one written in place is parsed on each draw.

/** The colours of text and icons. */
export const useInks = themedStyles((palette) => ({
  ...byTone(palette, ({ ink }) => ({ color: ink })),
  text: { color: palette.text },
  muted: { color: palette.muted },
}));

/** Each tone's fill, with its border. */
export const useTints = themedStyles((palette) =>
  byTone(palette, ({ fill, border }) => ({ backgroundColor: fill, borderColor: border })),
);
