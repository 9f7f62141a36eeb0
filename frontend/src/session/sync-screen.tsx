// What has been sent, what is waiting, and what needs a person.
import { formatCount } from "@walkthrough/core";
import { useFacilityTime } from "@/access/use-facility-time";
import {
  Banner,
  Button,
  Card,
  Column,
  DetailHeader,
  RoundIcon,
  Row,
  Screen,
  Text,
  ValueRow,
} from "@/components";
import { useSyncActions, useSyncStatus } from "@/data";
import { useOneAtATime } from "@/forms/use-one-at-a-time";
import { FailedPhotos, NeedsAttention } from "./sync-problems";
import { CONNECTIONS } from "./sync-summary";

export function SyncScreen() {
  const status = useSyncStatus();
  const { recent } = useFacilityTime();
  const { syncNow } = useSyncActions();
  const { busy, run } = useOneAtATime();
  const { label, tone, icon, help } = CONNECTIONS[status.connection];

  return (
    <Screen
      header={<DetailHeader title="Sync status" />}
      footer={<Button label="Sync now" icon="sync" busy={busy} onPress={() => run(syncNow)} />}
    >
      {status.lowStorage && (
        <Banner
          tone="warning"
          title="Storage is almost full"
          message="Free some space on this device, or new photos and answers may not be saved."
        />
      )}
      <Card>
        <Row gap="md" aria-live="polite">
          <RoundIcon name={icon} tone={tone} size={48} />
          <Column grow gap="xs">
            <Text variant="large" tone={tone}>
              {label}
            </Text>
            <Text variant="caption">{help}</Text>
          </Column>
        </Row>
      </Card>
      <Card>
        <ValueRow label="Unsent records" value={formatCount(status.unsentRecords)} />
        <ValueRow label="Pending uploads" value={formatCount(status.pendingUploads)} />
        <ValueRow
          label="Last synced"
          value={status.lastSyncedAt ? recent(status.lastSyncedAt) : "Not yet"}
        />
      </Card>
      <NeedsAttention />
      <FailedPhotos />
    </Screen>
  );
}
