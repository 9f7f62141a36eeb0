// The five tabs: along the bottom on a phone, down the side on a wide window.
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Brand, Icon, Text, Touchable } from "@/components";
import { radius, size, space, themedStyles } from "@/theme";
import { openTab } from "./open-tab";
import { RailFoot } from "./rail-foot";
import { TABS, type Tab } from "./tabs";

export function TabBar({ current, rail }: { current: Tab; rail: boolean }) {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const safe = rail ? { paddingTop: top, paddingLeft: left } : undefined;
  return (
    <View
      role="navigation"
      style={[rail ? styles.rail : styles.bar, { paddingBottom: bottom }, safe]}
    >
      {rail && (
        <View style={styles.brand}>
          <Brand />
        </View>
      )}
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {TABS.map((tab) => {
          const selected = tab === current;
          const tone = selected ? "accent" : undefined;
          return (
            <Touchable
              key={tab.label}
              role="tab"
              aria-label={tab.label}
              aria-selected={selected}
              onPress={() => openTab(tab.href)}
              style={rail ? [styles.railTab, selected && styles.selected] : styles.barTab}
            >
              <Icon name={selected ? tab.icon : `${tab.icon}-outline`} size={22} tone={tone} />
              <Text
                variant={rail ? "strong" : "small"}
                muted
                tone={tone}
                maxFontSizeMultiplier={1.3}
              >
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {rail && <RailFoot />}
    </View>
  );
}

const useStyles = themedStyles(({ bar, border, tones }) => ({
  bar: { backgroundColor: bar, borderTopWidth: 1, borderColor: border },
  barTabs: { flexDirection: "row", paddingHorizontal: space.xs },
  barTab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 10 },
  rail: { width: size.rail, backgroundColor: bar, borderRightWidth: 1, borderColor: border },
  brand: { paddingLeft: space.xl, paddingVertical: space.xl },
  railTabs: { gap: space.xs, paddingHorizontal: space.md },
  railTab: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: tones.accent.fill },
}));
