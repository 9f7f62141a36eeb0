// Two buttons that share a line, and stack when their words don't fit.
import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components";

export function ButtonPair({ children }: { children: ReactNode }) {
  return (
    <Row wrap>
      {Children.map(children, (button) => button && <View style={styles.half}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, maxWidth: "100%" },
});
