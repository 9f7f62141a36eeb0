// Every open finding at the facility, the most severe first.
import { plural } from "@walkthrough/core";
import { DetailHeader, EmptyState, Screen } from "@/components";
import { useFindings } from "@/data";
import { CardList } from "@/lists/card-list";
import { FindingRow } from "./finding-row";

export function FindingsScreen() {
  const findings = useFindings();
  const order = findings.length > 1 ? ", most severe first" : "";
  const subtitle = plural(findings.length, "finding") + order;
  return (
    <Screen scroll={false} header={<DetailHeader title="Open findings" subtitle={subtitle} />}>
      {findings.length === 0 ? (
        <EmptyState
          icon="shield-checkmark-outline"
          tone="accent"
          title="No open findings"
          help="A door that isn't as the FMS expects stays here until it is put right."
        />
      ) : (
        <CardList
          data={findings}
          renderItem={({ item }) => <FindingRow finding={item} showUnit />}
        />
      )}
    </Screen>
  );
}
