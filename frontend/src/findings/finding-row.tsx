// One finding: while open, with the two things that can be done about it, and later, how it closed.
import { FINDING_TITLES, formatDateTime, RECHECK_LABEL, type Finding } from "@walkthrough/core";
import { router } from "expo-router";
import { useState } from "react";
import { Button, Card, ListRow, Text } from "@/components";
import { useAccess, useFacility } from "@/data";
import { ButtonPair } from "@/forms/button-pair";
import { MakeTaskButton } from "./make-task-button";
import { ResolveSheet } from "./resolve-sheet";
import { SEVERITY_LOOKS } from "./severity";

const RESOLVED = { label: "Resolved", tone: "accent" } as const;
const RECHECK = { label: RECHECK_LABEL, tone: "warning" } as const;

/** With `showUnit` it names its unit, and leads there for the photos and notes. */
export function FindingRow({ finding, showUnit }: { finding: Finding; showUnit?: boolean }) {
  const { timezone } = useFacility();
  const mayResolve = useAccess("reviewWalks") === null;
  // The finding itself, since a list may hand this row another one while the sheet is open.
  const [resolving, setResolving] = useState<Finding>();
  const { resolution, unitId } = finding;
  const status = resolution ? RESOLVED : SEVERITY_LOOKS[finding.severity];
  const title = FINDING_TITLES[finding.kind];
  return (
    <Card testID="finding-row">
      <ListRow
        bare
        icon={resolution ? "checkmark" : "alert"}
        tone={status.tone}
        title={showUnit ? `${finding.unitNumber} · ${title}` : title}
        subtitle={`Found ${formatDateTime(finding.openedAt, timezone)}`}
        status={finding.recheck ? [status, RECHECK] : status}
        onPress={showUnit && unitId ? () => router.push(`/unit/${unitId}`) : undefined}
      />
      {resolution && (
        <Text variant="caption">
          {`${resolution.byName}, ${formatDateTime(resolution.at, timezone)}: ${resolution.note ?? "checked, and as expected"}`}
        </Text>
      )}
      {finding.state === "open" && (
        <ButtonPair>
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
        </ButtonPair>
      )}
      {resolving && <ResolveSheet finding={resolving} onClose={() => setResolving(undefined)} />}
    </Card>
  );
}
