// Any number of choices among a few, as chips.
import { Chip, Field, Row } from "@/components";

export const toggled = <Value,>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((each) => each !== value) : [...values, value];

interface Props<Value> {
  label: string;
  options: readonly Value[];
  nameOf?: (value: Value) => string;
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  hint?: string;
  error?: string;
}

export function MultiChoiceField<Value extends string>(props: Props<Value>) {
  const { options, nameOf = String, values, onChange, ...field } = props;
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={nameOf(option)}
            selected={values.includes(option)}
            onPress={() => onChange(toggled(values, option))}
          />
        ))}
      </Row>
    </Field>
  );
}
