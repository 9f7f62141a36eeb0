// Decides from the session which screens exist: sign-in, the facility picker, or a facility's own.
import { Stack } from "expo-router";
import { EmptyState, ErrorState, LoadingState, Screen, toast } from "@/components";
import { useCurrentFacility, useSession, useSyncEvents } from "@/data";
import { useKeptAddress } from "@/device/kept-address";
import { WelcomeBackScreen } from "./welcome-back-screen";

export function SessionNavigator() {
  const session = useSession();
  useKeptAddress(
    session.status === "signed_in"
      ? !session.confirmed
      : ["starting", "other_tab", "broken"].includes(session.status),
  );

  // Screens that stand in for the navigator redirect nowhere, so it opens where the reload was.
  switch (session.status) {
    case "starting":
      return (
        <Screen>
          <LoadingState title="Opening…" />
        </Screen>
      );
    case "other_tab":
      return (
        <Screen>
          <EmptyState
            icon="copy-outline"
            tone="info"
            title="Walkthrough is open in another tab"
            help="Carry on there, or close that tab and try again here."
            action={{ label: "Try again", onPress: session.retry }}
          />
        </Screen>
      );
    case "broken":
      return (
        <Screen>
          <ErrorState
            title="Walkthrough can't open"
            help={session.message}
            onRetry={session.retry}
          />
        </Screen>
      );
    case "signed_in":
      return session.confirmed ? <SignedIn /> : <WelcomeBackScreen />;
    default:
      return <Routes signedIn={false} atFacility={false} />;
  }
}

function SignedIn() {
  useSyncEvents(({ kind, message }) =>
    kind === "unavailable" ? toast.warning(message) : toast.error(message),
  );
  return <Routes signedIn atFacility={useCurrentFacility() !== null} />;
}

function Routes({ signedIn, atFacility }: { signedIn: boolean; atFacility: boolean }) {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={atFacility}>
        <Stack.Screen name="(facility)" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="facilities" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
