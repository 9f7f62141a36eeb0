// Short messages at the top of the screen, clear of the buttons that a walker is pressing.
// One leaves Back free, which is often the next thing pressed, and a tap puts it away.
import { AccessibilityInfo, Pressable, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { radius, size, space, themedStyles, usePalette, type Tone } from "@/theme";
import { TONE_ICONS } from "./banner";
import { Icon } from "./icon";
import { Text } from "./text";

const ROOM_FOR_BACK = space.lg + size.target + space.xs;

function show(tone: Tone, message: string, visibilityTime: number) {
  Toast.show({ type: "notice", text1: message, props: { tone }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success: (message: string) => show("accent", message, 2500),
  warning: (message: string) => show("warning", message, 5000),
  error: (message: string) => show("danger", message, 6000),
};

const config: ToastConfig = { notice: (params) => <Notice {...params} /> };

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

function Notice({ text1, isVisible, hide, props: { tone } }: ToastConfigParams<{ tone: Tone }>) {
  const styles = useStyles();
  const { tones } = usePalette();
  const width = useWindowDimensions().width - ROOM_FOR_BACK - space.sm;
  // The library only moves a hidden toast off the screen, where screen readers still find it.
  if (!isVisible) return null;
  return (
    <Pressable
      role="alert"
      tabIndex={-1}
      onPress={() => hide()}
      style={[styles.toast, { width, borderColor: tones[tone].ink }]}
    >
      <Icon name={TONE_ICONS[tone]} size={22} tone={tone} />
      <Text variant="strong" maxFontSizeMultiplier={1.5}>
        {text1}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginLeft: ROOM_FOR_BACK,
    marginRight: space.sm,
    maxWidth: size.dialog,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    backgroundColor: raised,
    boxShadow: "0 6px 24px #00000059",
  },
}));
