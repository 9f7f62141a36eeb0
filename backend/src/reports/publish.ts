// Makes a revision's PDF, the first time that it is needed, and stores it for good.
import { randomUUID } from "node:crypto";
import type { Actor } from "@walkthrough/core";
import { and, desc, eq, inArray, lt } from "drizzle-orm";
import { recordEvents } from "../audit/events";
import type { Db } from "../platform/database";
import { refuse } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { loadWalkDetail } from "../walks/detail";
import { lockWalk, touchWalk } from "../walks/rows";
import { listedAt, walks } from "../walks/tables";
import { isFinished, type FinishedWalk } from "./outline/source";
import { findReport } from "./read";
import { renderReport } from "./render";
import { reportEvent, revise } from "./revisions";
import { reports, type ReportRow } from "./tables";

export type Published = ReportRow & {
  [Key in "pdfKey" | "fileName" | "letter"]: NonNullable<ReportRow[Key]>;
};

const isPublished = (row: ReportRow | undefined): row is Published => Boolean(row?.pdfKey);

export const notFinished = () =>
  refuse("conflict", { field: "walkId", message: "Only a finished walk has a report" });

export async function loadFinishedWalk(db: Db, walkId: string): Promise<FinishedWalk> {
  const walk = await loadWalkDetail(db, walkId);
  if (!isFinished(walk)) throw notFinished();
  return walk;
}

async function previousWalk(db: Db, { facilityId, templateId, finishedAt }: FinishedWalk) {
  const [previous] = await db
    .select({ id: walks.id })
    .from(walks)
    .where(
      and(
        eq(walks.facilityId, facilityId),
        eq(walks.templateId, templateId),
        inArray(walks.state, ["completed", "synced"]),
        lt(listedAt, finishedAt),
      ),
    )
    .orderBy(desc(listedAt))
    .limit(1);
  return previous ? loadFinishedWalk(db, previous.id) : null;
}

async function make(platform: Platform, draft: ReportRow, actor: Actor) {
  const { db, files, clock, facilities } = platform;
  const { id, walkId, facilityId, revision } = draft;
  const facility = facilities.get(facilityId);
  if (!facility) throw new Error(`The facility "${facilityId}" is no longer configured.`);
  // Read afresh, since a change made after the caller's read, and before this, is in the PDF.
  const before = await findReport(db, id);
  const walk = await loadFinishedWalk(db, walkId);
  const input = {
    facility,
    walk,
    previous: await previousWalk(db, walk),
    revision,
    madeAt: clock.now(),
  };
  const { pdf, fileName, letter } = await renderReport(input, (key) => files.get(key));

  // A key of its own, so that two servers making one revision never overwrite each other's file.
  const made = { pdfKey: `reports/${randomUUID()}.pdf`, fileName, letter };
  await files.put(made.pdfKey, pdf, "application/pdf");

  const published = await db.transaction(async (tx): Promise<Published> => {
    await lockWalk(tx, walkId);
    const current = await findReport(tx, id);
    if (isPublished(current)) return current;
    await tx.update(reports).set(made).where(eq(reports.id, id));
    await recordEvents(tx, clock.now(), [
      reportEvent("report.render", actor, draft, `revision ${revision}`),
    ]);
    if (current?.edits !== before?.edits) await revise(platform, tx, walkId);
    await touchWalk(tx, walkId);
    return { ...draft, ...made };
  });
  if (published.pdfKey !== made.pdfKey) await files.delete(made.pdfKey);
  return published;
}

const underWay = new Map<string, Promise<Published>>();

/** Callers who ask for the same revision at once share one render. */
export async function publish(
  platform: Platform,
  row: ReportRow,
  actor: Actor,
): Promise<Published> {
  if (isPublished(row)) return row;
  const making =
    underWay.get(row.id) ?? make(platform, row, actor).finally(() => underWay.delete(row.id));
  underWay.set(row.id, making);
  return making;
}

/** If the file has gone from storage, the next request makes a new revision in its place. */
export async function pdfOf(platform: Platform, { walkId, pdfKey }: Published): Promise<Buffer> {
  const pdf = await platform.files.get(pdfKey);
  if (pdf) return pdf;
  await platform.db.transaction(async (tx) => {
    await lockWalk(tx, walkId);
    await revise(platform, tx, walkId);
    await touchWalk(tx, walkId);
  });
  throw refuse("not_found", {
    field: "id",
    message: "This PDF is missing from storage. Ask for the report again.",
  });
}
