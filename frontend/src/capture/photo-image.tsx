// One photo, from this device or the server, filling its parent.
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components";
import { usePhotoSource, type PhotoView } from "@/data";
import { themedStyles } from "@/theme";

interface Props {
  photo: PhotoView;
  label: string;
  fit: "cover" | "contain";
}

export function PhotoImage({ photo, label, fit }: Props) {
  const styles = useStyles();
  const source = usePhotoSource(photo);
  const [unreachable, setUnreachable] = useState<string>();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backing]}>
      {source && source.uri !== unreachable ? (
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit={fit}
          recyclingKey={photo.id}
          onError={() => setUnreachable(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={source ? "cloud-offline-outline" : "image-outline"} size={28} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  backing: { alignItems: "center", justifyContent: "center", backgroundColor: raised },
}));
