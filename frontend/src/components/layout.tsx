// Rows and columns spaced on the theme's scale.
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/theme";

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = "sm", grow, style, ...rest }: Props) {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Column {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});
