// The root of the app.
import { Slot } from "expo-router";
import { AppFrame } from "@/navigation/app-frame";

export { CrashScreen as ErrorBoundary } from "@/components";

export default function RootLayout() {
  return (
    <AppFrame>
      <Slot />
    </AppFrame>
  );
}
