// The delinquency queue: customers who are wrongly shut out, then late units, latest first.
import { delinquencyQueue, formatCount, formatMoney, type Unit } from "@walkthrough/core";
import { useMemo, useState } from "react";
import { GuardedScreen } from "@/access/guarded";
import { Column, DetailHeader, EmptyState, Screen, SectionTitle, SplitView } from "@/components";
import { useActions, useRefresh, useUnits } from "@/data";
import { CardList, NothingSelected, RefreshButton, useSelection } from "@/lists";
import { NoUnits, SourceBanner } from "@/units/data-source";
import { UnitScreen } from "@/units/unit-screen";
import { useDataAge } from "@/units/use-data-age";
import { ContactSheet } from "./contact-sheet";
import { contactsOf } from "./contacts";
import { QueueCard } from "./queue-card";

export function DelinquencyScreen() {
  return (
    <GuardedScreen action="delinquency" title="Delinquency">
      <Queue />
    </GuardedScreen>
  );
}

function Queue() {
  const units = useUnits();
  const actions = useActions();
  const refresher = useRefresh();
  const age = useDataAge();
  const { selectedId, open } = useSelection((id) => `/unit/${id}`);
  const [contacting, setContacting] = useState<Unit | null>(null);
  const { shutOut, late } = useMemo(() => delinquencyQueue(units), [units]);
  const rows = useMemo(() => [...shutOut, ...late], [shutOut, late]);
  const owed = late.reduce((sum, unit) => sum + unit.balanceDue, 0);

  function titleAt(index: number) {
    if (index === shutOut.length) {
      return `Past due · ${formatCount(late.length)} · ${formatMoney(owed)}`;
    }
    return index === 0 ? `Remove overlock · ${formatCount(shutOut.length)}` : null;
  }

  const header = (
    <DetailHeader
      title="Delinquency"
      subtitle={age && `Data from ${age}`}
      action={<RefreshButton {...refresher} />}
    />
  );
  const nobodyLate = (
    <EmptyState
      icon="checkmark"
      tone="accent"
      title="Nobody is past due"
      help="Late units appear here, the latest first."
    />
  );
  return (
    <SplitView
      list={
        <Screen scroll={false} header={header} testID="delinquency-list">
          <SourceBanner />
          <CardList
            data={rows}
            refresher={refresher}
            renderItem={({ item: unit, index }) => {
              const title = titleAt(index);
              return (
                <Column>
                  {title ? <SectionTitle>{title}</SectionTitle> : null}
                  <QueueCard
                    unit={unit}
                    lastContact={contactsOf(unit, actions)[0]}
                    selected={unit.id === selectedId}
                    onOpen={open}
                    onContact={setContacting}
                  />
                </Column>
              );
            }}
            ListEmptyComponent={units.length ? nobodyLate : <NoUnits />}
          />
          {contacting && <ContactSheet unit={contacting} onClose={() => setContacting(null)} />}
        </Screen>
      }
      detail={
        selectedId ? (
          <UnitScreen key={selectedId} id={selectedId} />
        ) : (
          <NothingSelected icon="cube-outline" thing="unit" />
        )
      }
    />
  );
}
