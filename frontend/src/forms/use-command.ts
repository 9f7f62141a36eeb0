// Saves a form as a command, and sorts a refusal's messages by the field that they belong beside.
import type { CommandInput, CommandType, FieldError } from "@walkthrough/core";
import { useState } from "react";
import { useSubmit } from "@/data";
import { useOneAtATime } from "./use-one-at-a-time";

/** `fields` are those on screen. A message about anything else comes back as `failure`. */
export function useCommand<Field extends string = never>(fields: readonly Field[] = []) {
  const submit = useSubmit();
  const { busy, run } = useOneAtATime();
  const [refusal, setRefusal] = useState<FieldError[]>([]);

  /** Resolves to the saved command, or to null. */
  const send = <Type extends CommandType>(type: Type, data: CommandInput<Type>) =>
    run(async () => {
      const result = await submit(type, data);
      setRefusal(result.ok ? [] : result.errors);
      return result.ok ? result.value : null;
    });

  return {
    send,
    busy,
    errorOf: (name: Field) => refusal.find(({ field }) => field === name)?.message,
    failure: refusal.find(({ field }) => !fields.some((name) => name === field))?.message,
    clearError: (name: Field) => setRefusal((all) => all.filter(({ field }) => field !== name)),
  };
}
