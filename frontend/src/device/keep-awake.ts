// Keeps the screen on for as long as the calling component is shown.
import { useKeepAwake } from "expo-keep-awake";

export function useStayAwake(): void {
  // Releasing a lock that a browser never granted would otherwise throw.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
