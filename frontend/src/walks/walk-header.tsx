// The top of a walk: progress and timer, the switch between checklist and doors, and Finish.
import { findingCount, plural, type Tally } from "@walkthrough/core";
import {
  Button,
  Column,
  DetailHeader,
  PaletteButton,
  ProgressBar,
  Row,
  Segments,
} from "@/components";
import { useOpenWalk } from "./open-walk";
import type { Place } from "./place";
import { outOf } from "./progress-words";
import { WalkMenu } from "./walk-menu";
import { WalkTimer } from "./walk-timer";

type View = Place["view"];

const PART_NAMES: Record<View, string> = { checklist: "Checklist", doors: "Doors" };

const progressOf = (tally: Tally, view: View) =>
  view === "doors"
    ? { done: tally.doorsChecked, total: tally.doors }
    : { done: tally.answered, total: tally.items };

interface Props {
  walkId: string;
  title: string;
  saved: boolean;
  onFinish: () => void;
}

export function WalkHeader({ walkId, title, saved, onFinish }: Props) {
  return (
    <>
      <DetailHeader title={title} subtitle={<Figures saved={saved} />} action={<PaletteButton />} />
      <Progress />
      <Row>
        <Column grow>
          <Parts />
        </Column>
        <WalkMenu walkId={walkId} />
        <Button kind="secondary" size="compact" label="Finish" onPress={onFinish} />
      </Row>
    </>
  );
}

function Figures({ saved }: { saved: boolean }) {
  const { walk, tally, place } = useOpenWalk();
  const { done, total } = progressOf(tally, place.view);
  const state = place.view === "doors" ? plural(findingCount(tally), "finding") : "saved on device";
  return (
    <>
      {`${outOf(done, total)} · `}
      <WalkTimer startedAt={walk.startedAt} />
      {` · ${saved ? state : "not saved"}`}
    </>
  );
}

function Progress() {
  const { tally, place } = useOpenWalk();
  const label = `${PART_NAMES[place.view]} progress`;
  return <ProgressBar label={label} {...progressOf(tally, place.view)} />;
}

function Parts() {
  const { tally, place, moveTo } = useOpenWalk();
  const parts = (["checklist", "doors"] as const).flatMap((view) => {
    const { done, total } = progressOf(tally, view);
    const part = { value: view, name: PART_NAMES[view], testID: `walk-tab-${view}` };
    return total > 0 ? { ...part, count: outOf(done, total) } : [];
  });
  return <Segments parts={parts} value={place.view} onChange={(view) => moveTo({ view })} />;
}
