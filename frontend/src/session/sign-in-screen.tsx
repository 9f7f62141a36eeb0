// Sign-in, its refusals, and the choice put to someone who signs in over another person's work.
import { Banner, Button, askToConfirm } from "@/components";
import { useSession } from "@/data";
import { Entrance } from "./entrance";
import { describeUnsent } from "./unsent-words";

const ADVICE: Partial<Record<string, string>> = {
  account_inactive: "Ask your administrator to turn your account back on.",
  sso_disabled: "Ask your administrator to enable single sign-on.",
};

export function SignInScreen() {
  const session = useSession();
  if (session.status === "conflict") return <OthersWork {...session} />;
  if (session.status !== "signed_out") return null;

  const { busy, error, expired, offline, signIn } = session;
  return (
    <Entrance
      title="Walkthrough"
      line="Check every door and finish every checklist, with or without a signal."
      buttons={
        <Button
          label="Sign in with SSO"
          icon="log-in-outline"
          busy={busy}
          onPress={() => signIn()}
          testID="sign-in-button"
        />
      }
    >
      {expired && (
        <Banner
          tone="info"
          title="Your session has ended"
          message="Sign in again to carry on. Your work is safe on this device."
        />
      )}
      {(offline || error?.code === "offline") && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="You're offline"
          message="Signing in needs a connection. After that, you can walk without one."
        />
      )}
      {error && error.code !== "offline" && (
        <Banner tone="danger" title={error.message} message={ADVICE[error.code]} />
      )}
    </Entrance>
  );
}

/** Counts only: what the work is about belongs to the person who did it. */
function OthersWork(props: Extract<ReturnType<typeof useSession>, { status: "conflict" }>) {
  const { unsent, busy, resolveConflict } = props;

  async function deleteAndContinue() {
    const sure = await askToConfirm({
      title: "Delete their unsent work?",
      message: `${describeUnsent(unsent)} will be lost for good.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (sure) await resolveConflict(true);
  }

  return (
    <Entrance
      title="Someone else's work is on this device"
      line="It will be sent when they sign in again. If you continue, it is deleted."
      buttons={
        <>
          <Button label="Cancel" disabled={busy} onPress={() => resolveConflict(false)} />
          <Button
            label="Delete and continue"
            kind="danger"
            busy={busy}
            onPress={deleteAndContinue}
          />
        </>
      }
    >
      <Banner tone="warning" title={`${describeUnsent(unsent)} not sent`} />
    </Entrance>
  );
}
