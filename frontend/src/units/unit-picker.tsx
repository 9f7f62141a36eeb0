// A form field for choosing one unit, or none, by searching the facility's list.
import { filterUnits } from "@walkthrough/core";
import { useMemo, useState } from "react";
import { Chip, EmptyState, Field, Row, SearchField, Sheet } from "@/components";
import { useUnit, useUnits } from "@/data";
import { CardList } from "@/lists";
import { UnitRow } from "./unit-row";

interface Props {
  value: string | null;
  onChange: (unitId: string | null) => void;
  error?: string;
}

export function UnitPicker({ value, onChange, error }: Props) {
  const unit = useUnit(value);
  const [open, setOpen] = useState(false);
  const chosen = unit ? `Unit ${unit.number}` : "A unit no longer in the FMS";

  function choose(unitId: string) {
    onChange(unitId);
    setOpen(false);
  }

  return (
    <Field label="Unit" error={error}>
      <Row wrap>
        <Chip
          menu
          icon="cube-outline"
          label={value ? chosen : "Choose a unit"}
          selected={Boolean(value)}
          onPress={() => setOpen(true)}
        />
        {value ? (
          <Chip label="Clear" aria-label="Clear Unit" onPress={() => onChange(null)} />
        ) : null}
      </Row>
      {open && (
        <Sheet title="Choose a unit" scroll={false} onClose={() => setOpen(false)}>
          <UnitSearch onChoose={choose} />
        </Sheet>
      )}
    </Field>
  );
}

function UnitSearch({ onChoose }: { onChoose: (unitId: string) => void }) {
  const units = useUnits();
  const [search, setSearch] = useState("");
  const shown = useMemo(() => filterUnits(units, { search }), [units, search]);
  return (
    <>
      <SearchField autoFocus label="Search unit or tenant" onSearch={setSearch} />
      <CardList
        data={shown}
        query={search}
        renderItem={({ item }) => <UnitRow showTenant unit={item} onOpen={onChoose} />}
        ListEmptyComponent={<EmptyState icon="search" title="No units match" />}
      />
    </>
  );
}
