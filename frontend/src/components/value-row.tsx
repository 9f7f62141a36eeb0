// A label and its value, as listed in a detail card.
import { StyleSheet } from "react-native";
import { space, type Tone } from "@/theme";
import { Row } from "./layout";
import { Text } from "./text";

interface Props {
  label: string;
  value: string | number | null | undefined;
  tone?: Tone;
}

export function ValueRow({ label, value, tone }: Props) {
  return (
    <Row wrap style={styles.row}>
      <Text muted>{label}</Text>
      <Text variant="strong" tone={tone} selectable>
        {value ?? "—"}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between", rowGap: 0, columnGap: space.lg, paddingVertical: 2 },
});
