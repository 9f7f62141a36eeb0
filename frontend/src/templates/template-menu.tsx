// What can be done to a template as a whole: duplicate, copy elsewhere, retire, discard.
import { can } from "@walkthrough/core";
import { useState } from "react";
import { askToConfirm, askToDiscard, ListRow, Sheet } from "@/components";
import { useFacilities, useFacility, useUser } from "@/data";
import { CopySheet } from "./copy-sheet";
import { useTemplateDrafts } from "./drafts";
import type { Editor } from "./use-template-editor";

/** How the editor moves on, which differs between a screen of its own and a pane. */
export interface Navigation {
  onOpen: (id: string) => void;
  onClose: () => void;
}

interface Props extends Navigation {
  editor: Editor;
  onDone: () => void;
}

export function TemplateMenu({ editor, onOpen, onClose, onDone }: Props) {
  const { draft, saved, unsaved } = editor;
  const { start } = useTemplateDrafts();
  const user = useUser();
  const here = useFacility();
  const elsewhere = useFacilities().filter(
    (facility) => facility.id !== here.id && can(user, facility, "manageTemplates"),
  );
  const [copying, setCopying] = useState(false);
  if (copying && saved) return <CopySheet template={saved} to={elsewhere} onClose={onDone} />;

  function duplicate() {
    onDone();
    onOpen(start({ ...draft, name: `${draft.name} (copy)` }));
  }

  async function retire() {
    const sure = await askToConfirm({
      title: `Retire ${saved?.name}?`,
      message: "No new walk can start on it. Past walks keep it, and you can restore it later.",
      confirmLabel: "Retire",
      destructive: true,
    });
    if (!sure || !saved) return;
    onDone();
    await editor.setActive(saved, false);
  }

  async function discard() {
    if (!(await askToDiscard())) return;
    onDone();
    editor.discard();
    if (!saved) onClose();
  }

  return (
    <Sheet title="More actions" onClose={onDone}>
      <ListRow
        icon="copy-outline"
        title="Duplicate"
        subtitle="Begin a new template from this one"
        onPress={duplicate}
      />
      {saved && elsewhere.length > 0 && (
        <ListRow
          icon="business-outline"
          tone="info"
          title="Copy to other facilities"
          subtitle={unsaved ? `Copies version ${saved.version}, without your edits` : undefined}
          onPress={() => setCopying(true)}
        />
      )}
      {saved?.active && (
        <ListRow icon="archive-outline" tone="warning" title="Retire" onPress={retire} />
      )}
      {unsaved && (
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={saved ? "Discard my edits" : "Discard this draft"}
          onPress={discard}
        />
      )}
    </Sheet>
  );
}
