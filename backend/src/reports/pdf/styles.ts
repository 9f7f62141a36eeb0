// The page's measurements and its type scale, in points.
import { INK, MUTED } from "../palette";
import type { Style } from "./type";

/** US Letter. */
export const PAGE = { width: 612, height: 792, left: 48, top: 66, bottom: 736 };
export const WIDTH = PAGE.width - 2 * PAGE.left;

/** Entries hang their text here, clear of the tag at the left. */
export const INDENT = 54;

export const TYPE = {
  title: { size: 24, leading: 29, color: INK, bold: true },
  figure: { size: 17, leading: 22, color: INK, bold: true },
  heading: { size: 13, leading: 18, color: INK, bold: true },
  lead: { size: 11, leading: 16, color: MUTED },
  strong: { size: 9.5, leading: 14, color: INK, bold: true },
  body: { size: 9.5, leading: 14, color: INK },
  small: { size: 8, leading: 12, color: MUTED },
  label: { size: 7, leading: 12, color: MUTED, bold: true, tracking: 0.5 },
} satisfies Record<string, Style>;
