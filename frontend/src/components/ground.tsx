// The ground under a screen. Night's glows are one small still picture, stretched.
import { createContext, use, type ReactNode } from "react";
import { Image, View } from "react-native";
import { themedStyles, usePalette } from "@/theme";
import glows from "../../assets/glows.png";

export const Grounded = createContext(false);

/** Nested in another, as the panes of a split view are, it draws nothing of its own. */
export function Ground({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { dark } = usePalette();
  if (use(Grounded)) return children;
  return (
    <View style={styles.ground}>
      {dark && (
        <Image
          source={glows}
          resizeMode="stretch"
          fadeDuration={0}
          aria-hidden
          style={styles.glows}
        />
      )}
      <Grounded value>{children}</Grounded>
    </View>
  );
}

const useStyles = themedStyles(({ ground }) => ({
  ground: { flex: 1, backgroundColor: ground },
  glows: { position: "absolute", width: "100%", height: "100%" },
}));
