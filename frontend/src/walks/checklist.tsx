// A walk's checklist. The current item is open, and the answers for it lie under the thumb.
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { nextUnanswered, type ChecklistRow, type ItemNeed, type Result } from "@walkthrough/core";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Screen } from "@/components";
import type { Action } from "@/components/banner";
import { haptics } from "@/device/haptics";
import { useSteadyCallback } from "@/hooks/use-steady-callback";
import { ListCell } from "@/lists/list-cell";
import { useShortWindow } from "@/lock-check/use-short-window";
import { AnswerBar } from "./answer-bar";
import { ChecklistItem } from "./checklist-item";
import { useOpenWalk } from "./open-walk";

/** How much of the list stays above the current item: a glimpse of the one just answered. */
const GLIMPSE = 64;
const FREE_SCROLL = { disabled: true };
const BUZZES = { pass: haptics.pass, fail: haptics.fail, na: haptics.tap };

interface Props {
  header: ReactNode;
  rows: ChecklistRow[];
  current: ChecklistRow;
  needs: ReadonlyMap<string, ItemNeed>;
  /** How often Finish has been blocked. Each time scrolls to the current item again. */
  blockedTries: number;
  /** Marks every item that stands in the way of Finish. */
  blocked: boolean;
  /** Where to go once every item is answered. */
  onward: Action;
}

export function Checklist({ header, rows, current, needs, blockedTries, blocked, onward }: Props) {
  const { walk, moveTo, save } = useOpenWalk();
  const goTo = useSteadyCallback((itemId: string) => moveTo({ itemId }));
  const list = useRef<FlashListRef<ChecklistRow>>(null);
  const [laidOut, setLaidOut] = useState(false);
  const index = rows.indexOf(current);
  const next = nextUnanswered(rows, current.id);
  // A Fail's card is tall, and on a small screen it needs the glimpse's room.
  const cramped = useShortWindow() && current.result === "fail";

  useEffect(() => {
    if (laidOut) void list.current?.scrollToIndex({ index, viewOffset: cramped ? 0 : -GLIMPSE });
  }, [index, blockedTries, laidOut, cramped]);

  async function answer(result: Result) {
    const itemId = current.id;
    if (result !== current.result) {
      const saved = await save("walk.answer", { walkId: walk.id, itemId, result });
      if (!saved.ok) return;
    }
    BUZZES[result]();
    // A Fail stays open for its note or photo. Any other answer takes its follow-ups away.
    const remaining = rows.filter(({ followUpOf }) => followUpOf !== itemId);
    goTo(result === "fail" ? itemId : (nextUnanswered(remaining, itemId)?.id ?? itemId));
  }

  const skip = next && { label: "Next unanswered", onPress: () => goTo(next.id) };
  const footer = (
    <AnswerBar
      result={current.result}
      onAnswer={answer}
      onward={skip ?? onward}
      done={!needs.has(current.id)}
    />
  );
  return (
    <Screen scroll={false} header={header} footer={footer} testID="walk-checklist">
      <FlashList
        CellRendererComponent={ListCell}
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={FREE_SCROLL}
        keyboardShouldPersistTaps="handled"
        onLoad={() => setLaidOut(true)}
        renderItem={({ item, index: at }) => (
          <ChecklistItem
            {...item}
            walkId={walk.id}
            heading={item.section !== rows[at - 1]?.section ? item.section : null}
            need={needs.get(item.id)}
            highlighted={blocked && needs.has(item.id)}
            current={item === current}
            next={item === next}
            onPress={goTo}
          />
        )}
      />
    </Screen>
  );
}
