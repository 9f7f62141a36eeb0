// A box for email addresses, typed or pasted in any of the usual forms.
import { LIMITS, parseRecipients } from "@walkthrough/core";
import { useState } from "react";
import { TextField } from "@/components";
import { useEntry } from "@/forms/use-entry";

/** `of` names what the addresses are for. */
export function useRecipients(of: string, initial: readonly string[], { required = false } = {}) {
  const [original] = useState(initial.join("\n"));
  const [value, setValue] = useEntry(`recipients ${of}`, original);
  const [error, setError] = useState<string>();

  /** The addresses, or null once the field says what is wrong with them. */
  function read(): string[] | null {
    const parsed = parseRecipients(value);
    if (parsed.ok && (parsed.value.length > 0 || !required)) return parsed.value;
    const messages = parsed.ok ? ["Add an address"] : parsed.errors.map(({ message }) => message);
    setError(messages.join("\n"));
    return null;
  }

  function onChangeText(text: string) {
    setValue(text);
    setError(undefined);
  }

  return { read, changed: value !== original, field: { value, error, onChangeText } };
}

export function RecipientsField(
  props: ReturnType<typeof useRecipients>["field"] & { label: string },
) {
  return (
    <TextField
      {...props}
      multiline
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="name@example.com"
      hint={`Up to ${LIMITS.recipients} addresses, one to a line or pasted from an email.`}
    />
  );
}
