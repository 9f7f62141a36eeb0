// A row of thumbnails with their upload state. Each opens full screen.
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { View } from "react-native";
import { Text, Touchable } from "@/components";
import type { PhotoView } from "@/data";
import { radius, space, themedStyles } from "@/theme";
import { PhotoImage } from "./photo-image";
import { photoStatus } from "./photo-status";
import { PhotoViewer } from "./photo-viewer";

const THUMBNAIL = 76;

interface Props {
  photos: readonly PhotoView[];
  removable?: boolean;
}

export function PhotoStrip({ photos, removable }: Props) {
  const styles = useStyles();
  const [openId, setOpenId] = useState<string>();
  const open = photos.find(({ id }) => id === openId);
  if (photos.length === 0) return null;

  function thumbnail({ item: photo, index }: { item: PhotoView; index: number }) {
    const { label, tone } = photoStatus(photo);
    return (
      <Touchable
        aria-label={`Photo ${index + 1}, ${label}`}
        onPress={() => setOpenId(photo.id)}
        style={styles.photo}
      >
        <View style={styles.thumbnail}>
          <PhotoImage photo={photo} label="" fit="cover" />
        </View>
        <Text variant="small" tone={tone} centered>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <FlashList horizontal data={photos} keyExtractor={({ id }) => id} renderItem={thumbnail} />
      {open && (
        <PhotoViewer
          photos={photos}
          photo={open}
          removable={removable}
          onShow={setOpenId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ fieldBorder }) => ({
  photo: { gap: 2, marginRight: space.sm },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    overflow: "hidden",
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: fieldBorder,
  },
}));
