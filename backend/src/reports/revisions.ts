// A walk's numbered revisions. One is fixed when its PDF is made; a later change opens the next.
// Callers hold the walk's lock.
import { randomUUID } from "node:crypto";
import type { Actor, ServerAction } from "@walkthrough/core";
import { and, eq, ne } from "drizzle-orm";
import type { Db } from "../platform/database";
import type { Platform } from "../platform/platform";
import { sendRequest } from "./queue";
import { deliveriesOf, latestRevision } from "./read";
import { deliveries, reports, type ReportRow } from "./tables";

async function addRevision(
  tx: Db,
  fields: Pick<ReportRow, "walkId" | "facilityId" | "revision" | "notice">,
) {
  const row: ReportRow = {
    id: randomUUID(),
    ...fields,
    edits: 0,
    pdfKey: null,
    fileName: null,
    letter: null,
  };
  await tx.insert(reports).values(row);
  return row;
}

export async function currentRevision(tx: Db, walkId: string, facilityId: string) {
  const latest = await latestRevision(tx, walkId);
  return latest ?? addRevision(tx, { walkId, facilityId, revision: 1, notice: null });
}

const changedSince = ({ revision }: ReportRow) =>
  `The report has changed since revision ${revision} was emailed.`;

/** For a revision that has just been emailed, which a later one may have overtaken as it went. */
export async function noteIfOvertaken(tx: Db, sent: ReportRow) {
  const latest = await latestRevision(tx, sent.walkId);
  if (!latest || latest.id === sent.id) return;
  await tx
    .update(reports)
    .set({ notice: changedSince(sent) })
    .where(eq(reports.id, latest.id));
}

/** Recipients who are still owed the report will get the new revision. */
async function supersede({ jobs }: Platform, tx: Db, latest: ReportRow) {
  const { id, walkId, facilityId, revision } = latest;
  const wasSent = (await deliveriesOf(tx, id)).some(({ state }) => state === "sent");
  const notice = wasSent ? changedSince(latest) : latest.notice;
  const next = await addRevision(tx, { walkId, facilityId, revision: revision + 1, notice });
  const moved = await tx
    .update(deliveries)
    .set({ reportId: next.id })
    .where(and(eq(deliveries.reportId, id), ne(deliveries.state, "sent")))
    .returning({ state: deliveries.state });
  if (moved.some(({ state }) => state === "queued")) await jobs.enqueue(tx, [sendRequest(walkId)]);
}

/** Notes that the walk has changed, and says whether it has a report to change. */
export async function revise(platform: Platform, tx: Db, walkId: string): Promise<boolean> {
  const latest = await latestRevision(tx, walkId);
  if (!latest) return false;
  if (latest.pdfKey) await supersede(platform, tx, latest);
  else
    await tx
      .update(reports)
      .set({ edits: latest.edits + 1 })
      .where(eq(reports.id, latest.id));
  return true;
}

export const reportEvent = (
  action: ServerAction,
  actor: Actor,
  report: ReportRow,
  summary: string,
) => ({
  action,
  actor,
  facilityId: report.facilityId,
  walkId: report.walkId,
  entityType: "report" as const,
  entityId: report.id,
  detail: { summary, revision: report.revision },
});
