// Who did what and when, for a walk or a unit. What the phone has yet to send is marked.
import {
  AUDIT_FLAGS,
  describeEvent,
  formatDateTime,
  formatTime,
  plural,
  type AuditEvent,
  type AuditNames,
} from "@walkthrough/core";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { ListRow, type Status } from "@/components";
import { useFacility } from "@/data";
import { toggled } from "@/forms/multi-choice-field";
import { CardList } from "@/lists";
import { foldTrail, type TrailLine } from "./fold-trail";

interface Props {
  events: readonly AuditEvent[];
  names: AuditNames;
  /** Scrolls with the trail, above it. */
  header?: ReactNode;
  footer?: ReactElement;
  empty: ReactElement;
}

const marksOf = ({ receivedAt, flags }: AuditEvent): Status[] =>
  [...(receivedAt ? [] : ["Not sent yet"]), ...flags.map((flag) => AUDIT_FLAGS[flag])].map(
    (label) => ({ label, tone: "warning" }),
  );

export function AuditTrail({ events, names, header, footer, empty }: Props) {
  const { timezone } = useFacility();
  const [opened, setOpened] = useState<string[]>([]);
  const lines = useMemo(() => foldTrail(events, opened), [events, opened]);
  const byline = (event: AuditEvent) =>
    `${event.actorName} · ${formatDateTime(event.at, timezone)}`;

  function renderLine({ item: line }: { item: TrailLine }) {
    if (line.kind === "event") {
      return (
        <ListRow
          testID="trail-event"
          title={describeEvent(line.event, names)}
          subtitle={byline(line.event)}
          status={marksOf(line.event)}
        />
      );
    }
    const [from, to] = [line.first, line.last].map(({ at }) => formatTime(at, timezone));
    return (
      <ListRow
        icon="checkmark-done"
        title={
          line.first.action === "walk.answer"
            ? `Passed ${plural(line.count, "item")}`
            : `Checked ${plural(line.count, "door")}, nothing wrong`
        }
        subtitle={byline(line.first) + (to === from ? "" : ` to ${to}`)}
        status={marksOf(line.first)}
        figure={line.open ? "Hide" : "Show"}
        onPress={() => setOpened(toggled(opened, line.id))}
      />
    );
  }

  return (
    <CardList
      data={lines}
      renderItem={renderLine}
      getItemType={(line) => line.kind}
      header={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}
