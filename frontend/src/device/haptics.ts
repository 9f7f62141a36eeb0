// A different buzz for a good and a bad answer, so that a walker needn't look.
import * as Haptics from "expo-haptics";

/** A phone without a motor refuses, which is nothing to report. */
const buzz = (start: () => Promise<void>) => () => void start().catch(() => {});

export const haptics = {
  pass: buzz(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  fail: buzz(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  tap: buzz(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
};
