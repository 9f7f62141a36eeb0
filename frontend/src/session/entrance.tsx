// The frame of the screens that come before the app: the mark, a title, and buttons under the thumb.
import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import { Column, Screen, Text } from "@/components";
import { radius, size, space } from "@/theme";
import icon from "../../assets/icon.png";

interface Props {
  title: string;
  line: string;
  /** Notices, shown above the buttons. */
  children?: ReactNode;
  buttons: ReactNode;
}

export function Entrance({ title, line, children, buttons }: Props) {
  return (
    <Screen footer={<Column style={[styles.narrow, styles.buttons]}>{buttons}</Column>}>
      <Column gap="xl" style={[styles.narrow, styles.hero]}>
        <Image source={icon} aria-hidden style={styles.mark} />
        <Column>
          <Text variant="title" role="heading" centered>
            {title}
          </Text>
          <Text muted centered>
            {line}
          </Text>
        </Column>
      </Column>
      <Column style={styles.narrow}>{children}</Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrow: { width: "100%", maxWidth: size.dialog, alignSelf: "center" },
  hero: { flexGrow: 1, justifyContent: "center", paddingVertical: space.xxl },
  mark: { width: 104, height: 104, alignSelf: "center", borderRadius: radius.xl },
  buttons: { paddingBottom: space.lg },
});
