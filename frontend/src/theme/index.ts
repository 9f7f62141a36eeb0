// The look of the app: its tokens and the hooks that follow the chosen palette.
export {
  ThemeProvider,
  themedStyles,
  useInks,
  usePalette,
  usePaletteChoice,
  useTints,
} from "./theme";
export { fonts, radius, size, space, textStyles, type PaletteName, type Tone } from "./tokens";
