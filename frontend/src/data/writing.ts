// Saving records, and keeping what is not a record yet.
import type { CommandInput, CommandType } from "@walkthrough/core";
import { useCallback, useMemo, useState } from "react";
import { submit, type SubmitOptions } from "@/sync/actions/submit";
import { useEngine, useView } from "./session";

/** Resolves once the record is on disk and on screen, or with why it is on neither. */
export function useSubmit() {
  const { store } = useEngine();
  return useCallback(
    <Type extends CommandType>(type: Type, data: CommandInput<Type>, options?: SubmitOptions) =>
      submit(store, type, data, options),
    [store],
  );
}

/** A key that begins with a walk's id is removed with that walk. */
export function useDrafts() {
  const { store } = useEngine();
  return useMemo(
    () => ({
      read: <Value>(key: string) => store.drafts.get(key) as Value | undefined,
      write: (key: string, value: unknown) => store.setDraft(key, value),
      clear: (key: string) => store.setDraft(key, undefined),
    }),
    [store],
  );
}

/** State that survives the app being killed. `initial` is read once for each key. */
export function useDraft<Value>(
  key: string,
  initial: Value,
): [value: Value, set: (value: Value) => void, clear: () => void] {
  const drafts = useDrafts();
  const saved = useView(() => drafts.read<Value>(key));
  const [first, setFirst] = useState({ key, initial });
  if (first.key !== key) setFirst({ key, initial });
  return [
    saved === undefined ? first.initial : saved,
    useCallback((value) => drafts.write(key, value), [drafts, key]),
    useCallback(() => drafts.clear(key), [drafts, key]),
  ];
}
