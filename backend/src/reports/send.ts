// The job that emails a walk's report to whoever is still owed it.
// A recipient is marked as sent only after SMTP has accepted. A crash between the two repeats the
// message, under the same Message-ID: a rare twin is better than a break-in that nobody hears of.
import { and, eq } from "drizzle-orm";
import { recordEvents, SERVER_ACTOR } from "../audit/events";
import type { RecipientOutcome } from "../platform/mail";
import type { Platform } from "../platform/platform";
import { findWalk, lockWalk, touchWalk } from "../walks/rows";
import { groupBy, present } from "./lists";
import { loadFinishedWalk, pdfOf, publish, type Published } from "./publish";
import { sendRequest } from "./queue";
import { deliveriesOf, latestRevision } from "./read";
import { reportEvent } from "./revisions";
import { deliveries, type DeliveryRow, type ReportRow } from "./tables";

const PHOTO_WAIT_MS = 2 * 3_600_000;
const PATIENCE_DAYS = 3;

type Verdict = Pick<RecipientOutcome, "status" | "reason">;

function afterAttempt(
  row: DeliveryRow,
  { status, reason = "No reason given" }: Verdict,
  now: Date,
) {
  if (status === "accepted") return { state: "sent", reason: null, sentAt: now } as const;
  if (status === "refused") return { state: "failed", reason } as const;
  const isTooOld = Number(now) - Number(row.queuedAt) >= PATIENCE_DAYS * 86_400_000;
  return isTooOld
    ? ({ state: "failed", reason: `Gave up after ${PATIENCE_DAYS} days: ${reason}` } as const)
    : ({ state: "queued", reason } as const);
}

/** Stores what became of each row, and says whether any is still to be sent. */
async function record(
  { db, clock }: Platform,
  report: ReportRow,
  rows: DeliveryRow[],
  verdictOn: (address: string) => Verdict,
) {
  const now = clock.now();
  const results = rows.map((row) => ({ row, ...afterAttempt(row, verdictOn(row.address), now) }));
  const changed = results.filter(
    ({ row, state, reason }) => state !== row.state || reason !== row.reason,
  );
  const sent = changed.filter(({ state }) => state === "sent").map(({ row }) => row.address);
  const failed = changed.filter(({ state }) => state === "failed");

  if (changed.length) {
    await db.transaction(async (tx) => {
      await lockWalk(tx, report.walkId);
      for (const { row, ...change } of changed) {
        // A correction may have moved the row on meanwhile, but this is the revision that went.
        const reportId = change.state === "sent" ? report.id : undefined;
        const isStillQueued = and(eq(deliveries.id, row.id), eq(deliveries.state, "queued"));
        await tx
          .update(deliveries)
          .set({ ...change, reportId })
          .where(isStillQueued);
      }
      const events = present([
        sent.length &&
          reportEvent(
            "report.sent",
            SERVER_ACTOR,
            report,
            `revision ${report.revision} to ${sent.join(", ")}`,
          ),
        ...failed.map(({ row, reason }) =>
          reportEvent("report.failed", SERVER_ACTOR, report, `${row.address}: ${reason}`),
        ),
      ]);
      if (events.length) await recordEvents(tx, now, events);
      await touchWalk(tx, report.walkId);
    });
  }
  return results.some(({ state }) => state === "queued");
}

/** Counted from when the server got the finish, since a phone's clock may be wrong. */
async function secondsLeftForPhotos({ db, clock }: Platform, walkId: string) {
  if ((await findWalk(db, walkId))?.state !== "completed") return 0;
  const { audit } = await loadFinishedWalk(db, walkId);
  const finishedAt = audit.find(({ action }) => action === "walk.finish")?.receivedAt ?? 0;
  const ms = new Date(finishedAt).getTime() + PHOTO_WAIT_MS - Number(clock.now());
  return Math.max(0, Math.ceil(ms / 1000));
}

async function mail(
  platform: Platform,
  report: Published,
  pdf: Buffer,
  rows: DeliveryRow[],
  mailingId: string,
) {
  const { attachesPdf, ...words } = report.letter;
  const outcomes = await platform.mail.send({
    ...words,
    to: rows.map(({ address }) => address),
    messageId: `<${mailingId}.r${report.revision}@${new URL(platform.config.publicUrl).hostname}>`,
    attachments: attachesPdf
      ? [{ filename: report.fileName, content: pdf, contentType: "application/pdf" }]
      : [],
  });
  const byAddress = new Map(outcomes.map((outcome) => [outcome.address, outcome]));
  return record(
    platform,
    report,
    rows,
    (address) => byAddress.get(address) ?? { status: "deferred" },
  );
}

export async function sendOwed(platform: Platform, walkId: string): Promise<void> {
  const { db, jobs } = platform;
  const owedOf = async ({ id }: ReportRow) =>
    (await deliveriesOf(db, id)).filter(({ state }) => state === "queued");
  const draft = await latestRevision(db, walkId);
  const owed = draft ? await owedOf(draft) : [];
  if (!draft || !owed.length) return;
  const defer = (reason: string) =>
    record(platform, draft, owed, () => ({ status: "deferred", reason }));

  const wait = await secondsLeftForPhotos(platform, walkId);
  if (wait) {
    await jobs.enqueue(db, [sendRequest(walkId, wait)]);
    return void (await defer("Waiting for the walk's photos"));
  }

  let report: Published;
  let pdf: Buffer;
  try {
    report = await publish(platform, draft, SERVER_ACTOR);
    pdf = await pdfOf(platform, report);
  } catch (error) {
    await defer("The report could not be made. The server's log has the cause");
    throw error;
  }

  let deferred = false;
  for (const [mailingId, rows] of groupBy(await owedOf(report), (row) => row.mailingId)) {
    if (await mail(platform, report, pdf, rows, mailingId)) deferred = true;
  }
  if (deferred) throw new Error("The mail server has not yet taken a report for every recipient.");
}
