// The top of a walk: progress and timer, the switch between checklist and doors, and Finish.
import { findingCount, plural, type Tally } from "@walkthrough/core";
import { memo } from "react";
import {
  Button,
  Column,
  DetailHeader,
  PaletteButton,
  ProgressBar,
  Row,
  Segments,
} from "@/components";
import { useSteadyCallback } from "@/hooks/use-steady-callback";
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

const segmentOf = (part: { view: View; name: string; done: number; total: number }) => ({
  value: part.view,
  name: part.name,
  count: outOf(part.done, part.total),
  testID: `walk-tab-${part.view}`,
});

export function WalkHeader({ walkId, startedAt, title, tally, view, saved, ...on }: Props) {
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
        <Column grow>
          <Segments parts={parts.map(segmentOf)} value={view} onChange={on.onView} />
        </Column>
        <Exits walkId={walkId} onFinish={onFinish} />
      </Row>
    </>
  );
}

const Exits = memo(function Exits({ walkId, onFinish }: Pick<Props, "walkId" | "onFinish">) {
  return (
    <>
      <WalkMenu walkId={walkId} />
      <Button kind="secondary" size="compact" label="Finish" onPress={onFinish} />
    </>
  );
});
