// What a screen shows in place of content: nothing yet, still loading, or failed.
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { size, space, usePalette, type Tone } from "@/theme";
import type { Action } from "./banner";
import { Button } from "./button";
import { RoundIcon, type IconName } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";

interface Words {
  title: string;
  help?: string;
}

export function EmptyState(props: Words & { icon: IconName; tone?: Tone; action?: Action }) {
  const { icon, tone = "neutral", ...rest } = props;
  return <State {...rest} figure={<RoundIcon name={icon} tone={tone} size={64} />} />;
}

export function LoadingState({ title = "Loading…", help }: Partial<Words>) {
  const color = usePalette().tones.accent.ink;
  const spinner = <ActivityIndicator size="large" color={color} aria-label={title} />;
  return <State title={title} help={help} figure={spinner} />;
}

export function ErrorState(props: Partial<Words> & { onRetry: () => void }) {
  const { title = "That didn't load", help = "Check your connection and try again." } = props;
  const action = { label: "Retry", onPress: props.onRetry };
  return <EmptyState icon="alert" tone="danger" title={title} help={help} action={action} />;
}

function State({ figure, title, help, action }: Words & { figure: ReactNode; action?: Action }) {
  return (
    <Column gap="lg" style={styles.state}>
      {figure}
      <Column gap="xs" aria-live="polite" style={styles.words}>
        <Text variant="large" centered>
          {title}
        </Text>
        {help ? (
          <Text muted centered>
            {help}
          </Text>
        ) : null}
      </Column>
      {action && <Button kind="secondary" {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  words: { width: "100%", maxWidth: size.dialog },
  action: { paddingHorizontal: space.xl },
});
