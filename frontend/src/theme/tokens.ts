// Every colour, size and typeface of the app. LOOK.md says how they are used.

export type Tone = "accent" | "warning" | "danger" | "info" | "violet" | "neutral";

interface ToneColors {
  /** Text and icons, or the fill of a solid button. */
  ink: string;
  /** A tint of the ink over a card. Opaque, so that a glow behind it can't lower the contrast. */
  fill: string;
  border: string;
}

export interface Palette {
  dark: boolean;
  ground: string;
  card: string;
  /** Dialogs, sheets and toasts, which hide what is under them. */
  raised: string;
  bar: string;
  border: string;
  fieldBorder: string;
  track: string;
  scrim: string;
  text: string;
  muted: string;
  /** Text on a fill of any tone's ink. */
  onInk: string;
  tones: Record<Tone, ToneColors>;
}

const night: Palette = {
  dark: true,
  ground: "#07070F",
  card: "#0C0C1EA6",
  raised: "#12122A",
  bar: "#050C0B",
  border: "#00FF8826",
  fieldBorder: "#FFFFFF5C",
  track: "#FFFFFF24",
  scrim: "#000000B8",
  text: "#FFFFFF",
  muted: "#B1B1BA",
  onInk: "#07070F",
  tones: {
    accent: { ink: "#00FF88", fill: "#0A2E2D", border: "#00FF8899" },
    warning: { ink: "#FFB84A", fill: "#2E2424", border: "#FFB84A99" },
    danger: { ink: "#FF4444", fill: "#2E1423", border: "#FF444499" },
    info: { ink: "#5CC8FF", fill: "#17263E", border: "#5CC8FF99" },
    violet: { ink: "#B98BFF", fill: "#241E3E", border: "#B98BFF99" },
    neutral: { ink: "#D4D4DC", fill: "#282839", border: "#D4D4DC80" },
  },
};

const sunlight: Palette = {
  dark: false,
  ground: "#F4F6F8",
  card: "#FFFFFF",
  raised: "#FFFFFF",
  bar: "#FFFFFF",
  border: "#C5CAD1",
  fieldBorder: "#7D8590",
  track: "#D3D7DC",
  scrim: "#0B0B1480",
  text: "#0B0B14",
  muted: "#444B57",
  onInk: "#FFFFFF",
  tones: {
    accent: { ink: "#006B3A", fill: "#DBEAE3", border: "#006B3A99" },
    warning: { ink: "#7A4A00", fill: "#FBEBCB", border: "#7A4A0099" },
    danger: { ink: "#B3001B", fill: "#F4DBDF", border: "#B3001B99" },
    info: { ink: "#00578A", fill: "#DBE7EF", border: "#00578A99" },
    violet: { ink: "#5B2BA8", fill: "#E8E1F3", border: "#5B2BA899" },
    neutral: { ink: "#39404B", fill: "#E3E4E6", border: "#39404B99" },
  },
};

export const palettes = { night, sunlight };
export type PaletteName = keyof typeof palettes;

/** The colour at the heart of each of Night's glows, and its centre and reach as screen fractions. */
export const glows = [
  { color: "#02262C", x: 0.05, y: 0.03, reach: 0.8 },
  { color: "#250444", x: 1.05, y: 0.68, reach: 0.95 },
];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 };

export const size = {
  target: 48,
  /** Buttons pressed hundreds of times in a walk. */
  thumb: 64,
  /** From this window width on, a rail replaces the bottom bar and lists split. */
  wide: 900,
  rail: 220,
  list: 380,
  column: 720,
  dialog: 440,
};

export const fonts = { medium: "Inter-Medium", bold: "Inter-Bold", heavy: "Inter-ExtraBold" };

export const textStyles = {
  display: { fontFamily: fonts.heavy, fontSize: 72, lineHeight: 84, letterSpacing: -2 },
  figure: { fontFamily: fonts.heavy, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  large: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.heavy,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.3,
    textTransform: "uppercase",
  },
} as const;
