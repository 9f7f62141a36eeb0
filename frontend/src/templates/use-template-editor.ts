// One template being edited: its draft, what is wrong with it, and saving it to the server.
import { check, templateDraftSchema, type FieldError, type Template } from "@walkthrough/core";
import { useMemo, useState } from "react";
import { toast } from "@/components";
import { useFacility, useSaveTemplate, useTemplates } from "@/data";
import { reasonOf } from "@/forms/reason";
import { useOneAtATime } from "@/forms/use-one-at-a-time";
import { draftOf, useTemplateDrafts, type Draft } from "./drafts";

export type Editor = NonNullable<ReturnType<typeof useTemplateEditor>>;

/** Null if there is no such template. */
export function useTemplateEditor(id: string) {
  const facilityId = useFacility().id;
  const listed = useTemplates().find((template) => template.id === id);
  const { drafts, keep, drop, current } = useTemplateDrafts();
  const saveTemplate = useSaveTemplate();
  const { busy, run } = useOneAtATime();
  const [told, setTold] = useState<Template>();
  const [failure, setFailure] = useState<string>();
  const [tried, setTried] = useState(false);

  const saved = told && told.version > (listed?.version ?? 0) ? told : listed;
  const kept = drafts[id];
  const draft = useMemo(() => kept ?? (saved && draftOf(saved)), [kept, saved]);
  // From the first refusal on they follow the typing, so each goes when it is put right.
  const errors = useMemo(
    () => (tried && draft ? errorsIn(draft, facilityId) : []),
    [tried, draft, facilityId],
  );
  if (!draft) return null;

  async function send(sent: Draft, active: boolean) {
    const result = await saveTemplate({ ...sent, facilityId, active });
    setFailure(result.ok || result.conflict ? undefined : reasonOf(result));
    setTold(result.ok ? result.value : (result.conflict ?? told));
    return result;
  }

  /** Resolves to what must be put right first. `baseVersion` says which version this replaces. */
  const save = async (baseVersion = draft.baseVersion): Promise<FieldError[]> => {
    const found = errorsIn(draft, facilityId);
    setTried(found.length > 0);
    if (found.length) return found;
    await run(async () => {
      const result = await send({ ...draft, baseVersion }, saved?.active ?? true);
      if (!result.ok) return;
      const typedSince = current(id);
      if (!typedSince || typedSince === draft) drop(id);
      else keep({ ...typedSince, baseVersion: result.value.version });
      toast.success(`Saved as version ${result.value.version}`);
    });
    return [];
  };

  /** Retires or restores the saved version, and leaves any edits as they are. */
  const setActive = (template: Template, active: boolean) =>
    run(async () => {
      const result = await send(draftOf(template), active);
      if (!result.ok) return result.conflict && setFailure(reasonOf(result));
      const edits = current(id);
      if (edits?.baseVersion === template.version) {
        keep({ ...edits, baseVersion: result.value.version });
      }
      toast.success(active ? "Template restored" : "Template retired");
    });

  return {
    draft,
    saved,
    unsaved: kept !== undefined,
    /** Someone else's version, saved since this edit began. */
    newer: saved && saved.version > (draft.baseVersion ?? 0) ? saved : undefined,
    errors,
    errorOf: (field: string) => errors.find((error) => isWithin(error, field))?.message,
    busy,
    failure,
    change: (part: Partial<Draft>) => keep({ ...(current(id) ?? draft), ...part }),
    save,
    setActive,
    discard() {
      drop(id);
      setTried(false);
      setFailure(undefined);
    },
  };
}

const isWithin = (error: FieldError, field: string) => `${error.field}.`.startsWith(`${field}.`);

function errorsIn(draft: Draft, facilityId: string): FieldError[] {
  const checked = check(templateDraftSchema, { ...draft, facilityId });
  return checked.ok ? [] : checked.errors;
}
