// The browser's own date input.
import { useEffect, useRef, type SyntheticEvent } from "react";
import { fonts, radius, size, space, usePalette } from "@/theme";
import type { DatePickerProps } from "./date-picker";

/** The input gives no value for February 30 or half a date. This makes the form refuse it. */
const NO_SUCH_DAY = "no such day";

export function DatePicker({ label, value, onChange }: DatePickerProps) {
  const { dark, card, text, fieldBorder } = usePalette();
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    if (value === null && input.current) input.current.value = "";
  }, [value]);

  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>) {
    const typed = currentTarget.validity.badInput ? NO_SUCH_DAY : currentTarget.value || null;
    if (typed !== value) onChange(typed);
  }

  return (
    <input
      ref={input}
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value === NO_SUCH_DAY ? "" : (value ?? "")}
      onChange={report}
      onBlur={report}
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
