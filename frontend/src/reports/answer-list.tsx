// A finished walk's checklist in its own wording, each answer with its notes and photos.
import { checklistOf, type ChecklistRow, type WalkDetail } from "@walkthrough/core";
import { useMemo } from "react";
import { NoteList, PhotoStrip } from "@/capture";
import { Card, Column, Row, SectionTitle, StatusCapsule, Text } from "@/components";
import type { PhotoView } from "@/data";
import { MakeTaskButton } from "@/findings/make-task-button";
import { CardList } from "@/lists";
import { RESULT_LOOKS } from "@/walks/result-looks";

interface Props {
  detail: WalkDetail;
  photos: PhotoView[];
}

export const answerRows = ({ items, answers }: WalkDetail) =>
  checklistOf({ items, answers: new Map(answers.map((answer) => [answer.itemId, answer])) });

export function AnswerList({ detail, photos }: Props) {
  const rows = useMemo(() => answerRows(detail), [detail]);
  return (
    <CardList
      data={rows}
      renderItem={({ item: row, index }) => (
        <Column>
          {row.section && row.section !== rows[index - 1]?.section ? (
            <SectionTitle>{row.section}</SectionTitle>
          ) : null}
          <AnswerCard key={row.id} row={row} detail={detail} photos={photos} />
        </Column>
      )}
    />
  );
}

export function AnswerCard({ row, detail, photos }: Props & { row: ChecklistRow }) {
  const { id, text, result, followUpOf } = row;
  const isAboutItem = ({ itemId }: { itemId: string | null }) => itemId === id;
  return (
    <Card testID="completed-answer">
      <Row>
        <Column grow gap="xs">
          {followUpOf ? <Text variant="caption">Follow-up</Text> : null}
          <Text variant="strong">{text}</Text>
        </Column>
        {result && <StatusCapsule {...RESULT_LOOKS[result]} />}
      </Row>
      <NoteList notes={detail.notes.filter(isAboutItem)} />
      <PhotoStrip photos={photos.filter(isAboutItem)} />
      {result === "fail" && <MakeTaskButton source={{ walkId: detail.id, item: { id, text } }} />}
    </Card>
  );
}
