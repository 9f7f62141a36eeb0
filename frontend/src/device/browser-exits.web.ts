// Makes a browser's Back act as Android's does: it closes a sheet, and a form can ask first.
// The router would reset its screens to the earlier address without consulting any of them.
import { useEffect } from "react";
import { useSteadyCallback } from "@/hooks/use-steady-callback";

const holders: (() => void)[] = [];

// Back can't be cancelled, only undone. prepare.web.ts loads this before the router listens.
window.addEventListener("popstate", (event) => {
  const holder = holders.at(-1);
  if (!holder) return;
  event.stopImmediatePropagation();
  holder();
});

export function useBrowserBack(onBack: (() => void) | null): void {
  const held = onBack !== null;
  const back = useSteadyCallback(() => onBack?.());
  useEffect(() => {
    if (!held) return;
    let holder: (() => void) | undefined;
    // A screen that opens with its sheet is drawn just before the router writes its address.
    const timer = setTimeout(() => {
      const [entry, address] = [history.state, location.href];
      holder = () => {
        history.pushState(entry, "", address);
        back();
      };
      holders.push(holder);
    });
    return () => {
      clearTimeout(timer);
      if (holder) holders.splice(holders.indexOf(holder), 1);
    };
  }, [held, back]);
}

export function useUnloadWarning(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [unsaved]);
}
