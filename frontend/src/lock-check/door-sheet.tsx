// Photos, notes and open findings at one door, without leaving the lock check.
import { WalkEvidence } from "@/capture/walk-evidence";
import { SectionTitle, Sheet } from "@/components";
import { useUnit, useUnitFindings } from "@/data";
import { FindingRow } from "@/findings/finding-row";
import { doorName } from "./door-words";

export function DoorSheet(props: { walkId: string; unitId: string; onClose: () => void }) {
  const { walkId, unitId, onClose } = props;
  const name = doorName(useUnit(unitId));
  const findings = useUnitFindings(unitId);
  return (
    <Sheet title={name} onClose={onClose}>
      <WalkEvidence subject={{ walkId, unitId }} about={name} />
      {findings.length > 0 && <SectionTitle>Open findings</SectionTitle>}
      {findings.map((finding) => (
        <FindingRow key={finding.id} finding={finding} />
      ))}
    </Sheet>
  );
}
