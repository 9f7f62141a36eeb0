// The colours of the PDF and the email: the app's Sunlight palette, which also prints well.
import type { Tone } from "./outline/types";

export const INK = "#12141C";
export const MUTED = "#596070";
export const RULE = "#D9DDE3";
export const PANEL = "#F4F6F8";

/** `text` is legible on `tint` and on white. `solid` is for charts. */
export const TONES: Record<Tone, { text: string; tint: string; solid: string }> = {
  good: { text: "#006B3A", tint: "#E1F4E9", solid: "#0B9A57" },
  bad: { text: "#B3001B", tint: "#FCE8EA", solid: "#CC1B33" },
  warning: { text: "#7A4A00", tint: "#FDF0D7", solid: "#E39A1C" },
  info: { text: "#00578A", tint: "#E2F0F9", solid: "#2B86BF" },
  quiet: { text: MUTED, tint: "#ECEFF2", solid: "#A9B0BC" },
};
