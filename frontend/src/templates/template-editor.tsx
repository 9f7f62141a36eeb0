// The template editor. Every keystroke goes into a draft on the phone, and Save makes a version.
import { allQuestions, type FieldError, type TemplateItem } from "@walkthrough/core";
import { useCallback, useState } from "react";
import { GuardedScreen } from "@/access/guarded";
import { DetailHeader, EmptyState, IconButton, Screen } from "@/components";
import { newId } from "@/device/ids";
import { EditorFooter } from "./editor-footer";
import { ItemList } from "./item-list";
import { sectionOf, withSectionRenamed } from "./item-order";
import { ItemSheet } from "./item-sheet";
import { PasteSheet } from "./paste-sheet";
import { SectionSheet } from "./section-sheet";
import { Still } from "./still";
import { TemplateMenu, type Navigation } from "./template-menu";
import { useTemplateEditor, type Editor } from "./use-template-editor";

export function TemplateEditor({ id, ...navigation }: Navigation & { id: string }) {
  const editor = useTemplateEditor(id);
  return (
    <GuardedScreen action="manageTemplates" title="Template">
      {editor ? (
        <Editing editor={editor} navigation={navigation} />
      ) : (
        <Screen header={<DetailHeader title="Template" />}>
          <EmptyState icon="clipboard-outline" title="Template not found" />
        </Screen>
      )}
    </GuardedScreen>
  );
}

type Open = { kind: "menu" | "paste" } | { kind: "item" | "section"; id: string };

function Editing({ editor, navigation }: { editor: Editor; navigation: Navigation }) {
  const { draft, saved, unsaved, change } = editor;
  const { items } = draft;
  const [open, setOpen] = useState<Open | null>(null);
  const [reveal, setReveal] = useState<{ id?: string } | null>(null);
  const openRow = useCallback((kind: "item" | "section", id: string) => setOpen({ kind, id }), []);
  const close = () => setOpen(null);

  function addItem(to: TemplateItem[], index: number) {
    const section = sectionOf(to[index - 1]);
    const item = { id: newId(), text: "", section, requiresPhotoOnFail: false };
    change({ items: [...to.slice(0, index), item, ...to.slice(index)] });
    setOpen({ kind: "item", id: item.id });
  }

  function addPasted(pasted: TemplateItem[], title: string | null) {
    // Under a name that is already there, a lone heading can only be a section's.
    const section = draft.name ? title : null;
    const added = pasted.map((item) => ({ ...item, section: item.section ?? section }));
    change({ items: [...items, ...added], name: draft.name || (title ?? "") });
    if (items.length) setReveal({ id: added[0]?.id });
    close();
  }

  function show([first]: FieldError[]) {
    if (first) setReveal({ id: items[Number(/^items\.(\d+)/.exec(first.field)?.[1])]?.id });
  }

  const version = saved && `Version ${saved.version} · ${saved.savedByName}`;
  const header = (
    <DetailHeader
      title={draft.name.trim() || "New template"}
      subtitle={unsaved ? "Not saved yet · kept on this phone" : version}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          onPress={() => setOpen({ kind: "menu" })}
        />
      }
    />
  );
  const footer = (
    <EditorFooter
      editor={editor}
      onAdd={() => addItem(items, items.length)}
      onSave={(baseVersion) => editor.save(baseVersion).then(show)}
    />
  );
  return (
    <Screen scroll={false} header={header} footer={footer} testID="template-editor">
      <Still covered={open !== null}>
        <ItemList
          editor={editor}
          reveal={reveal}
          onOpen={openRow}
          onPaste={() => setOpen({ kind: "paste" })}
        />
      </Still>
      {open?.kind === "menu" && <TemplateMenu editor={editor} {...navigation} onDone={close} />}
      {open?.kind === "paste" && (
        <PasteSheet used={allQuestions(items).length} onClose={close} onAdd={addPasted} />
      )}
      {open?.kind === "item" && (
        <ItemSheet
          id={open.id}
          items={items}
          onChange={(next) => change({ items: next })}
          onAddAt={addItem}
          onPlaced={() => setReveal({ id: open.id })}
          onClose={close}
        />
      )}
      {open?.kind === "section" && (
        <SectionSheet
          name={open.id}
          onClose={close}
          onRename={(name) => change({ items: withSectionRenamed(items, open.id, name) })}
        />
      )}
    </Screen>
  );
}
