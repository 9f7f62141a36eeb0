// Chooses the days whose walks are listed: a usual period in one tap, or any two dates.
import { addDays, check, day } from "@walkthrough/core";
import { useState } from "react";
import { z } from "zod";
import type { WalkFilter } from "@/api/api";
import { Button, ChoiceField, DateField, Sheet } from "@/components";

type DayRange = Pick<WalkFilter, "from" | "to">;

const rangeSchema = z
  .object({ from: day.optional(), to: day.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "To must not be before From",
  });

const periodsUpTo = (today: string) => [
  { label: "Any date", range: { from: undefined, to: undefined } },
  { label: "Today", range: { from: today, to: today } },
  { label: "Yesterday", range: { from: addDays(today, -1), to: addDays(today, -1) } },
  { label: "Last 7 days", range: { from: addDays(today, -6), to: today } },
  { label: "Last 30 days", range: { from: addDays(today, -29), to: today } },
];

export const periodName = ({ from, to }: DayRange, today: string) =>
  periodsUpTo(today).find(({ range }) => range.from === from && range.to === to)?.label;

interface Props {
  range: DayRange;
  today: string;
  onChoose: (range: DayRange) => void;
  onClose: () => void;
}

export function DateSheet({ range: chosen, today, onChoose, onClose }: Props) {
  // Held here until Done, since a year passes through 0002 and 0020 as it is typed.
  const [range, setRange] = useState({ from: chosen.from, to: chosen.to });
  const [tried, setTried] = useState(false);
  const checked = check(rangeSchema, range);
  const errors = tried && !checked.ok ? checked.errors : [];
  const periods = periodsUpTo(today);
  const end = (name: keyof DayRange) => ({
    today,
    value: range[name] ?? null,
    error: errors.find(({ field }) => field === name)?.message,
    onChange: (value: string | null) => setRange({ ...range, [name]: value ?? undefined }),
  });

  return (
    <Sheet
      title="Filter by date"
      onClose={onClose}
      footer={
        <Button label="Done" onPress={() => (checked.ok ? onChoose(range) : setTried(true))} />
      }
    >
      <ChoiceField
        label="Period"
        options={periods.map(({ label }) => ({ label, value: label }))}
        value={periodName(range, today)}
        onChange={(name) => onChoose(periods.find(({ label }) => label === name)?.range ?? range)}
      />
      <DateField label="From" {...end("from")} />
      <DateField label="To" {...end("to")} />
    </Sheet>
  );
}
