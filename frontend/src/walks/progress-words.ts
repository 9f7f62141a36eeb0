// Progress as the screens write it.
import { formatCount } from "@walkthrough/core";

/** "412/1,200" */
export const outOf = (done: number, total: number): string =>
  `${formatCount(done)}/${formatCount(total)}`;
