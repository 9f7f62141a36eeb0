// Where the browser's sign-in popup lands. It hands the address to the app's window, which closes it.
import { router } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect } from "react";
import { LoadingState, Screen } from "@/components";

export function SsoReturnScreen() {
  useEffect(() => {
    if (maybeCompleteAuthSession().type === "failed") router.replace("/");
  }, []);

  return (
    <Screen>
      <LoadingState title="Signing in…" help="You can close this window if it stays open." />
    </Screen>
  );
}
