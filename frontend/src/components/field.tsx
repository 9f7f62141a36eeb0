// What every form field shares: the label above it, and the hint or error below.
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { Icon } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

interface Props extends FieldProps {
  aside?: ReactNode;
  ref?: Ref<View>;
  children: ReactNode;
}

export function Field({ label, hint, error, aside, ref, children }: Props) {
  return (
    <View ref={ref} style={styles.field}>
      <Row style={styles.top}>
        <Text variant="label">{label}</Text>
        {aside}
      </Row>
      {children}
      {error ? <FieldError>{error}</FieldError> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({ children }: { children: string }) {
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs">
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text variant="control" tone="danger">
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm, marginTop: space.sm },
  top: { justifyContent: "space-between" },
});
