// A unit in the delinquency queue, with its last contact and the next things to do.
import {
  formatMoney,
  overlockObstacle,
  shutOutReason,
  suggestsOverlock,
  type DelinquencyAction,
  type Unit,
} from "@walkthrough/core";
import { useFacilityTime } from "@/access/use-facility-time";
import {
  Card,
  Chip,
  Column,
  FieldError,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from "@/components";
import { useAccess, useFacility, type UnitView } from "@/data";
import { useLargeText } from "@/hooks/use-large-text";
import { StatusRow } from "@/lists";
import { refusalOf, unitStatuses } from "@/units/statuses";
import { lateness } from "@/units/unit-row";
import { actionName } from "./action-row";
import { callTenant } from "./contacts";
import { LockButton } from "./lock-controls";
import { useOverlock } from "./use-overlock";

interface Props {
  unit: UnitView;
  lastContact?: DelinquencyAction;
  selected: boolean;
  onOpen: (id: string) => void;
  onContact: (unit: Unit) => void;
}

export function QueueCard({ unit, lastContact, selected, onOpen, onContact }: Props) {
  const facility = useFacility();
  const { recent } = useFacilityTime();
  const mayOverlock = !useAccess("overlock") && !overlockObstacle(unit, facility);
  const { overlock } = useOverlock();
  const shutOut = shutOutReason(unit);
  const refusal = refusalOf(unit);
  const { tenantPhone } = unit;
  const contact = lastContact
    ? `Last contact ${recent(lastContact.createdAt)} · ${actionName(lastContact)}`
    : "Not contacted yet";
  const large = useLargeText();
  const balance = <Text variant="strong">{formatMoney(unit.balanceDue)}</Text>;
  return (
    <Card testID="delinquency-row" tone={refusal ? "danger" : selected ? "accent" : undefined}>
      <Touchable aria-current={selected} onPress={() => onOpen(unit.id)}>
        <Row>
          <Column grow gap="xs">
            <Text variant="strong">
              {[unit.number, unit.tenantName].filter(Boolean).join(" · ")}
            </Text>
            {large && balance}
            <Text variant="control" tone={shutOut ? "danger" : "warning"}>
              {shutOut ?? lateness(unit)}
            </Text>
            {!shutOut && <Text variant="caption">{contact}</Text>}
          </Column>
          {!large && balance}
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Touchable>
      <Marks unit={unit} due={suggestsOverlock(unit, facility)} />
      {refusal && <FieldError>{`${refusal.title}: ${refusal.reason}`}</FieldError>}
      {shutOut ? (
        <LockButton unit={unit} />
      ) : (
        <Row wrap>
          {tenantPhone ? (
            <IconButton
              icon="call-outline"
              label={`Call ${tenantPhone}`}
              onPress={() => callTenant(tenantPhone)}
            />
          ) : null}
          <Chip label="Log contact" onPress={() => onContact(unit)} />
          {mayOverlock && <Chip label="Overlock" onPress={() => overlock(unit)} />}
        </Row>
      )}
    </Card>
  );
}

/** Every unit here is delinquent, so only what sets one apart is marked. */
function Marks({ unit, due }: { unit: UnitView; due: boolean }) {
  const marks = unitStatuses(unit).slice(unit.status === "delinquent" ? 1 : 0);
  if (due) marks.push({ label: "Due for overlock", tone: "warning" });
  return <StatusRow statuses={marks} />;
}
