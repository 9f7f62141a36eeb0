// An optional calendar day, chosen with the platform's own picker.
import { DatePicker } from "@/device/date-picker";
import { Chip } from "./chip";
import { Field, type FieldProps } from "./field";
import { Row } from "./layout";

interface Props extends FieldProps {
  /** A day as YYYY-MM-DD, which no time zone shifts. */
  value: string | null;
  onChange: (day: string | null) => void;
  /** The facility's today, which may differ from the phone's. */
  today: string;
}

export function DateField({ value, onChange, today, ...field }: Props) {
  return (
    <Field {...field}>
      <Row wrap>
        <DatePicker label={field.label} value={value} today={today} onChange={onChange} />
        {value === null ? (
          <Chip
            label="Today"
            aria-label={`${field.label}: today`}
            onPress={() => onChange(today)}
          />
        ) : (
          <Chip label="Clear" aria-label={`Clear ${field.label}`} onPress={() => onChange(null)} />
        )}
      </Row>
    </Field>
  );
}
