// The first page of a finished walk: where it stands, then what is wrong, then what was done.
import {
  bySeverity,
  elapsedSeconds,
  formatDateTime,
  formatDuration,
  plural,
  type AuditNames,
  type WalkDetail,
} from "@walkthrough/core";
import { router } from "expo-router";
import { useState } from "react";
import { NoteComposer, NoteList, PhotoStrip } from "@/capture";
import { Button, Card, SectionTitle, ValueRow } from "@/components";
import { useAccess, useFacility, useUser, type useWalkDetail } from "@/data";
import { ActionRow } from "@/delinquency/action-row";
import { FindingRow } from "@/findings/finding-row";
import { Capped, StatusRow } from "@/lists";
import { TaskRow } from "@/tasks/task-row";
import { AnswerCard, answerRows } from "./answer-list";
import { DownloadButton } from "./download-button";
import { EmailCard } from "./email-card";
import { coverageOf, EMAIL_STATUSES, syncStatuses } from "./statuses";
import { WalkFigures } from "./walk-figures";

export type LoadedWalk = ReturnType<typeof useWalkDetail> & { detail: WalkDetail };

export function WalkSummary({ walk, names }: { walk: LoadedWalk; names: AuditNames }) {
  const { detail, photos } = walk;
  const failed = answerRows(detail).filter(({ result }) => result === "fail");
  const notes = detail.notes.filter((note) => !note.correction && !note.itemId && !note.unitId);
  const statuses = syncStatuses(detail.state, walk);
  if (photos.length > 0 && photos.every(({ state }) => state === "stored")) {
    statuses.push({ label: `${plural(photos.length, "upload")} done`, tone: "accent" });
  }
  if (detail.report?.emailState === "failed") statuses.push(EMAIL_STATUSES.failed);
  return (
    <>
      <StatusRow testID="completed-state" aria-live="polite" statuses={statuses} />
      {detail.tally && <WalkFigures tally={detail.tally} />}
      <Capped title="Findings" items={[...detail.findings].sort(bySeverity)}>
        {(finding) => <FindingRow finding={finding} showUnit />}
      </Capped>
      <Capped title="Failed items" items={failed}>
        {(row) => <AnswerCard row={row} detail={detail} photos={photos} />}
      </Capped>
      <SectionTitle>Walk and report</SectionTitle>
      <Facts detail={detail} />
      <EmailCard walk={detail} waiting={walk.emailWaiting} />
      {photos.length > 0 && <SectionTitle>Photos</SectionTitle>}
      <PhotoStrip photos={photos} />
      {notes.length > 0 && <SectionTitle>Notes</SectionTitle>}
      <NoteList notes={notes} />
      <Capped title="Tasks" items={detail.tasks}>
        {(task) => <TaskRow task={task} onOpen={(id) => router.navigate(`/task/${id}`)} />}
      </Capped>
      <Capped title="Overlocks" items={detail.actions}>
        {(action) => <ActionRow action={action} unitNumber={names.unit(action.unitId)} />}
      </Capped>
      <Corrections detail={detail} />
      <DownloadButton walk={detail} format="csv" kind="secondary" icon="grid-outline" />
    </>
  );
}

function Facts({ detail }: { detail: WalkDetail }) {
  const { timezone } = useFacility();
  const { startedAt, tally, uncheckedReason } = detail;
  const finishedAt = detail.finishedAt ?? startedAt;
  return (
    <Card>
      <ValueRow label="Walker" value={detail.walkerName} />
      <ValueRow label="Started" value={formatDateTime(startedAt, timezone)} />
      <ValueRow label="Finished" value={formatDateTime(finishedAt, timezone)} />
      <ValueRow label="Duration" value={formatDuration(elapsedSeconds(startedAt, finishedAt))} />
      {tally?.doors ? <ValueRow label="Doors checked" value={coverageOf(tally)} /> : null}
      {uncheckedReason ? <ValueRow label="Unchecked because" value={uncheckedReason} /> : null}
      {detail.cameraDenied && <ValueRow label="Camera" value="No photo could be taken" />}
    </Card>
  );
}

function Corrections({ detail }: { detail: WalkDetail }) {
  const [composing, setComposing] = useState(false);
  const isWalker = useUser().id === detail.walkerId;
  const denied = useAccess(isWalker ? "reviewWalks" : "correctAnyWalk");
  const corrections = detail.notes.filter((note) => note.correction);
  return (
    <>
      <SectionTitle>{corrections.length ? "Corrections" : "More"}</SectionTitle>
      <NoteList notes={corrections} />
      {!denied && (
        <Button
          kind="secondary"
          icon="create-outline"
          label="Add correction"
          onPress={() => setComposing(true)}
        />
      )}
      {composing && (
        <NoteComposer
          subject={{ walkId: detail.id }}
          title="Add correction"
          onClose={() => setComposing(false)}
        />
      )}
    </>
  );
}
