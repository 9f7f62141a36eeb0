// The browser's own date input.
import { fonts, radius, size, space, usePalette } from "@/theme";
import type { DatePickerProps } from "./date-picker";

export function DatePicker({ label, value, onChange }: DatePickerProps) {
  const { dark, card, text, fieldBorder } = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: "border-box",
        minHeight: size.target,
        paddingInline: space.lg,
        border: `1px solid ${fieldBorder}`,
        borderRadius: radius.md,
        background: card,
        color: text,
        colorScheme: dark ? "dark" : "light",
        font: `16px ${fonts.medium}`,
      }}
    />
  );
}
