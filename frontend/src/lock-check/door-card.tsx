// The door at hand, readable at arm's length: its number, and what should be on it.
import {
  closesByCheck,
  FINDING_TITLES,
  UNIT_STATUS_NAMES,
  type DoorPrompt,
  type ExpectedLock,
  type Finding,
  type UnitCheck,
} from "@walkthrough/core";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Card, Column, Icon, IconButton, Row, Text, type IconName } from "@/components";
import { SEVERITY_LOOKS } from "@/findings/severity";
import { useSteadyCallback } from "@/hooks/use-steady-callback";
import { size, space, type Tone } from "@/theme";
import { checkStatus, doorName } from "./door-words";
import type { Door } from "./use-door";
import { useShortWindow } from "./use-short-window";

const MOST_LARGE_CHARACTERS = 6;
/** The number is the last thing on the card to give up size. */
const HEIGHT_FOR_LARGE_NUMBER = 690;

/** The usual door is plain, so that any other stands out in a run of them. */
const LOCK_LOOKS: Record<ExpectedLock, { icon: IconName; tone?: Tone }> = {
  tenant_lock: { icon: "lock-closed" },
  overlock: { icon: "shield", tone: "warning" },
  company_lock: { icon: "key", tone: "info" },
  no_lock: { icon: "lock-open", tone: "info" },
};
const REMOVAL_LOOK = { icon: "alert-circle", tone: "danger" } as const;
const GONE_LOOK = { icon: "help-circle", tone: "violet" } as const;

interface Props {
  door: Door;
  check: UnitCheck | undefined;
  onDetails: () => void;
}

export function DoorCard({ door, check, ...on }: Props) {
  const { unit, prompt, findings, ahead } = door;
  const onDetails = useSteadyCallback(on.onDetails);
  const short = useShortWindow();
  const name = doorName(unit);
  const small = useShortWindow(HEIGHT_FOR_LARGE_NUMBER) || name.length > MOST_LARGE_CHARACTERS;
  const lock = prompt ? LOCK_LOOKS[prompt.expected] : GONE_LOOK;
  const { icon, tone } = prompt?.removalReason ? REMOVAL_LOOK : lock;
  const facts = unit && [unit.sizeLabel, UNIT_STATUS_NAMES[unit.status]].filter(Boolean);
  return (
    <Card tone={tone ?? "accent"} style={[styles.card, short && styles.short]}>
      <Column accessible aria-live="polite" style={styles.words}>
        <Text variant="caption" centered style={styles.clear}>
          {facts?.join(" · ") ?? "No longer in the FMS"}
        </Text>
        <Text
          testID="door-number"
          variant={small ? "figure" : "display"}
          maxFontSizeMultiplier={1.15}
          centered
        >
          {name}
        </Text>
        <Row>
          <Icon name={icon} size={22} tone={tone ?? "neutral"} />
          <Text variant="large" tone={tone} testID="door-instruction">
            {prompt?.instruction ?? "Check the door if it is still there"}
          </Text>
        </Row>
        {prompt?.removalReason ? <Note tone="danger" text={prompt.removalReason} /> : null}
        {findings.map((finding) => (
          <Note
            key={finding.id}
            tone={SEVERITY_LOOKS[finding.severity].tone}
            text={`Open finding: ${FINDING_TITLES[finding.kind]}.${howItCloses(finding, prompt)}`}
          />
        ))}
        {check && <Note text={`Earlier in this walk: ${checkStatus(check).label}`} />}
      </Column>
      {!short && (
        <Text variant="caption" centered numberOfLines={1}>
          {ahead.length > 0 ? `Next: ${ahead.map(doorName).join(" · ")}` : "Last door on the route"}
        </Text>
      )}
      <Details onPress={onDetails} />
    </Card>
  );
}

function howItCloses(finding: Finding, prompt: DoorPrompt | undefined): string {
  if (!closesByCheck(finding)) return " Only a note closes it.";
  // A door whose overlock must come off has no such key yet.
  return prompt?.removalReason ? "" : " “As expected” closes it.";
}

function Note({ text, tone }: { text: string; tone?: Tone }) {
  return (
    <Text variant="control" tone={tone} centered style={styles.note}>
      {text}
    </Text>
  );
}

const Details = memo(function Details({ onPress }: { onPress: () => void }) {
  return (
    <IconButton
      icon="camera-outline"
      label="Photo or note at this door"
      onPress={onPress}
      style={styles.details}
    />
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  short: { paddingVertical: space.sm },
  words: { alignItems: "center", gap: 0 },
  clear: { marginHorizontal: size.target },
  note: { marginTop: space.xs },
  details: { position: "absolute", top: space.xs, right: space.xs },
});
