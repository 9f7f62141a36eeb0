// What every form field shares: the label above it, and the hint or error below.
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function Field(props: FieldProps & { aside?: ReactNode; children: ReactNode }) {
  const { label, hint, error, aside, children } = props;
  return (
    <Column style={styles.field}>
      <Row style={styles.top}>
        <Text variant="label">{label}</Text>
        {aside}
      </Row>
      {children}
      {error ? <FieldError>{error}</FieldError> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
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
  field: { marginTop: space.sm },
  top: { justifyContent: "space-between" },
});
