// What the phone has yet to send, and the way to send it now.
import { formatCount } from "@walkthrough/core";
import { router } from "expo-router";
import { useFacilityTime } from "@/access/use-facility-time";
import { Button, Card, SectionTitle, ValueRow } from "@/components";
import { useSyncActions, useSyncStatus } from "@/data";
import { useOneAtATime } from "@/forms/use-one-at-a-time";
import { SyncCapsule } from "@/session/sync-capsule";

export function SyncCard() {
  const { unsentRecords, pendingUploads, needsAttention, failedPhotos, lastSyncedAt } =
    useSyncStatus();
  const { syncNow } = useSyncActions();
  const { recent } = useFacilityTime();
  const { busy, run } = useOneAtATime();
  const stuck = needsAttention + failedPhotos;
  return (
    <>
      <SectionTitle action={<SyncCapsule />}>Sync</SectionTitle>
      <Card testID="settings-sync">
        <ValueRow label="Pending uploads" value={formatCount(pendingUploads)} />
        <ValueRow label="Records to send" value={formatCount(unsentRecords)} />
        <ValueRow label="Last synced" value={lastSyncedAt && recent(lastSyncedAt)} />
        {stuck > 0 && (
          <Button
            kind="danger"
            label={`Needs attention: ${formatCount(stuck)}`}
            onPress={() => router.push("/sync")}
          />
        )}
        <Button
          kind="secondary"
          icon="sync"
          label="Sync now"
          busy={busy}
          onPress={() => run(syncNow)}
        />
      </Card>
    </>
  );
}
