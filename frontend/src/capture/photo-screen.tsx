// The full-window frame of the camera and the photo viewer, on a plain ground that hides the app.
import type { ReactNode } from "react";
import { View } from "react-native";
import { Overlay, Screen } from "@/components";
import { themedStyles } from "@/theme";

interface Props {
  label: string;
  header: ReactNode;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function PhotoScreen({ label, onClose, ...screen }: Props) {
  const styles = useStyles();
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={styles.ground}>
        <Screen scroll={false} {...screen} />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ ground }) => ({
  ground: { flex: 1, backgroundColor: ground },
}));
