// Asks before a form with unsaved changes is left, by our back button, the bottom bar,
// the iOS swipe, Android's Back, or a browser's Back or Reload.
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useRef } from "react";
import { askToDiscard } from "@/components/confirm";
import { useBrowserBack, useUnloadWarning } from "@/device/browser-exits";
import { goBack } from "@/utils/go-back";

/** Returns a function to call after saving, so that the next navigation passes without asking. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await askToDiscard())) navigation.dispatch(data.action);
    saved.current = false;
  });
  useBrowserBack(unsaved ? goBack : null);
  useUnloadWarning(unsaved);

  return useCallback(() => {
    saved.current = true;
  }, []);
}
