// Asks before a form with unsaved changes is left, by our back button, the bottom bar,
// the iOS swipe or Android's Back. A browser's own Back is not caught.
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useRef } from "react";
import { askToDiscard } from "@/components/confirm";

/** Returns a function to call after saving, so that the next navigation passes without asking. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await askToDiscard())) navigation.dispatch(data.action);
    saved.current = false;
  });

  return useCallback(() => {
    saved.current = true;
  }, []);
}
