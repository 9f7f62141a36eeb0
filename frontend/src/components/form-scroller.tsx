// A scroll view that keeps the field being typed in visible as the keyboard takes its room away.
// KeyboardAvoidingView only shrinks it, and iOS then leaves a multi-line field where it was.
import {
  createContext,
  use,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent, type ViewProps } from "react-native";
import { space } from "@/theme";
import { PullToRefresh, type Refresher } from "./pull-to-refresh";

const FocusedField = createContext<(field: View | null) => void>(() => {});

/** Gives a field the way to say that it has the focus, and with null that it has lost it. */
export const useFocusedField = () => use(FocusedField);

interface Props {
  ref?: Ref<ScrollView>;
  style?: ViewProps["style"];
  contentStyle: ViewProps["style"];
  refresher?: Refresher;
  children: ReactNode;
}

export function FormScroller({ ref, style, contentStyle, refresher, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View>(null);
  const offset = useRef(0);
  const setFocused = useCallback((field: View | null) => void (focused.current = field), []);
  useImperativeHandle(ref, () => scroller.current!, []);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_left, top, _width, height) => {
      // A field that is taller than the room shows its start.
      const y = Math.min(top, top + height + space.sm - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={reveal}
      refreshControl={refresher && <PullToRefresh {...refresher} />}
      style={style}
      contentContainerStyle={styles.fill}
    >
      <View ref={content} collapsable={false} style={[styles.fill, contentStyle]}>
        <FocusedField value={setFocused}>{children}</FocusedField>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
