// The user's unfinished walks, each with its progress and the way back in.
import { checklistOf, doorsAhead, tallyOf } from "@walkthrough/core";
import { router } from "expo-router";
import { memo } from "react";
import {
  Button,
  Card,
  Column,
  ProgressBar,
  Row,
  SectionTitle,
  StatusCapsule,
  Text,
} from "@/components";
import { useUnit, type LiveWalk } from "@/data";
import { currentRow, usePlace } from "./place";
import { outOf } from "./progress-words";

export const OpenWalkCards = memo(function OpenWalkCards({ openWalks }: { openWalks: LiveWalk[] }) {
  if (openWalks.length === 0) return null;
  return (
    <>
      <SectionTitle>In progress</SectionTitle>
      {openWalks.map((live) => (
        <OpenWalkCard key={live.walk.id} live={live} />
      ))}
    </>
  );
});

function OpenWalkCard({ live: { walk, template, finishRefusal } }: { live: LiveWalk }) {
  const [place] = usePlace(walk);
  const atDoors = place.view === "doors";
  const door = useUnit(atDoors ? doorsAhead(walk, place.heading, 1)[0] : null);
  const rows = checklistOf(walk);
  const row = atDoors ? undefined : currentRow(rows, place);
  const where = row ? `item ${rows.indexOf(row) + 1}` : door?.number;

  const { doors, doorsChecked, items, answered } = tallyOf(walk);
  const [done, total] = [doorsChecked + answered, doors + items];
  const counts = [
    doors > 0 && `${outOf(doorsChecked, doors)} doors`,
    items > 0 && `${outOf(answered, items)} items`,
  ];
  return (
    <Card tone={finishRefusal ? "danger" : undefined}>
      <Row>
        <Column grow gap="xs">
          <Text variant="strong">{template.name}</Text>
          <Text variant="caption">{counts.filter(Boolean).join(" · ")}</Text>
        </Column>
        <StatusCapsule tone="accent" label={`${Math.floor((done / (total || 1)) * 100)}%`} />
      </Row>
      <ProgressBar label={`${template.name} progress`} done={done} total={total} />
      {finishRefusal ? (
        <Text variant="caption" tone="danger">{`The server refused Finish. ${finishRefusal}`}</Text>
      ) : null}
      <Button
        icon="play"
        label={where ? `Resume at ${where}` : "Resume"}
        onPress={() => router.navigate(`/walk/${walk.id}`)}
      />
    </Card>
  );
}
