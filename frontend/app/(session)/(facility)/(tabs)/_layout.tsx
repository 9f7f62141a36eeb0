// Keeps each tab's search and scroll position. The bar itself is drawn by the layout above.
import { Tabs } from "expo-router/js-tabs";

export default function TabsLayout() {
  return <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />;
}
