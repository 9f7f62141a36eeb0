// The app's name beside its glowing dot.
import { View } from "react-native";
import { radius, themedStyles } from "@/theme";
import { Row } from "./layout";
import { Text } from "./text";

export function Brand() {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={styles.dot} />
      <Text variant="heading" role="heading" maxFontSizeMultiplier={1.3}>
        Walkthrough
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: tones.accent.ink,
    boxShadow: `0 0 10px ${tones.accent.border}`,
  },
}));
