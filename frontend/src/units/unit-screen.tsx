// One unit: what the FMS says, what can be done to it, and all that has been recorded about it.
import { buildingName, formatDay, formatMoney, isRented, type AuditNames } from "@walkthrough/core";
import { AuditTrail } from "@/audit/audit-trail";
import {
  Banner,
  Card,
  DetailHeader,
  EmptyState,
  Screen,
  SectionTitle,
  Text,
  ValueRow,
} from "@/components";
import { useUnit, useUnitsById, useUnitTrail, type UnitView } from "@/data";
import { FollowUp } from "@/delinquency/follow-up";
import { LockButton, LockNotices } from "@/delinquency/lock-controls";
import { PageFooter, StatusRow } from "@/lists";
import { SourceBanner } from "./data-source";
import { MarkChecked } from "./mark-checked";
import { unitStatuses } from "./statuses";
import { UnitRecords } from "./unit-records";
import { lateness } from "./unit-row";
import { useDataAge } from "./use-data-age";
import { useOpenWalkId } from "./use-open-walk-id";

export function UnitScreen({ id, walkId }: { id: string; walkId?: string }) {
  const unit = useUnit(id);
  if (unit) return <UnitDetail unit={unit} walkId={walkId} />;
  return (
    <Screen header={<DetailHeader title="Unit" />}>
      <EmptyState
        icon="cube-outline"
        title="Unit not found"
        help="It is not in this phone's list of the facility's units."
      />
    </Screen>
  );
}

const NO_EVENTS = {
  loading: "Loading…",
  ready: "Nothing has been recorded for this unit yet.",
  offline: "The trail loads when the server can be reached.",
};

function UnitDetail({ unit, walkId }: { unit: UnitView; walkId?: string }) {
  const trail = useUnitTrail(unit.id);
  const units = useUnitsById();
  const openWalkId = useOpenWalkId(walkId);
  const names: AuditNames = { item: () => undefined, unit: (id) => units.get(id)?.number };
  const floor = unit.floor !== null && `Floor ${unit.floor}`;
  const place = [unit.sizeLabel, unit.building && buildingName(unit.building), floor]
    .filter(Boolean)
    .join(" · ");
  return (
    <Screen
      scroll={false}
      testID="unit-detail"
      header={<DetailHeader title={`Unit ${unit.number}`} subtitle={place} />}
    >
      <AuditTrail
        events={trail.items}
        names={names}
        header={
          <>
            <SourceBanner />
            <LockNotices unit={unit} />
            <Account unit={unit} />
            {openWalkId && <MarkChecked unit={unit} walkId={openWalkId} />}
            <LockButton unit={unit} walkId={openWalkId} />
            <UnitRecords unit={unit} walkId={openWalkId} />
            {isRented(unit) && <FollowUp unit={unit} />}
            <SectionTitle>Audit trail</SectionTitle>
          </>
        }
        empty={<Text variant="caption">{NO_EVENTS[trail.status]}</Text>}
        footer={<PageFooter page={trail} />}
      />
    </Screen>
  );
}

function Account({ unit }: { unit: UnitView }) {
  const age = useDataAge();
  const late = lateness(unit);
  return (
    <>
      {unit.stale && (
        <Banner
          tone="warning"
          title="These may be older values"
          message="The FMS left this unit out of its last answer."
        />
      )}
      <Card testID="unit-account">
        <StatusRow statuses={unitStatuses(unit)} />
        <ValueRow label="Tenant" value={unit.tenantName} />
        <ValueRow label="Paid through" value={unit.paidThrough && formatDay(unit.paidThrough)} />
        <ValueRow label="Balance" value={formatMoney(unit.balanceDue)} />
        {late && <ValueRow label="Past due" value={late} tone="warning" />}
        <ValueRow label="Data from" value={age} />
      </Card>
    </>
  );
}
