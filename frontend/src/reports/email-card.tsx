// How far a report's email has got for each recipient, with Retry for those that it failed.
import {
  effectiveReportSettings,
  formatDateTime,
  type Delivery,
  type WalkSummary,
} from "@walkthrough/core";
import { Card, Column, Icon, Row, StatusCapsule, Text } from "@/components";
import { useFacility } from "@/data";
import { SaveButton } from "@/forms/save-button";
import { useCommand } from "@/forms/use-command";
import { EMAIL_STATUSES } from "./statuses";

const DELIVERIES = {
  queued: { word: "Waiting", icon: "time" },
  sent: { word: "Sent", icon: "checkmark-circle" },
  failed: { word: "Failed", icon: "alert-circle" },
} as const;

/** `waiting`: someone asked for the email, and this phone has yet to tell the server. */
export function EmailCard({ walk, waiting }: { walk: WalkSummary; waiting: boolean }) {
  const { timezone, reportSettings } = useFacility();
  const form = useCommand();
  const { report } = walk;
  const state = waiting ? "queued" : (report?.emailState ?? "none");
  const deliveries = report?.deliveries ?? [];
  const failed = deliveries.some((each) => each.state === "failed");
  const retry = () => form.send("report.email", { walkId: walk.id });

  function explanation() {
    if (waiting) return "It goes as soon as this phone reconnects.";
    if (report?.notice) return report.notice;
    if (report?.sentAt && state === "sent") return formatDateTime(report.sentAt, timezone);
    const { autoEmail, reportRecipients } = effectiveReportSettings(reportSettings);
    const coming = state === "none" && walk.state !== "synced" && reportRecipients.length > 0;
    return autoEmail && coming ? "It goes by itself once the walk and its photos are sent." : null;
  }

  const line = explanation();
  return (
    <Card testID="completed-email" tone={state === "failed" ? "danger" : undefined}>
      <Row>
        <Column grow>
          <Text variant="strong">
            {report && report.revision > 1 ? `Report, revision ${report.revision}` : "Report"}
          </Text>
        </Column>
        <StatusCapsule {...EMAIL_STATUSES[state]} />
      </Row>
      {line ? <Text variant="caption">{line}</Text> : null}
      {deliveries.map((delivery) => (
        <DeliveryLine key={delivery.address} {...delivery} />
      ))}
      {failed && !waiting && (
        <SaveButton form={form} kind="secondary" size="compact" label="Retry" onPress={retry} />
      )}
    </Card>
  );
}

function DeliveryLine({ address, state, reason }: Delivery) {
  const { word, icon } = DELIVERIES[state];
  return (
    <Row>
      <Icon name={icon} tone={EMAIL_STATUSES[state].tone} />
      <Column grow gap="xs">
        <Text>{address}</Text>
        <Text variant="caption" tone={state === "failed" ? "danger" : undefined}>
          {reason ? `${word}: ${reason}` : word}
        </Text>
      </Column>
    </Row>
  );
}
