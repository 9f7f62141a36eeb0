// A notice that stays on the screen for as long as it is true.
import { StyleSheet } from "react-native";
import { space, type Tone } from "@/theme";
import { Button } from "./button";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";

export interface Action {
  label: string;
  onPress: () => void;
}

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
  info: "information-circle",
  violet: "information-circle",
  neutral: "information-circle",
};

interface Props {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: Action;
  testID?: string;
}

export function Banner({ tone, title, message, icon = TONE_ICONS[tone], action, testID }: Props) {
  return (
    <Card tone={tone} tinted testID={testID} style={styles.banner}>
      <Row
        accessible
        role={tone === "danger" ? "alert" : "status"}
        aria-live="polite"
        gap="md"
        style={styles.words}
      >
        <Icon name={icon} size={22} tone={tone} />
        <Column grow style={styles.lines}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" muted={false}>
              {message}
            </Text>
          ) : null}
        </Column>
      </Row>
      {action && <Button kind="secondary" size="compact" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  lines: { gap: 2 },
});
