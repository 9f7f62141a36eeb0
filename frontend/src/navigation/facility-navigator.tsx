// The stack of a facility's screens. The tab bar stands outside it, so it stays on pushed screens.
import { Stack, usePathname } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useWide } from "@/hooks/use-wide";
import { TabBar } from "./tab-bar";
import { tabOf } from "./tabs";

export function FacilityNavigator() {
  const tab = tabOf(usePathname());
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const coveredEdge = tab && (wide ? "left" : "bottom");
  const screenInsets = useMemo(
    () => (coveredEdge ? { ...insets, [coveredEdge]: 0 } : insets),
    [insets, coveredEdge],
  );
  return (
    <View style={[styles.fill, wide && styles.beside]}>
      <View role="main" style={styles.fill}>
        <SafeAreaInsetsContext value={screenInsets}>
          <Stack screenOptions={{ headerShown: false }} />
        </SafeAreaInsetsContext>
      </View>
      {tab && <TabBar current={tab} rail={wide} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: "row-reverse" },
});
