// The chips that narrow the completed walks by date and by walker.
import { addDays, formatDay } from "@walkthrough/core";
import { useState } from "react";
import { useFacilityTime } from "@/access/use-facility-time";
import { Button, Chip, ChipRow, ChoiceField, DateField, Sheet } from "@/components";
import { useWalkers } from "@/data";

/** Days are the facility's, and both ends count. */
export interface WalkFilter {
  from?: string;
  to?: string;
  walkerId?: string;
}

interface Props {
  filter: WalkFilter;
  onChange: (filter: WalkFilter) => void;
}

const periodsUpTo = (today: string) => [
  { label: "Any date", from: undefined, to: undefined },
  { label: "Today", from: today, to: today },
  { label: "Yesterday", from: addDays(today, -1), to: addDays(today, -1) },
  { label: "Last 7 days", from: addDays(today, -6), to: today },
  { label: "Last 30 days", from: addDays(today, -29), to: today },
];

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
  const periods = periodsUpTo(today);
  const period = periods.find((each) => each.from === from && each.to === to);
  const walker = walkers.find(({ id }) => id === walkerId);
  const close = () => setSheet(null);

  function choose(change: WalkFilter) {
    onChange({ ...filter, ...change });
    close();
  }

  // The other end gives way, so that the range can never run backwards.
  const setFrom = (day: string | null) =>
    onChange({ ...filter, from: day ?? undefined, to: day && to && to < day ? day : to });
  const setTo = (day: string | null) =>
    onChange({ ...filter, to: day ?? undefined, from: day && from && from > day ? day : from });

  return (
    <>
      <ChipRow label="Filters">
        <Chip
          menu
          icon="calendar-outline"
          label={period?.label ?? rangeName(filter)}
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
        <Sheet
          title="Filter by date"
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <ChoiceField
            label="Period"
            options={periods.map(({ label }) => ({ label, value: label }))}
            value={period?.label}
            onChange={(label) => {
              const chosen = periods.find((each) => each.label === label);
              choose({ from: chosen?.from, to: chosen?.to });
            }}
          />
          <DateField label="From" value={from ?? null} today={today} onChange={setFrom} />
          <DateField label="To" value={to ?? null} today={today} onChange={setTo} />
        </Sheet>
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
