// The two kinds of screen heading: a list's large title, and a detail's with its back button.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { goBack } from "@/utils/go-back";
import { IconButton } from "./button";
import { Row } from "./layout";
import { useInDetailPane } from "./split-view";
import { Text } from "./text";

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** Shown at the right. */
  action?: ReactNode;
}

export function ListHeader(props: Props) {
  return <Header {...props} variant="title" />;
}

export function DetailHeader({ onBack = goBack, ...rest }: Props & { onBack?: () => void }) {
  const back = <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />;
  return <Header {...rest} variant="heading" lead={useInDetailPane() ? null : back} />;
}

function Header(props: Props & { variant: "title" | "heading"; lead?: ReactNode }) {
  const { title, subtitle, action, variant, lead } = props;
  return (
    <Row gap="md">
      {lead}
      <View style={styles.words}>
        <Text variant={variant} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
