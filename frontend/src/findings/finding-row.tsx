// One finding: while open, with the two things that can be done about it, and later, how it closed.
import { FINDING_TITLES, formatDateTime, RECHECK_LABEL, type Finding } from "@walkthrough/core";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, Column, Row, StatusCapsule, Text } from "@/components";
import { useAccess, useFacility } from "@/data";
import { MakeTaskButton } from "./make-task-button";
import { ResolveSheet } from "./resolve-sheet";
import { SEVERITY_LOOKS } from "./severity";

const RESOLVED = { label: "Resolved", tone: "accent" } as const;

export function FindingRow({ finding, showUnit }: { finding: Finding; showUnit?: boolean }) {
  const { timezone } = useFacility();
  const mayResolve = useAccess("reviewWalks") === null;
  // The finding itself, since a list may hand this row another one while the sheet is open.
  const [resolving, setResolving] = useState<Finding>();
  const { resolution } = finding;
  const title = FINDING_TITLES[finding.kind];
  return (
    <Card testID="finding-row">
      <Row style={styles.top}>
        <Column grow gap="xs">
          <Text variant="strong">{showUnit ? `${finding.unitNumber} · ${title}` : title}</Text>
          <Text variant="caption">{`Found ${formatDateTime(finding.openedAt, timezone)}`}</Text>
        </Column>
        <StatusCapsule {...(resolution ? RESOLVED : SEVERITY_LOOKS[finding.severity])} />
      </Row>
      {finding.recheck && <StatusCapsule label={RECHECK_LABEL} tone="warning" />}
      {resolution && (
        <Text variant="caption">
          {`${resolution.byName}, ${formatDateTime(resolution.at, timezone)}: ${resolution.note ?? "checked, and as expected"}`}
        </Text>
      )}
      {finding.state === "open" && (
        <Row wrap style={styles.top}>
          {mayResolve && (
            <Button
              kind="secondary"
              size="compact"
              icon="checkmark"
              label="Resolve"
              onPress={() => setResolving(finding)}
            />
          )}
          <MakeTaskButton source={{ finding }} />
        </Row>
      )}
      {resolving && <ResolveSheet finding={resolving} onClose={() => setResolving(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
});
