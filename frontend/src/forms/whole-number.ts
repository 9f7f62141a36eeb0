// Reads a typed count, written as the app writes it ("1,000") or plainly.

/** NaN for anything else. `Number` alone would take "1e1" for ten and "1.000" for one. */
export const wholeNumberIn = (typed: string): number =>
  /^(\d+|\d{1,3}(,\d{3})+)$/.test(typed.trim()) ? Number(typed.replaceAll(",", "")) : NaN;
