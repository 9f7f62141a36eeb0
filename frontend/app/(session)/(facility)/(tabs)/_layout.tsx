// Keeps each tab's search and scroll position. The bar itself is drawn by the layout above.
import { Tabs } from "expo-router/js-tabs";

export default function TabsLayout() {
  return (
    <Tabs tabBar={() => null} screenOptions={{ headerShown: false }}>
      {/* Home decides whether to reopen a walk, which it must do as the app starts or not at all. */}
      <Tabs.Screen name="index" options={{ lazy: false }} />
    </Tabs>
  );
}
