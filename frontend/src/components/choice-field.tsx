// One choice among a few, as chips under a label.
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

export function ChoiceField<T>(props: ChoiceProps<T> & FieldProps) {
  const { label, hint, error, options, value, onChange } = props;
  return (
    <Field label={label} hint={hint} error={error}>
      <Row role="radiogroup" aria-label={label} wrap>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
