// The root of the app.
import { Slot } from "expo-router";
import { StyleSheet } from "react-native";
import { GestureRoot } from "@/device/gesture-root";
import { AppFrame } from "@/navigation/app-frame";

export { CrashScreen as ErrorBoundary } from "@/components";

export default function RootLayout() {
  return (
    <GestureRoot style={styles.fill}>
      <AppFrame>
        <Slot />
      </AppFrame>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
