// A state in a word and a colour.
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useTints, type Tone } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export interface Status {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const StatusCapsule = memo(function StatusCapsule({ label, tone, icon }: Status) {
  const tint = useTints()[tone];
  // The outer row keeps the capsule at its own size in a column and centred in a row.
  return (
    <View style={styles.holder}>
      <View style={[styles.capsule, tint]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  holder: { flexDirection: "row", maxWidth: "100%" },
  capsule: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
