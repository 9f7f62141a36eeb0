// One contact, overlock or removal, with the FMS's verdict on it.
import { CONTACT_METHOD_NAMES, formatDateTime, type DelinquencyAction } from "@walkthrough/core";
import { ListRow, type IconName } from "@/components";
import { useFacility } from "@/data";
import { fmsStatuses } from "@/units/statuses";

const ICONS: Record<DelinquencyAction["type"], IconName> = {
  contact: "chatbubble-ellipses-outline",
  overlock: "lock-closed-outline",
  remove_overlock: "lock-open-outline",
};

export function actionName({ type, method, outcome }: DelinquencyAction): string {
  if (type === "overlock") return "Overlocked";
  if (type === "remove_overlock") return "Overlock removed";
  return [method && CONTACT_METHOD_NAMES[method], outcome].filter(Boolean).join(": ");
}

export function ActionRow(props: { action: DelinquencyAction; unitNumber?: string }) {
  const { action, unitNumber } = props;
  const { timezone } = useFacility();
  return (
    <ListRow
      icon={ICONS[action.type]}
      tone={action.type === "contact" ? "info" : "warning"}
      title={[unitNumber, actionName(action)].filter(Boolean).join(" · ")}
      subtitle={`${action.createdByName} · ${formatDateTime(action.createdAt, timezone)}`}
      status={fmsStatuses(action)}
      error={action.fmsResult === "rejected" ? action.fmsReason : null}
    />
  );
}
