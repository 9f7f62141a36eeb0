// The frame of every screen: a fixed header, a body that scrolls, and a footer within thumb reach,
// all clear of the notch, the home bar and the keyboard.
import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space } from "@/theme";
import { FormScroller } from "./form-scroller";
import { Ground } from "./ground";
import { Pinned } from "./pinned";
import type { Refresher } from "./pull-to-refresh";

interface Props {
  header?: ReactNode;
  footer?: ReactNode;
  /** False for a body that scrolls by itself, such as a FlashList. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refresher?: Refresher;
  children: ReactNode;
  testID?: string;
}

/** public/index.html finds a covered screen by this. */
const MARK = { dataSet: { screen: "" } };

export function Screen(props: Props) {
  const { header, footer, scroll = true, scrollRef, refresher, children, testID } = props;
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <Ground>
      {/* The keyboard covers the home bar, so the room kept for that is given back. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.fill}
        testID={testID}
      >
        <View {...MARK} style={[styles.fill, safe]}>
          {header ? <Pinned style={[styles.column, styles.header]}>{header}</Pinned> : null}
          {scroll ? (
            <FormScroller
              ref={scrollRef}
              refresher={refresher}
              contentStyle={[styles.column, styles.scrolled]}
            >
              {children}
            </FormScroller>
          ) : (
            <View style={[styles.column, styles.fill]}>{children}</View>
          )}
          {footer ? <Pinned style={[styles.column, styles.footer]}>{footer}</Pinned> : null}
        </View>
      </KeyboardAvoidingView>
    </Ground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  header: { gap: 10, paddingTop: space.lg, paddingBottom: 10 },
  scrolled: { paddingBottom: space.xl },
  footer: { paddingTop: space.sm, paddingBottom: space.lg },
});
