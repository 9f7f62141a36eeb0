// What stays put while a screen scrolls. Its text grows less with the system's setting, as that of
// the system's own bars does, or it would leave no room for the rest.
import { createContext } from "react";
import { View, type ViewProps } from "react-native";

const PINNED_TEXT_SCALE = 1.3;

/** The most that text may grow here. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

export function Pinned({ children, ...view }: ViewProps) {
  return (
    <View {...view}>
      <TextScaleLimit value={PINNED_TEXT_SCALE}>{children}</TextScaleLimit>
    </View>
  );
}
