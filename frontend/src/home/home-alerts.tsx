// What could cost work if nobody looks: refused records, failed photos and a full phone.
import { plural } from "@walkthrough/core";
import { router } from "expo-router";
import { Banner } from "@/components";
import { useSyncActions, useSyncStatus } from "@/data";
import { toastRefusal } from "@/forms/toast-refusal";

export function HomeAlerts() {
  const { needsAttention, failedPhotos, lowStorage } = useSyncStatus();
  const { retryPhotos } = useSyncActions();

  async function retryAll() {
    const retried = await retryPhotos();
    if (!retried.ok) toastRefusal(retried);
  }

  return (
    <>
      {needsAttention > 0 && (
        <Banner
          tone="danger"
          title="Needs attention"
          message={`The server refused ${plural(needsAttention, "record")}.`}
          action={{ label: "Review", onPress: () => router.push("/sync") }}
        />
      )}
      {failedPhotos > 0 && (
        <Banner
          tone="danger"
          icon="images-outline"
          title={`${plural(failedPhotos, "photo")} failed to upload`}
          action={{ label: "Retry all", onPress: retryAll }}
        />
      )}
      {lowStorage && (
        <Banner
          tone="warning"
          title="This phone is almost full"
          message="Free some space, or new photos and answers may not save."
        />
      )}
    </>
  );
}
