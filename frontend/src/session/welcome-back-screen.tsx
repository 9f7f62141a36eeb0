// Phones are shared, so the app names the last person before showing any of their data.
import { Button } from "@/components";
import { useSession, useUser } from "@/data";
import { Entrance } from "./entrance";
import { useSignOut } from "./use-sign-out";

export function WelcomeBackScreen() {
  const { confirm } = useSession();
  const { displayName } = useUser();
  const { signOut, busy } = useSignOut("switch");
  return (
    <Entrance
      title={`Signed in as ${displayName}`}
      line="Walks are recorded under this name. If it isn't yours, switch account first."
      buttons={
        <>
          <Button label="Continue" disabled={busy} onPress={confirm} testID="sign-in-continue" />
          <Button label="Switch account" kind="secondary" busy={busy} onPress={signOut} />
        </>
      }
    />
  );
}
