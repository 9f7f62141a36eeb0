// A finished walk's doors in walking order, to search or to narrow to those that need work.
import { formatCount, formatTime, searchFor, type WalkDetail } from "@walkthrough/core";
import { useMemo, useState } from "react";
import { NoteList, PhotoStrip } from "@/capture";
import {
  Card,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  Icon,
  Row,
  SearchField,
  Text,
} from "@/components";
import { useFacility, type PhotoView } from "@/data";
import { CardList } from "@/lists";
import { doorRows, type DoorRow } from "./door-rows";

const OUTCOMES = {
  finding: { label: "Findings", icon: "alert-circle", tone: "danger" },
  unchecked: { label: "Unchecked", icon: "remove-circle-outline", tone: "warning" },
  clean: { label: "Fine", icon: "checkmark-circle", tone: "accent" },
} as const;

export function DoorList({ detail, photos }: { detail: WalkDetail; photos: PhotoView[] }) {
  const { timezone } = useFacility();
  const [only, setOnly] = useState<DoorRow["outcome"] | null>(null);
  const [search, setSearch] = useState("");
  const rows = useMemo(() => doorRows(detail), [detail]);
  const found = useMemo(() => {
    const matches = searchFor(search);
    return search ? rows.filter(({ number }) => matches(number)) : rows;
  }, [rows, search]);
  const withOutcome = (outcome: string) => found.filter((row) => row.outcome === outcome);

  function renderDoor({ item: door }: { item: DoorRow }) {
    const { icon, tone } = OUTCOMES[door.outcome];
    const isAboutDoor = ({ unitId }: { unitId: string | null }) => unitId === door.id;
    return (
      <Card testID="completed-door">
        <Row gap="md">
          <Icon name={icon} tone={tone} size={24} />
          <Column grow gap="xs">
            <Text variant="strong">{door.number}</Text>
            <Text variant="caption">{door.summary}</Text>
          </Column>
          {door.checkedAt ? (
            <Text variant="caption">{formatTime(door.checkedAt, timezone)}</Text>
          ) : null}
        </Row>
        <NoteList notes={detail.notes.filter(isAboutDoor)} />
        <PhotoStrip key={door.id} photos={photos.filter(isAboutDoor)} />
      </Card>
    );
  }

  const header = (
    <>
      <SearchField label="Search doors" onSearch={setSearch} />
      <ChipRow label="Show only">
        {(["finding", "unchecked", "clean"] as const).map((outcome) => (
          <Chip
            key={outcome}
            label={`${OUTCOMES[outcome].label} ${formatCount(withOutcome(outcome).length)}`}
            selected={outcome === only}
            onPress={() => setOnly(outcome === only ? null : outcome)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <CardList
      header={header}
      data={only ? withOutcome(only) : found}
      renderItem={renderDoor}
      ListEmptyComponent={<EmptyState icon="cube-outline" title="No such doors in this walk" />}
    />
  );
}
