// The chips that narrow the completed walks by date and by walker.
import { formatDay } from "@walkthrough/core";
import { useState } from "react";
import { useFacilityTime } from "@/access/use-facility-time";
import type { WalkFilter } from "@/api/api";
import { Chip, ChipRow, ChoiceField, Sheet } from "@/components";
import { useWalkers } from "@/data";
import { DateSheet, periodName } from "./date-sheet";

interface Props {
  filter: WalkFilter;
  onChange: (filter: WalkFilter) => void;
}

function rangeName({ from, to }: WalkFilter): string {
  if (from && from === to) return formatDay(from);
  return [from && `From ${formatDay(from)}`, to && `${from ? "to" : "Up to"} ${formatDay(to)}`]
    .filter(Boolean)
    .join(" ");
}

export function WalkFilters({ filter, onChange }: Props) {
  const { today } = useFacilityTime();
  const walkers = useWalkers();
  const [sheet, setSheet] = useState<"date" | "walker" | null>(null);
  const { from, to, walkerId } = filter;
  const walker = walkers.find(({ id }) => id === walkerId);
  const close = () => setSheet(null);

  function choose(change: WalkFilter) {
    onChange({ ...filter, ...change });
    close();
  }

  return (
    <>
      <ChipRow label="Filters">
        <Chip
          menu
          icon="calendar-outline"
          label={periodName(filter, today) ?? rangeName(filter)}
          selected={Boolean(from ?? to)}
          onPress={() => setSheet("date")}
        />
        <Chip
          menu
          icon="person-outline"
          label={walker?.displayName ?? "Any walker"}
          selected={Boolean(walkerId)}
          onPress={() => setSheet("walker")}
        />
      </ChipRow>
      {sheet === "date" && (
        <DateSheet range={filter} today={today} onChoose={choose} onClose={close} />
      )}
      {sheet === "walker" && (
        <Sheet title="Filter by walker" onClose={close}>
          <ChoiceField
            label="Walker"
            options={[
              { value: "", label: "Any walker" },
              ...walkers.map(({ id, displayName }) => ({ value: id, label: displayName })),
            ]}
            value={walkerId ?? ""}
            onChange={(id) => choose({ walkerId: id || undefined })}
          />
        </Sheet>
      )}
    </>
  );
}
