// React Native Web moves the focus only after a modal is drawn, so a quick key would reach the
// screen under it.
import { useEffect, useState } from "react";

const hush = (event: Event) => event.stopPropagation();

function takeFocus(control: HTMLElement | null) {
  if (!control) return;
  // A modal underneath still traps the focus, and would pull it back on hearing it move: now, or
  // later in this commit, when a field with autoFocus takes over.
  window.addEventListener("focus", hush, true);
  queueMicrotask(() => window.removeEventListener("focus", hush, true));
  control.focus();
}

export function useOpeningFocus() {
  // The modal looks for its opener too, but by then the focus has left it.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
  return takeFocus;
}

/** A modal's trap sends Tab round to anything that has a tab index, even a negative one. */
export const neverFocused = (view: HTMLElement | null) => view?.removeAttribute("tabindex");
