// The editor's items, to search, open and reorder, under the template's own fields.
import type { FlashListRef } from "@shopify/flash-list";
import { formatCount, searchFor, type TemplateItem } from "@walkthrough/core";
import { useEffect, useMemo, useRef, useState } from "react";
import { Chip, FieldError, Row, SearchField, SectionTitle, Text } from "@/components";
import { useSteadyCallback } from "@/hooks/use-steady-callback";
import { CardList } from "@/lists";
import { sectionOf, stepped } from "./item-order";
import { ItemRow, type ItemRowProps } from "./item-row";
import { TemplateFields } from "./template-fields";
import type { Editor } from "./use-template-editor";

/** More than a few screens of them. */
const SEARCH_FROM = 20;

interface Props {
  editor: Editor;
  /** Each new one scrolls to the item that it names, or else to the top. */
  reveal: { id?: string } | null;
  onOpen: ItemRowProps["onOpen"];
  onPaste: () => void;
}

function rowsOf(items: TemplateItem[], search: string) {
  const matches = searchFor(search);
  return items
    .map((item, index) => ({ id: item.id, item, index }))
    .filter(({ item }) => !search || matches(item.text, item.hint, item.section));
}

export function ItemList({ editor, reveal, onOpen, onPaste }: Props) {
  const { draft, change, errors, errorOf } = editor;
  const { items } = draft;
  const list = useRef<FlashListRef<(typeof rows)[number]>>(null);
  const [reordering, setReordering] = useState(false);
  const [typed, setTyped] = useState("");
  // A search would hide the neighbour that an arrow passes, or the item that an error is about.
  const searchable = items.length >= SEARCH_FROM && !reordering && !errors.length;
  if (typed && !searchable) setTyped("");
  // It would also hide an item that has just been added, so each reveal begins it afresh.
  const [search, setSearch] = useState({ key: 0, reveal });
  if (search.reveal !== reveal) {
    setSearch({ key: search.key + 1, reveal });
    setTyped("");
  }
  const rows = useMemo(() => rowsOf(items, typed), [items, typed]);
  const itemsError = errors.find(({ field }) => field === "items")?.message;

  const step = useSteadyCallback((index: number, by: -1 | 1) =>
    change({ items: stepped(items, index, by) }),
  );
  const scrollTo = useSteadyCallback((id?: string) => {
    const index = rows.findIndex((row) => row.id === id);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    else list.current?.scrollToOffset({ offset: 0 });
  });
  useEffect(() => void (reveal && scrollTo(reveal.id)), [reveal, scrollTo]);

  const tools = (
    <Row>
      <Chip label="Paste" onPress={onPaste} />
      {items.length > 1 && (
        <Chip label="Reorder" selected={reordering} onPress={() => setReordering(!reordering)} />
      )}
    </Row>
  );
  const header = (
    <>
      <TemplateFields editor={editor} />
      <SectionTitle action={tools}>{`Items · ${formatCount(items.length)}`}</SectionTitle>
      {itemsError ? <FieldError>{itemsError}</FieldError> : null}
      {searchable && <SearchField key={search.key} label="Search items" onSearch={setTyped} />}
    </>
  );
  const empty = typed ? "No item has those words." : "Each item is answered Pass, Fail or N/A.";
  return (
    <CardList
      ref={list}
      data={rows}
      header={header}
      ListEmptyComponent={<Text variant="caption">{empty}</Text>}
      renderItem={({ item: { item, index }, index: shownAt }) => (
        <ItemRow
          item={item}
          index={index}
          opensSection={sectionOf(item) !== sectionOf(rows[shownAt - 1]?.item)}
          isLast={index === items.length - 1}
          error={errorOf(`items.${index}`)}
          onOpen={onOpen}
          onStep={reordering ? step : undefined}
        />
      )}
    />
  );
}
