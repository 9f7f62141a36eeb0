// Saves a tap in a walk. A failure buzzes, and stays on screen until a later tap is saved.
import { useState } from "react";
import { useSubmit } from "@/data";
import { haptics } from "@/device/haptics";
import { reasonOf } from "@/forms/reason";

export type Save = ReturnType<typeof useSubmit>;

export function useTapSaver() {
  const submit = useSubmit();
  const [failure, setFailure] = useState<string>();

  const save: Save = async (type, data) => {
    const outcome = await submit(type, data);
    if (!outcome.ok) {
      haptics.fail();
      setFailure(reasonOf(outcome));
    } else if (failure) {
      setFailure(undefined);
    }
    return outcome;
  };

  return { save, failure };
}
