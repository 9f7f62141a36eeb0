// Going somewhere else on the route: by search, by building, the other way round, or off the list.
import {
  buildingName,
  buildingsOf,
  doorsAhead,
  filterUnits,
  FROM_THE_START,
  headingTo,
  isChecked,
  standingCheck,
  unitMeantBy,
  type Heading,
  type Unit,
} from "@walkthrough/core";
import { useMemo, useState } from "react";
import { Button, Chip, ChipRow, EmptyState, ListRow, Row, SearchField, Sheet } from "@/components";
import { useUnitsById } from "@/data";
import { CardList } from "@/lists/card-list";
import { useOpenWalk } from "@/walks/open-walk";
import { checkStatus } from "./door-words";
import { ExtraDoorSheet } from "./extra-door-sheet";

export function JumpSheet({ onClose }: { onClose: () => void }) {
  const { walk, place, moveTo } = useOpenWalk();
  const { heading } = place;
  const onHeading = (next: Heading) => moveTo({ heading: next });
  const units = useUnitsById();
  const [search, setSearch] = useState("");
  const [uncheckedOnly, setUncheckedOnly] = useState(true);
  const [adding, setAdding] = useState(false);
  const { reversed } = heading;

  const route = useMemo(() => {
    const doors = walk.unitIds.flatMap((id) => units.get(id) ?? []);
    return reversed ? doors.reverse() : doors;
  }, [walk.unitIds, units, reversed]);
  const buildings = useMemo(() => buildingsOf(route), [route]);
  const unchecked = (unit: Unit) => !isChecked(walk, unit.id);
  // A search names the door that is wanted, whether or not it has been checked.
  const listed =
    uncheckedOnly && !search ? route.filter(unchecked) : filterUnits(route, { search });

  function goTo(unit: Unit | undefined) {
    if (unit) onHeading(headingTo(walk, unit.id, reversed));
    onClose();
  }

  function goToTyped(text: string) {
    const unit = unitMeantBy(route, text);
    if (unit) goTo(unit);
  }

  function goToBuilding(building: string) {
    const doors = route.filter((unit) => unit.building === building);
    goTo(doors.find(unchecked) ?? doors[0]);
  }

  /** Turns round on the spot, or before the first step, starts from the far end. */
  function turnRound() {
    const [here] = doorsAhead(walk, heading, 1);
    const moved = here && (heading.unitId !== null || walk.checks.size > 0);
    onHeading(
      moved ? headingTo(walk, here, !reversed) : { ...FROM_THE_START, reversed: !reversed },
    );
  }

  function door({ item: unit }: { item: Unit }) {
    const check = standingCheck(walk, unit.id);
    const { label, tone, icon } = check ? checkStatus(check) : UNVISITED;
    const subtitle = [unit.building && buildingName(unit.building), label].filter(Boolean);
    return (
      <ListRow
        title={unit.number}
        subtitle={subtitle.join(" · ")}
        icon={icon}
        tone={tone}
        onPress={() => goTo(unit)}
      />
    );
  }

  const footer = (
    <Button
      kind="secondary"
      icon="add"
      label="Door not on the list"
      onPress={() => setAdding(true)}
    />
  );
  return (
    <Sheet title="Jump to a door" scroll={false} onClose={onClose} footer={footer}>
      <SearchField label="Search doors" onSearch={setSearch} onEnter={goToTyped} />
      {/* The keyboard leaves room for the chips or for what is found, but not for both. */}
      {!search && buildings.length > 1 && (
        <ChipRow label="Go to a building">
          {buildings.map((name) => (
            <Chip key={name} label={buildingName(name)} onPress={() => goToBuilding(name)} />
          ))}
        </ChipRow>
      )}
      {!search && (
        <Row wrap>
          <Chip
            label="Unchecked only"
            selected={uncheckedOnly}
            onPress={() => setUncheckedOnly(!uncheckedOnly)}
          />
          <Chip
            label="Reverse order"
            icon="swap-vertical"
            selected={reversed}
            onPress={turnRound}
          />
        </Row>
      )}
      {listed.length > 0 ? (
        <CardList
          query={`${search}/${uncheckedOnly}/${reversed}`}
          data={listed}
          renderItem={door}
        />
      ) : (
        <EmptyState
          icon={search ? "search" : "checkmark-done"}
          title={search ? "No such door in this walk" : "Every door is checked"}
          help={
            search ? "If you are standing at it, record it below." : "Search to check one again."
          }
        />
      )}
      {adding && (
        <ExtraDoorSheet
          walkId={walk.id}
          number={listed.length > 0 ? "" : search}
          onSaved={onClose}
          onClose={() => setAdding(false)}
        />
      )}
    </Sheet>
  );
}

const UNVISITED = { label: "To check", tone: "neutral", icon: "ellipse-outline" } as const;
