// Holds a value still while its screen is covered, so that taps in a walk don't redraw Home.
import { useIsFocused } from "expo-router";
import { useState } from "react";

export function useWhileFocused<Value>(value: Value): Value {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (focused && held !== value) setHeld(value);
  return held;
}
