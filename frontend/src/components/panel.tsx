// The raised panel of a dialog or a sheet, over a scrim that closes it.
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { neverFocused } from "@/device/dialog-focus";
import { radius, size, space, themedStyles } from "@/theme";
import { FormScroller } from "./form-scroller";
import { Column } from "./layout";
import { Pinned } from "./pinned";
import { Text } from "./text";

export interface PanelProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False for a body that scrolls by itself. The panel then takes the full height. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Panel(props: PanelProps & { docked?: boolean; corner?: ReactNode }) {
  const { title, onClose, footer, scroll = true, children, docked, corner } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={docked ? -bottom : 0}
      style={styles.scrim}
    >
      <View
        style={[
          docked ? styles.docked : styles.centered,
          { paddingTop: top + (docked ? space.sm : space.xl) },
        ]}
      >
        <Pressable
          ref={neverFocused}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Column
          gap="md"
          grow={!scroll}
          style={[
            styles.panel,
            docked && styles.sheet,
            docked && { paddingBottom: bottom + space.lg },
          ]}
        >
          <Pinned style={styles.top}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {corner}
          </Pinned>
          {scroll ? (
            <FormScroller style={styles.scroller} contentStyle={styles.body}>
              {children}
            </FormScroller>
          ) : (
            <Column grow style={styles.inset}>
              {children}
            </Column>
          )}
          {footer ? <Pinned style={styles.inset}>{footer}</Pinned> : null}
        </Column>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ scrim, raised, border }) => ({
  scrim: { flex: 1, backgroundColor: scrim },
  centered: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.xl },
  docked: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  panel: {
    width: "100%",
    maxWidth: size.dialog,
    flexShrink: 1,
    paddingVertical: space.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: raised,
  },
  sheet: {
    maxWidth: size.column,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  top: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    justifyContent: "space-between",
    paddingHorizontal: space.lg,
  },
  scroller: { flexGrow: 0 },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: 2 },
  inset: { gap: space.sm, paddingHorizontal: space.lg },
}));
