// Leaves the current screen, even one that was opened straight from its address.
import { router } from "expo-router";

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
