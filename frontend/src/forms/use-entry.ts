// What has been entered in a form. Saving or discarding ends it. If the app is killed or the
// session runs out under the form, it is there again when the form is next opened.
import { useEffect, useState } from "react";
import { useDrafts } from "@/data";
import { useEngine } from "@/data/session";

export function useEntry<Value>(key: string, initial: Value) {
  const { link } = useEngine();
  const drafts = useDrafts();
  const [value, setValue] = useState(() => drafts.read<Value>(key) ?? initial);

  useEffect(
    () => () => {
      if (!link.isCut) drafts.clear(key);
    },
    [link, drafts, key],
  );

  function enter(next: Value) {
    setValue(next);
    drafts.write(key, next);
  }

  return [value, enter] as const;
}
