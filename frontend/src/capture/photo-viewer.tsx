// One photo of a set, full screen, with Retry for a failed upload and Remove where that is allowed.
import { formatDateTime, type Checked } from "@walkthrough/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  askToConfirm,
  Banner,
  Button,
  DetailHeader,
  IconButton,
  Row,
  StatusCapsule,
} from "@/components";
import { useFacility, usePhotoActions, useSyncActions, type PhotoView } from "@/data";
import { reasonOf } from "@/forms/reason";
import { radius } from "@/theme";
import { PhotoImage } from "./photo-image";
import { PhotoScreen } from "./photo-screen";
import { photoStatus } from "./photo-status";

interface Props {
  photos: readonly PhotoView[];
  photo: PhotoView;
  removable?: boolean;
  onShow: (id: string) => void;
  onClose: () => void;
}

export function PhotoViewer({ photos, photo, removable, onShow, onClose }: Props) {
  const { timezone } = useFacility();
  const { remove } = usePhotoActions();
  const { retryPhotos } = useSyncActions();
  const [error, setError] = useState<string>();
  const index = photos.indexOf(photo);
  const title = `Photo ${index + 1} of ${photos.length}`;
  const report = (outcome: Checked<null>) => setError(outcome.ok ? undefined : reasonOf(outcome));

  async function confirmRemoval() {
    const question = { title: "Remove this photo?", confirmLabel: "Remove", destructive: true };
    if (await askToConfirm(question)) report(await remove(photo.id));
  }

  const step = (label: string, icon: "chevron-back" | "chevron-forward", to?: PhotoView) => (
    <IconButton label={label} icon={icon} disabled={!to} onPress={() => to && onShow(to.id)} />
  );
  const header = (
    <DetailHeader
      title={title}
      subtitle={formatDateTime(photo.takenAt, timezone)}
      onBack={onClose}
      action={<StatusCapsule {...photoStatus(photo)} />}
    />
  );
  const footer = (
    <>
      {error ? <Banner tone="danger" title={error} /> : null}
      {photo.state === "lost" && (
        <Banner tone="danger" title="This photo's file was gone before it could be uploaded" />
      )}
      {photo.uploadState === "failed" && photo.state !== "lost" && (
        <Banner
          tone="danger"
          title="The upload failed"
          message={photo.failure ?? undefined}
          action={{ label: "Retry", onPress: () => retryPhotos(photo.id).then(report) }}
        />
      )}
      <Row style={styles.controls}>
        {step("Previous photo", "chevron-back", photos[index - 1])}
        {removable && (
          <Button
            kind="danger"
            icon="trash-outline"
            label="Remove photo"
            onPress={confirmRemoval}
            style={styles.remove}
          />
        )}
        {step("Next photo", "chevron-forward", photos[index + 1])}
      </Row>
    </>
  );
  return (
    <PhotoScreen label={title} onClose={onClose} header={header} footer={footer}>
      <View style={styles.frame}>
        <PhotoImage photo={photo} label={title} fit="contain" />
      </View>
    </PhotoScreen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", borderRadius: radius.lg },
  remove: { flexShrink: 1 },
  controls: { justifyContent: "space-between" },
});
