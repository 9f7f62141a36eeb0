// Work that the server refused and photos that wouldn't upload. Only a person removes either.
import { formatDateTime, plural, type Checked } from "@walkthrough/core";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import {
  askToConfirm,
  Button,
  Card,
  Column,
  FieldError,
  Row,
  SectionTitle,
  Text,
} from "@/components";
import {
  useAttention,
  useFacilities,
  useFacility,
  useFailedPhotos,
  usePhotoSource,
  useSyncActions,
  type PhotoView,
} from "@/data";
import { toastRefusal } from "@/forms/toast-refusal";
import { radius } from "@/theme";

type Refused = ReturnType<typeof useAttention>[number];

async function attempt(action: Promise<Checked<null>>) {
  const result = await action;
  if (!result.ok) toastRefusal(result);
}

/** A time in the zone of the facility where it happened, which is named if it isn't this one. */
function useWhen(at: string, facilityId: string): string {
  const current = useFacility();
  const facility = useFacilities().find(({ id }) => id === facilityId) ?? current;
  const time = formatDateTime(at, facility.timezone);
  return facility.id === current.id ? time : `${facility.name} · ${time}`;
}

export function NeedsAttention() {
  const refused = useAttention();
  if (refused.length === 0) return null;
  return (
    <>
      <SectionTitle>Needs attention</SectionTitle>
      {refused.map((item) => (
        <RefusedCard key={item.id} {...item} />
      ))}
    </>
  );
}

function RefusedCard({ id, title, reason, at, facilityId, dependents }: Refused) {
  const { retry, discard } = useSyncActions();

  async function confirmDiscard() {
    const also = dependents > 0 ? `, with ${plural(dependents, "record")} waiting on it,` : "";
    const sure = await askToConfirm({
      title: "Discard this?",
      message: `It will be deleted from this device${also} and never sent.`,
      details: [title],
      confirmLabel: "Discard",
      destructive: true,
    });
    if (sure) await attempt(discard(id));
  }

  return (
    <Card tone="danger" testID="sync-refused">
      <Column gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{useWhen(at, facilityId)}</Text>
      </Column>
      <FieldError>{reason}</FieldError>
      <Row wrap>
        <Button
          label="Retry"
          aria-label={`Retry: ${title}`}
          kind="secondary"
          size="compact"
          onPress={() => attempt(retry(id))}
          style={styles.half}
        />
        <Button
          label="Discard"
          aria-label={`Discard: ${title}`}
          kind="danger"
          size="compact"
          onPress={confirmDiscard}
          style={styles.half}
        />
      </Row>
    </Card>
  );
}

export function FailedPhotos() {
  const photos = useFailedPhotos();
  const { retryPhotos } = useSyncActions();
  if (photos.length === 0) return null;
  const retryAll = (
    <Button
      label="Retry all"
      kind="secondary"
      size="compact"
      onPress={() => attempt(retryPhotos())}
    />
  );
  return (
    <>
      <SectionTitle action={retryAll}>Failed photos</SectionTitle>
      {photos.map((photo) => (
        <FailedPhoto key={photo.id} photo={photo} onRetry={() => attempt(retryPhotos(photo.id))} />
      ))}
    </>
  );
}

function FailedPhoto({ photo, onRetry }: { photo: PhotoView; onRetry: () => void }) {
  const source = usePhotoSource(photo);
  const when = useWhen(photo.takenAt, photo.facilityId);
  return (
    <Card tone="danger" testID="sync-failed-photo">
      <Row gap="md">
        <Image
          source={source}
          accessibilityLabel={`Photo taken ${when}`}
          style={styles.thumbnail}
        />
        <Column grow gap="xs">
          <Text variant="control">{when}</Text>
          <Text variant="caption" tone="danger">
            {photo.failure ?? "The upload failed."}
          </Text>
        </Column>
        <Button
          label="Retry"
          aria-label={`Retry photo taken ${when}`}
          kind="secondary"
          size="compact"
          onPress={onRetry}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
  thumbnail: { width: 56, height: 56, borderRadius: radius.md },
});
