// The phone's own calendar, opened from a chip. Days are held at noon UTC and shown in UTC, so the
// phone's time zone can't move them.
import DateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState } from "react";
import { Chip } from "@/components/chip";
import { usePalette } from "@/theme";

export interface DatePickerProps {
  label: string;
  value: string | null;
  today: string;
  onChange: (day: string | null) => void;
}

export function DatePicker({ label, value, today, onChange }: DatePickerProps) {
  const { dark, tones } = usePalette();
  const [open, setOpen] = useState(false);
  const shown = value === null ? "Choose a date" : dayjs(value).format("ddd, MMM D, YYYY");
  return (
    <>
      <Chip
        menu
        icon="calendar-outline"
        label={shown}
        aria-label={`${label}: ${shown}`}
        selected={value !== null}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          timeZoneName="UTC"
          value={new Date(`${value ?? today}T12:00:00Z`)}
          themeVariant={dark ? "dark" : "light"}
          accentColor={tones.accent.ink}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(date.toISOString().slice(0, 10));
          }}
        />
      )}
    </>
  );
}
