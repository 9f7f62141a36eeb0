// One row of a list: round icon, title, muted line, statuses, a figure and a chevron.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { space, type Tone } from "@/theme";
import { Card } from "./card";
import { Icon, RoundIcon, type IconName } from "./icon";
import { Row } from "./layout";
import { StatusCapsule, type Status } from "./status-capsule";
import { Text } from "./text";

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown under the subtitle. */
  status?: Status | Status[];
  /** A refusal's reason. It turns the row red. */
  error?: string | null;
  figure?: string;
  /** Shown at the right. In a row that can be pressed it must not be a control itself. */
  trailing?: ReactNode;
  /** The row whose detail is open beside the list. */
  selected?: boolean;
  /** Has no card of its own, as the head of one that holds more. */
  bare?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow(props: Props) {
  const { title, subtitle, icon, tone, error, figure, trailing, selected, onPress, testID } = props;
  const statuses = [props.status ?? []].flat();
  const large = useLargeText();
  const amount = figure ? <Text variant="strong">{figure}</Text> : null;
  const outline = selected ? "accent" : undefined;
  return (
    <Card
      tone={error ? "danger" : outline}
      aria-current={selected}
      onPress={onPress}
      testID={testID}
      style={[styles.row, props.bare && styles.bare]}
    >
      {icon && !large && <RoundIcon name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {large && amount}
        {error ? (
          <Text variant="caption" tone="danger">
            {error}
          </Text>
        ) : null}
        {statuses.length > 0 && (
          <Row wrap gap="xs" style={styles.statuses}>
            {statuses.map((status) => (
              <StatusCapsule key={status.label} {...status} />
            ))}
          </Row>
        )}
      </View>
      {!large && amount}
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  bare: { padding: 0, borderWidth: 0, backgroundColor: "transparent" },
  words: { flex: 1 },
  statuses: { marginTop: space.xs },
});
