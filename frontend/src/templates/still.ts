// Leaves what is covered as it was drawn, so that a keystroke in front of it doesn't redraw it.
import { memo, type ReactNode } from "react";

interface Props {
  covered: boolean;
  children: ReactNode;
}

export const Still = memo(
  function Still({ children }: Props) {
    return children;
  },
  (_, { covered }) => covered,
);
