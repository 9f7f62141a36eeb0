// A section of a page that shows its first few rows, and more on request.
import { formatCount } from "@walkthrough/core";
import { Fragment, useState, type ReactNode } from "react";
import { Button, SectionTitle } from "@/components";

const STEP = 25;

interface Props<Item> {
  title?: string;
  first?: number;
  items: readonly Item[];
  children: (item: Item) => ReactNode;
}

export function Capped<Item extends { id: string }>(props: Props<Item>) {
  const { title, first = 5, items, children } = props;
  const [shown, setShown] = useState(first);
  if (!items.length) return null;
  const hidden = items.length - shown;
  return (
    <>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      {items.slice(0, shown).map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
      {hidden > 0 && (
        <Button
          kind="secondary"
          size="compact"
          label={`Show more (${formatCount(hidden)})`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
