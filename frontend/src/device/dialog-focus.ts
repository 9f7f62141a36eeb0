// A phone moves the focus into a modal window, and back out, by itself. See the web twin.
import type { Ref } from "react";
import type { View } from "react-native";

/** A ref for a dialog's harmless way out, which has the focus from the moment that it opens. */
export const useOpeningFocus = (): Ref<View> => null;

/** A ref for what only a pointer should press. */
export const neverFocused: Ref<View> = null;
