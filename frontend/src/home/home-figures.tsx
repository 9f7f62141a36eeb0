// The two figures that can't wait: customers who are locked out, and open findings.
import { formatCount, shutOutReason } from "@walkthrough/core";
import { router } from "expo-router";
import { FigureCard, Row } from "@/components";
import { useAccess, useFindings, useUnits, useUnitsStatus } from "@/data";
import { openTab } from "@/navigation/open-tab";

export function HomeFigures() {
  const { loaded } = useUnitsStatus();
  const shutOut = useUnits().filter(shutOutReason);
  const findings = useFindings();
  const urgent = findings.filter(({ severity }) => severity === "urgent").length;
  const seesQueue = useAccess("delinquency") === null;
  const seesFindings = useAccess("reviewWalks") === null;
  const why = shutOut.some(({ hold }) => hold) ? "Paid or on hold" : "Paid, still locked out";
  const calm = loaded ? "Nobody is shut out" : "Not downloaded yet";
  return (
    <Row>
      <FigureCard
        testID="home-remove-overlock"
        label="Remove overlock"
        figure={loaded ? formatCount(shutOut.length) : "—"}
        caption={shutOut.length > 0 ? why : calm}
        tone={shutOut.length > 0 ? "danger" : "neutral"}
        onPress={() =>
          seesQueue ? router.push("/delinquency") : openTab("/units?status=overlocked")
        }
      />
      {seesFindings && (
        <FigureCard
          testID="home-findings"
          label="Open findings"
          figure={formatCount(findings.length)}
          caption={urgent > 0 ? `${formatCount(urgent)} urgent` : "None urgent"}
          tone={findings.length > 0 ? "warning" : "neutral"}
          onPress={() => router.push("/findings")}
        />
      )}
    </Row>
  );
}
