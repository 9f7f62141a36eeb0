// A labelled text input. It counts toward its limit but never cuts what was typed or pasted.
import { formatCount } from "@walkthrough/core";
import { useRef, type Ref } from "react";
import { TextInput, type TextInputProps, type View } from "react-native";
import { useLargeText } from "@/hooks/use-large-text";
import { fonts, radius, size, space, themedStyles, usePalette } from "@/theme";
import { Field, type FieldProps } from "./field";
import { useFocusedField } from "./form-scroller";
import { Text } from "./text";

interface Props extends FieldProps, Omit<TextInputProps, "maxLength"> {
  value: string;
  limit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, limit, style, ...input }: Props) {
  const styles = useStyles();
  const { muted, dark } = usePalette();
  const field = useRef<View>(null);
  const setFocused = useFocusedField();
  const large = useLargeText();
  const { length } = input.value;
  const over = limit !== undefined && length > limit;
  const counter = limit !== undefined && (
    <Text variant="caption" tone={over ? "danger" : undefined}>
      {`${formatCount(length)}/${formatCount(limit)}`}
    </Text>
  );
  return (
    <Field ref={field} label={label} hint={hint} error={error} aside={counter}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={muted}
        keyboardAppearance={dark ? "dark" : "light"}
        {...input}
        onFocus={(event) => {
          setFocused(field.current);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(null);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && [styles.multiline, large && styles.taller],
          (over || Boolean(error)) && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const useStyles = themedStyles(({ card, fieldBorder, text, tones }) => ({
  input: {
    minHeight: size.target,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: fieldBorder,
    backgroundColor: card,
    color: text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: "top" },
  taller: { minHeight: 160 },
  invalid: { borderColor: tones.danger.ink },
}));
