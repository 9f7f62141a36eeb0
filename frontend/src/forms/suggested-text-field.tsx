// A text field whose usual answers are a tap away. They show only while they would replace nothing
// that was typed.
import type { ComponentProps } from "react";
import { Chip, ChipRow, TextField } from "@/components";

interface Props extends ComponentProps<typeof TextField> {
  suggestions: readonly string[];
  onChangeText: (text: string) => void;
}

export function SuggestedTextField({ suggestions, ...field }: Props) {
  const { label, value, onChangeText } = field;
  const offered = suggestions.length > 0 && (value === "" || suggestions.includes(value));
  return (
    <>
      <TextField {...field} />
      {offered && (
        <ChipRow label={`Suggestions for ${label}`}>
          {suggestions.map((text) => (
            <Chip
              key={text}
              role="radio"
              label={text}
              selected={text === value}
              onPress={() => onChangeText(text)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
