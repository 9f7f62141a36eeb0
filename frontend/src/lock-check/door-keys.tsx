// The lock check's keypad. Every key keeps its place at every door, so a thumb can learn it.
import { SIGHT_NAMES, type Sight } from "@walkthrough/core";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Button, Column, Icon, Row, Text, Touchable, type IconName } from "@/components";
import type { Action } from "@/components/banner";
import { useLargeText } from "@/hooks/use-large-text";
import { useSingleTap } from "@/hooks/use-single-tap";
import { radius, size, usePalette, type Tone } from "@/theme";
import { useOpenWalk } from "@/walks/open-walk";
import { RemovalButton } from "./removal-button";
import { useDoor } from "./use-door";

type KeyName = Sight | "skip" | "jump";

const LABELS: Record<KeyName, string> = { ...SIGHT_NAMES, skip: "Skip", jump: "Jump to…" };

const KEYPAD: { name: KeyName; icon: IconName; tone?: Tone }[][] = [
  [
    { name: "no_lock", icon: "lock-open-outline", tone: "danger" },
    { name: "tampered", icon: "warning-outline", tone: "danger" },
    { name: "not_latched", icon: "alert-circle-outline", tone: "danger" },
  ],
  [
    { name: "tenant_lock", icon: "lock-closed-outline", tone: "warning" },
    { name: "overlock", icon: "shield-outline", tone: "warning" },
    { name: "company_lock", icon: "key-outline", tone: "warning" },
  ],
  [
    { name: "could_not_check", icon: "eye-off-outline", tone: "neutral" },
    { name: "skip", icon: "play-skip-forward-outline" },
    { name: "jump", icon: "search-outline" },
  ],
];

interface Props {
  /** Takes the place of "As expected" at the end of the route. */
  onward: Action;
  onJump: () => void;
}

export function DoorKeys({ onJump, ...props }: Props) {
  const walkId = useOpenWalk().walk.id;
  const { unitId, unit, prompt, record, skip } = useDoor();
  const onward = unitId ? undefined : props.onward;
  const { tap, settling } = useSingleTap((key: KeyName | "main") => {
    if (key === "skip") return skip();
    if (key === "jump") return onJump();
    if (key !== "main") return record(key);
    return onward ? onward.onPress() : record(prompt?.expected);
  });
  const expected = prompt?.removalReason ? undefined : prompt?.expected;
  return (
    <Column role="group" aria-label="What is on the door" aria-disabled={settling}>
      <Keypad expected={expected} ended={onward !== undefined} onPress={tap} />
      {unit && prompt?.removalReason ? (
        <RemovalButton walkId={walkId} unit={unit} />
      ) : (
        <MainKey
          label={onward?.label ?? (prompt ? "As expected" : "Mark checked")}
          icon={onward ? "arrow-forward" : "checkmark"}
          onPress={tap}
        />
      )}
    </Column>
  );
}

const MainKey = memo(function MainKey(props: {
  label: string;
  icon: IconName;
  onPress: (key: "main") => void;
}) {
  return <Button {...props} size="large" onPress={() => props.onPress("main")} />;
});

const Keypad = memo(function Keypad(props: {
  expected: Sight | undefined;
  ended: boolean;
  onPress: (key: KeyName) => void;
}) {
  return KEYPAD.map((keys, row) => (
    <Row key={row}>
      {keys.map(({ name, icon, tone }) => (
        <Key
          key={name}
          name={name}
          icon={icon}
          tone={name === props.expected ? "accent" : tone}
          disabled={props.ended && name !== "jump"}
          onPress={props.onPress}
        />
      ))}
    </Row>
  ));
});

const Key = memo(function Key(
  props: (typeof KEYPAD)[number][number] & { disabled: boolean; onPress: (key: KeyName) => void },
) {
  const { name, icon, tone, disabled, onPress } = props;
  const { tones, card, fieldBorder } = usePalette();
  const { fill, border } = tone ? tones[tone] : { fill: card, border: fieldBorder };
  return (
    <Touchable
      aria-label={LABELS[name]}
      disabled={disabled}
      onPress={() => onPress(name)}
      style={[styles.key, { backgroundColor: fill, borderColor: border }]}
    >
      {!useLargeText() && <Icon name={icon} size={22} tone={tone} />}
      <Text variant="control" tone={tone} centered>
        {LABELS[name]}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: size.thumb,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
});
