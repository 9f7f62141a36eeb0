// The template editor. Every keystroke goes into a draft on the phone, and Save makes a version.
import type { FlashListRef } from "@shopify/flash-list";
import { allQuestions, type FieldError, type TemplateItem } from "@walkthrough/core";
import { useRef, useState } from "react";
import { GuardedScreen } from "@/access/guarded";
import { DetailHeader, EmptyState, IconButton, Screen } from "@/components";
import { newId } from "@/device/ids";
import { CardList } from "@/lists";
import { EditorFooter } from "./editor-footer";
import { sectionOf, stepped, withSectionRenamed } from "./item-order";
import { ItemRow } from "./item-row";
import { ItemSheet } from "./item-sheet";
import { PasteSheet } from "./paste-sheet";
import { SectionSheet } from "./section-sheet";
import { TemplateFields } from "./template-fields";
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
  const list = useRef<FlashListRef<TemplateItem>>(null);
  const [open, setOpen] = useState<Open | null>(null);
  const [reordering, setReordering] = useState(false);
  const close = () => setOpen(null);

  function addItem(to: TemplateItem[], index: number) {
    const section = sectionOf(to[index - 1]);
    const item = { id: newId(), text: "", section, requiresPhotoOnFail: false };
    change({ items: [...to.slice(0, index), item, ...to.slice(index)] });
    setOpen({ kind: "item", id: item.id });
  }

  function show([first]: FieldError[]) {
    if (!first) return;
    const index = /^items\.(\d+)/.exec(first.field)?.[1];
    if (index) void list.current?.scrollToIndex({ index: Number(index) });
    else list.current?.scrollToOffset({ offset: 0 });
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
      <CardList
        ref={list}
        data={items}
        header={
          <TemplateFields
            editor={editor}
            reordering={reordering}
            onReorder={setReordering}
            onPaste={() => setOpen({ kind: "paste" })}
          />
        }
        renderItem={({ index }) => (
          <ItemRow
            items={items}
            index={index}
            error={editor.errorOf(`items.${index}`)}
            onOpen={(kind, id) => setOpen({ kind, id })}
            onStep={
              reordering ? (step) => change({ items: stepped(items, index, step) }) : undefined
            }
          />
        )}
      />
      {open?.kind === "menu" && <TemplateMenu editor={editor} {...navigation} onDone={close} />}
      {open?.kind === "paste" && (
        <PasteSheet
          used={allQuestions(items).length}
          onClose={close}
          onAdd={(pasted, title) => {
            change({ items: [...items, ...pasted], name: draft.name || (title ?? "") });
            close();
          }}
        />
      )}
      {open?.kind === "item" && (
        <ItemSheet
          id={open.id}
          items={items}
          onChange={(next) => change({ items: next })}
          onAddAt={addItem}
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
