// On a wide window, a list beside the detail that a phone would open as a screen of its own.
import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import { useWide } from "@/hooks/use-wide";
import { size, themedStyles } from "@/theme";
import { Ground } from "./ground";

const DetailPane = createContext(false);

export function useInDetailPane(): boolean {
  return use(DetailPane);
}

export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const styles = useStyles();
  const wide = useWide();
  return (
    <Ground>
      <View style={styles.panes}>
        <View style={wide ? styles.list : styles.fill}>{list}</View>
        {wide && (
          <View style={styles.fill}>
            <DetailPane value>{detail}</DetailPane>
          </View>
        )}
      </View>
    </Ground>
  );
}

const useStyles = themedStyles(({ border }) => ({
  panes: { flex: 1, flexDirection: "row" },
  list: { width: size.list, borderRightWidth: 1, borderColor: border },
  fill: { flex: 1 },
}));
