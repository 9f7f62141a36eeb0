// How much was wrong in a finished walk, as two large figures.
import { findingCount, formatCount, type Tally } from "@walkthrough/core";
import { FigureCard, Row } from "@/components";

export function WalkFigures({ tally }: { tally: Tally }) {
  const findings = findingCount(tally);
  const { urgent } = tally.findings;
  return (
    <Row>
      {tally.doors + findings > 0 && (
        <FigureCard
          label="Findings"
          figure={formatCount(findings)}
          caption={findings ? `${formatCount(urgent)} urgent` : "Nothing wrong"}
          tone={urgent ? "danger" : findings ? "warning" : "accent"}
        />
      )}
      {tally.items > 0 && (
        <FigureCard
          label="Failed"
          figure={formatCount(tally.fail)}
          caption={`${formatCount(tally.pass)} passed · ${formatCount(tally.na)} N/A`}
          tone={tally.fail ? "danger" : "accent"}
        />
      )}
    </Row>
  );
}
