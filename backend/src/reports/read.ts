// Reads reports, as rows and as the records that clients get.
import { emailStateOf, type Report } from "@walkthrough/core";
import { desc, eq, inArray, sql } from "drizzle-orm";
import type { Db } from "../platform/database";
import { defineQuery } from "../platform/prepared";
import { groupBy } from "./lists";
import { deliveries, reports, type DeliveryRow, type ReportRow } from "./tables";

type Heading = Pick<ReportRow, "id" | "walkId" | "revision" | "pdfKey" | "notice">;

export const deliveriesOf = (db: Db, ...reportIds: string[]): Promise<DeliveryRow[]> =>
  db
    .select()
    .from(deliveries)
    .where(inArray(deliveries.reportId, reportIds))
    .orderBy(deliveries.address);

function toReport(
  { id, walkId, revision, pdfKey, notice }: Heading,
  rows: DeliveryRow[] = [],
): Report {
  const emailState = emailStateOf(rows);
  const lastSent = Math.max(...rows.map(({ sentAt }) => Number(sentAt)));
  return {
    id,
    walkId,
    revision,
    pdfKey,
    emailedTo: rows.filter(({ state }) => state === "sent").map(({ address }) => address),
    emailState,
    sentAt: emailState === "sent" ? new Date(lastSent).toISOString() : null,
    deliveries: rows.map(({ address, state, reason }) => ({ address, state, reason })),
    notice,
  };
}

export const reportFrom = async (db: Db, row: Heading): Promise<Report> =>
  toReport(row, await deliveriesOf(db, row.id));

export async function findReport(db: Db, id: string): Promise<ReportRow | undefined> {
  return (await db.select().from(reports).where(eq(reports.id, id)))[0];
}

const latestOfWalk = defineQuery((db) =>
  db
    .selectDistinctOn([reports.walkId])
    .from(reports)
    .where(eq(reports.walkId, sql.placeholder("walkId")))
    .orderBy(reports.walkId, desc(reports.revision)),
);

export const latestRevision = async (db: Db, walkId: string): Promise<ReportRow | undefined> =>
  (await latestOfWalk(db).execute({ walkId }))[0];

/** By walk id. A walk that nobody has asked a report of has none. */
export async function latestReports(db: Db, walkIds: string[]): Promise<Map<string, Report>> {
  const { id, walkId, revision, pdfKey, notice } = reports;
  const rows = await db
    .selectDistinctOn([walkId], { id, walkId, revision, pdfKey, notice })
    .from(reports)
    .where(inArray(walkId, walkIds))
    .orderBy(walkId, desc(revision));
  if (!rows.length) return new Map();

  const all = await deliveriesOf(db, ...rows.map((row) => row.id));
  const byReport = groupBy(all, ({ reportId }) => reportId);
  return new Map(rows.map((row) => [row.walkId, toReport(row, byReport.get(row.id))]));
}
