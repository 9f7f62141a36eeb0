// One choice among a few, as chips: labelled in a form, or as equal segments that switch a view.
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Chip } from "./chip";
import { Field, type FieldProps } from "./field";
import type { IconName } from "./icon";
import { Row } from "./layout";

interface ChoiceProps<T> {
  label: string;
  options: readonly { value: T; label: string; icon?: IconName }[];
  value: T | undefined;
  onChange: (value: T) => void;
}

export function ChoiceField<T>({ hint, error, ...choice }: ChoiceProps<T> & FieldProps) {
  return (
    <Field label={choice.label} hint={hint} error={error}>
      <Choices {...choice} />
    </Field>
  );
}

export function Segments<T>(props: ChoiceProps<T>) {
  return <Choices {...props} equal />;
}

function Choices<T>(props: ChoiceProps<T> & { equal?: boolean }) {
  const { label, options, value, onChange, equal } = props;
  return (
    <Row role="radiogroup" aria-label={label} wrap={!equal}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={equal && styles.equal}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  equal: { flex: 1, alignSelf: "stretch", paddingHorizontal: space.sm },
});
