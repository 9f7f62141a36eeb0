// Every unit of the facility, to search and filter. Inside a walk it opens on the unchecked ones.
import { filterUnits, formatCount, isChecked, type UnitStatus, type Walk } from "@walkthrough/core";
import { useMemo, useState } from "react";
import { DetailHeader, EmptyState, ListHeader, Screen, SearchField, SplitView } from "@/components";
import { useRefresh, useUnits, useWalk, type UnitView } from "@/data";
import { CardList, NothingSelected, RefreshButton, useSelection } from "@/lists";
import { NoUnits, SourceBanner } from "./data-source";
import { NO_CHOICES, UnitFilters } from "./unit-filters";
import { UnitRow } from "./unit-row";
import { UnitScreen } from "./unit-screen";
import { useDataAge } from "./use-data-age";
import { useOpenWalkId } from "./use-open-walk-id";

/** A walk with no doors of its own may check any unit. */
function uncheckedIn(walk: Walk, units: UnitView[]): UnitView[] {
  const doors = new Set(walk.unitIds);
  return units.filter(({ id }) => (!doors.size || doors.has(id)) && !isChecked(walk, id));
}

export function UnitsScreen({ walkId, status }: { walkId?: string; status?: UnitStatus }) {
  const units = useUnits();
  const refresher = useRefresh();
  const age = useDataAge();
  const openWalkId = useOpenWalkId(walkId);
  const [search, setSearch] = useState("");
  const [resets, setResets] = useState(0);
  const [choices, setChoices] = useState<typeof NO_CHOICES>({
    ...NO_CHOICES,
    statuses: status ? [status] : [],
    unchecked: Boolean(walkId),
  });
  const { selectedId, open } = useSelection((id) =>
    walkId ? `/walk/${walkId}/unit/${id}` : `/unit/${id}`,
  );
  // Only while the filter is on: this tab stays mounted under a walk, whose every tap changes it.
  const walk = useWalk((choices.unchecked && openWalkId) || "")?.walk;

  const matching = useMemo(
    () => filterUnits(units, { ...choices, search }),
    [units, choices, search],
  );
  const shown = useMemo(() => (walk ? uncheckedIn(walk, matching) : matching), [walk, matching]);

  function clear() {
    setChoices(NO_CHOICES);
    setSearch("");
    setResets(resets + 1);
  }

  const Header = walkId ? DetailHeader : ListHeader;
  const count = `${formatCount(shown.length)} of ${formatCount(units.length)}`;
  const header = (
    <>
      <Header
        title="Units"
        subtitle={age ? `${count} · updated ${age}` : count}
        action={<RefreshButton {...refresher} />}
      />
      <SearchField key={resets} label="Search unit or tenant" onSearch={setSearch} />
      <UnitFilters
        units={units}
        choices={choices}
        onChange={setChoices}
        inWalk={Boolean(openWalkId)}
      />
    </>
  );
  const nothingMatches = (
    <EmptyState
      icon="search"
      title="No units match"
      help="Try another number or name, or fewer filters."
      action={{ label: "Show all units", onPress: clear }}
    />
  );
  return (
    <SplitView
      list={
        <Screen scroll={false} header={header} testID="units-list">
          <SourceBanner />
          <CardList
            data={shown}
            query={JSON.stringify([choices, search])}
            refresher={refresher}
            renderItem={({ item }) => (
              <UnitRow
                showTenant={search !== ""}
                unit={item}
                selected={item.id === selectedId}
                onOpen={open}
              />
            )}
            ListEmptyComponent={units.length ? nothingMatches : <NoUnits />}
          />
        </Screen>
      }
      detail={
        selectedId ? (
          <UnitScreen key={selectedId} id={selectedId} walkId={walkId} />
        ) : (
          <NothingSelected icon="cube-outline" thing="unit" />
        )
      }
    />
  );
}
