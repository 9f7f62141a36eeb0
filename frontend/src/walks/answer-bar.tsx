// Pass, Fail and N/A, always in the same place, under the way onward.
import { RESULTS, type Result } from "@walkthrough/core";
import { memo } from "react";
import { ActionButton, Button, Row } from "@/components";
import type { Action } from "@/components/banner";
import { useSingleTap } from "@/hooks/use-single-tap";
import { RESULT_LOOKS } from "./result-looks";

interface Props {
  result: Result | null;
  onAnswer: (result: Result) => Promise<void>;
  onward: Action;
  /** This item needs nothing more, so going onward is the main action. */
  done: boolean;
}

export function AnswerBar({ result, onAnswer, onward, done }: Props) {
  const { tap, settling } = useSingleTap(onAnswer);
  return (
    <>
      <Button size="compact" kind={done ? "primary" : "secondary"} {...onward} />
      <Row role="group" aria-label="Answer" aria-disabled={settling}>
        {RESULTS.map((each) => (
          <Answer key={each} result={each} selected={each === result} onPress={tap} />
        ))}
      </Row>
    </>
  );
}

const Answer = memo(function Answer(props: {
  result: Result;
  selected: boolean;
  onPress: (result: Result) => void;
}) {
  const { result, selected, onPress } = props;
  return (
    <ActionButton {...RESULT_LOOKS[result]} selected={selected} onPress={() => onPress(result)} />
  );
});
