// The base of everything that can be pressed: a role, a thumb-sized target and a pressed look.
import type { Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type View,
  type ViewProps,
} from "react-native";
import { size } from "@/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  ref?: Ref<View>;
  style?: ViewProps["style"];
}

export function Touchable({ role = "button", disabled, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
