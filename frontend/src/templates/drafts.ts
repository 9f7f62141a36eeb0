// Template edits that the server doesn't have yet. They are kept on the phone, so that neither a
// kill nor a lost signal loses them.
import type { Template, TemplateContent } from "@walkthrough/core";
import { useDraft, useDrafts, useFacility } from "@/data";
import { newId } from "@/device/ids";

export interface Draft extends TemplateContent {
  id: string;
  /** The saved version that the edit began from. Null for a new template. */
  baseVersion: number | null;
}
type Drafts = Record<string, Draft>;

const NONE: Drafts = {};

export const contentOf = ({ name, items, unitScope, frequency }: TemplateContent) => ({
  name,
  items,
  unitScope,
  frequency,
});

export const draftOf = (saved: Template): Draft => ({
  ...contentOf(saved),
  id: saved.id,
  baseVersion: saved.version,
});

export function useTemplateDrafts() {
  const key = `templates:${useFacility().id}`;
  const [drafts, write] = useDraft(key, NONE);
  // Read at the moment of writing, since a save's reply may come many keystrokes later.
  const { read } = useDrafts();
  const latest = () => read<Drafts>(key) ?? NONE;
  const keep = (draft: Draft) => write({ ...latest(), [draft.id]: draft });

  return {
    drafts,
    keep,
    current: (id: string) => latest()[id],
    drop: (id: string) =>
      write(Object.fromEntries(Object.entries(latest()).filter(([other]) => other !== id))),
    /** Returns the new template's id. */
    start(content: TemplateContent): string {
      const id = newId();
      keep({ ...contentOf(content), id, baseVersion: null });
      return id;
    },
  };
}
