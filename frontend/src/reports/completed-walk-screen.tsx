// A finished walk: its summary, answers, doors and audit trail, and the ways to pass it on.
import {
  allQuestions,
  formatDateTime,
  isUnfinished,
  type AuditNames,
  type WalkDetail,
} from "@walkthrough/core";
import { useMemo, useState } from "react";
import { AuditTrail } from "@/audit/audit-trail";
import { DetailHeader, EmptyState, ErrorState, LoadingState, Screen, Segments } from "@/components";
import { useFacility, useRecentWalks, useWalkDetail } from "@/data";
import { AnswerList } from "./answer-list";
import { DoorList } from "./door-list";
import { ReportButtons } from "./report-buttons";
import { WalkFigures } from "./walk-figures";
import { WalkSummary, type LoadedWalk } from "./walk-summary";

const PARTS = ["Summary", "Answers", "Doors", "Audit trail"] as const;

export function CompletedWalkScreen({ id }: { id: string }) {
  const walk = useWalkDetail(id);
  const { detail, status, reload } = walk;
  const row = useRecentWalks().find((one) => one.id === id);
  if (detail?.finishedAt) return <FinishedWalk walk={{ ...walk, detail }} />;
  return (
    <Screen header={row ? <Title walk={row} /> : <DetailHeader title="Completed walk" />}>
      {row?.tally && <WalkFigures tally={row.tally} />}
      {status === "loading" && <LoadingState title="Loading the walk…" />}
      {status === "offline" && (
        <ErrorState
          title="This walk isn't on this phone"
          help="Open it once with a connection, and it can be read offline from then on."
          onRetry={reload}
        />
      )}
      {status === "not_found" && (
        <EmptyState icon="help" title="Walk not found" help="It may belong to another facility." />
      )}
      {detail?.state === "discarded" && (
        <EmptyState icon="trash-outline" title="This walk was discarded" help="It has no report." />
      )}
      {detail && isUnfinished(detail) && (
        <EmptyState
          icon="footsteps-outline"
          title="This walk isn't finished"
          help="Its walker can resume it from Home."
        />
      )}
    </Screen>
  );
}

function Title({ walk }: { walk: Pick<WalkDetail, "templateName" | "startedAt" | "finishedAt"> }) {
  const when = formatDateTime(walk.finishedAt ?? walk.startedAt, useFacility().timezone);
  return <DetailHeader title={walk.templateName} subtitle={when} />;
}

function namesIn({ items, doors }: WalkDetail): AuditNames {
  const texts = new Map(allQuestions(items).map(({ id, text }) => [id, text]));
  const unit = (unitId: string) => doors.find(({ id }) => id === unitId)?.number;
  return { item: (id) => texts.get(id), unit };
}

function FinishedWalk({ walk }: { walk: LoadedWalk }) {
  const { detail, photos } = walk;
  const [part, setPart] = useState<(typeof PARTS)[number]>("Summary");
  const names = useMemo(() => namesIn(detail), [detail]);
  const absent = {
    Answers: !detail.items.length,
    Doors: !detail.doors.length && !detail.extraDoors.length,
  } as Partial<Record<typeof part, boolean>>;

  const header = (
    <>
      <Title walk={detail} />
      <Segments
        parts={PARTS.filter((name) => !absent[name]).map((name) => ({ name, value: name }))}
        value={part}
        onChange={setPart}
      />
    </>
  );
  return (
    <Screen
      testID="completed-walk"
      header={header}
      scroll={part === "Summary"}
      footer={<ReportButtons walk={detail} />}
    >
      {part === "Summary" && <WalkSummary walk={walk} names={names} />}
      {part === "Answers" && <AnswerList detail={detail} photos={photos} />}
      {part === "Doors" && <DoorList detail={detail} photos={photos} />}
      {part === "Audit trail" && (
        <AuditTrail
          events={detail.audit}
          names={names}
          empty={
            <EmptyState
              icon="time-outline"
              title="No trail on this phone"
              help="It loads when the server can be reached."
            />
          }
        />
      )}
    </Screen>
  );
}
