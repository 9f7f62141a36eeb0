// The top of a walk: progress and timer, the switch between checklist and doors, and Finish.
import { findingCount, plural, type Tally } from "@walkthrough/core";
import { memo } from "react";
import {
  Button,
  DetailHeader,
  PaletteButton,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from "@/components";
import { useSteadyCallback } from "@/hooks/use-steady-callback";
import { radius, space, themedStyles } from "@/theme";
import type { Place } from "./place";
import { outOf } from "./progress-words";
import { WalkMenu } from "./walk-menu";
import { WalkTimer } from "./walk-timer";

type View = Place["view"];

interface Props {
  walkId: string;
  startedAt: string;
  title: string;
  tally: Tally;
  view: View;
  saved: boolean;
  onView: (view: View) => void;
  onFinish: () => void;
}

const PALETTE_BUTTON = <PaletteButton />;

export function WalkHeader({ walkId, startedAt, title, tally, view, saved, ...on }: Props) {
  const styles = useStyles();
  const onView = useSteadyCallback(on.onView);
  const onFinish = useSteadyCallback(on.onFinish);
  const parts = [
    { view: "checklist" as const, name: "Checklist", done: tally.answered, total: tally.items },
    { view: "doors" as const, name: "Doors", done: tally.doorsChecked, total: tally.doors },
  ].filter(({ total }) => total > 0);
  const { name = "Walk", done = 0, total = 0 } = parts.find((part) => part.view === view) ?? {};
  const state = view === "doors" ? plural(findingCount(tally), "finding") : "saved on device";
  const subtitle = (
    <>
      {`${outOf(done, total)} · `}
      <WalkTimer startedAt={startedAt} />
      {` · ${saved ? state : "not saved"}`}
    </>
  );
  return (
    <>
      <DetailHeader title={title} subtitle={subtitle} action={PALETTE_BUTTON} />
      <ProgressBar label={`${name} progress`} done={done} total={total} />
      <Row>
        <Row grow role="tablist" style={styles.tabs}>
          {parts.map((part) => (
            <Tab
              key={part.view}
              view={part.view}
              name={part.name}
              count={outOf(part.done, part.total)}
              selected={part.view === view}
              onView={onView}
            />
          ))}
        </Row>
        <Exits walkId={walkId} onFinish={onFinish} />
      </Row>
    </>
  );
}

type TabProps = Pick<Props, "view" | "onView"> & { name: string; count: string; selected: boolean };

const Tab = memo(function Tab({ view, name, count, selected, onView }: TabProps) {
  const styles = useStyles();
  const words = { tone: selected ? "accent" : undefined, maxFontSizeMultiplier: 1.2 } as const;
  return (
    <Touchable
      role="tab"
      testID={`walk-tab-${view}`}
      aria-selected={selected}
      aria-label={`${name} ${count}`}
      onPress={() => onView(view)}
      style={[styles.tab, selected && styles.selected]}
    >
      <Text variant="control" {...words}>
        {name}
      </Text>
      <Text variant="small" muted {...words}>
        {count}
      </Text>
    </Touchable>
  );
});

const Exits = memo(function Exits({ walkId, onFinish }: Pick<Props, "walkId" | "onFinish">) {
  return (
    <>
      <WalkMenu walkId={walkId} />
      <Button kind="secondary" size="compact" label="Finish" onPress={onFinish} />
    </>
  );
});

const useStyles = themedStyles(({ card, border, tones }) => ({
  tabs: {
    gap: 0,
    borderRadius: radius.full,
    backgroundColor: card,
    boxShadow: `inset 0 0 0 1px ${border}`,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: "transparent",
  },
  selected: { borderColor: tones.accent.ink, backgroundColor: tones.accent.fill },
}));
