// What becomes of a report's recipients on each attempt to email them.
import { and, eq, inArray, isNull, or } from "drizzle-orm";
import { recordEvents, SERVER_ACTOR } from "../audit/events";
import { DAY_MS } from "../platform/clock";
import type { Db } from "../platform/database";
import type { RecipientOutcome } from "../platform/mail";
import type { Platform } from "../platform/platform";
import { lockWalk, touchWalk } from "../walks/rows";
import { present } from "./lists";
import { noteIfOvertaken, reportEvent } from "./revisions";
import { deliveries, type DeliveryRow, type ReportRow } from "./tables";

const PATIENCE_DAYS = 3;

export type Verdict = Pick<RecipientOutcome, "status" | "reason">;

export interface Attempt {
  report: ReportRow;
  rows: DeliveryRow[];
  /** Absent when the attempt ended before it reached the mail server. */
  handoverId?: string;
}

const isUnclaimed = and(eq(deliveries.state, "queued"), isNull(deliveries.handoverId));

/** Notes that the message is about to go. Throws if another worker has got there first. */
export function claim(db: Db, rows: DeliveryRow[], handoverId: string) {
  const ids = rows.map(({ id }) => id);
  return db.transaction(async (tx) => {
    const claimed = await tx
      .update(deliveries)
      .set({ handoverId })
      .where(and(inArray(deliveries.id, ids), isUnclaimed))
      .returning({ id: deliveries.id });
    if (claimed.length < ids.length) throw new Error("Another worker is sending this email.");
  });
}

function changeTo(row: DeliveryRow, { status, reason = "No reason given" }: Verdict, now: Date) {
  if (status === "accepted") return { state: "sent", reason: null, sentAt: now } as const;
  if (status !== "deferred") return { state: "failed", reason } as const;
  const isTooOld = Number(now) - Number(row.queuedAt) >= PATIENCE_DAYS * DAY_MS;
  return isTooOld
    ? ({ state: "failed", reason: `Gave up after ${PATIENCE_DAYS} days: ${reason}` } as const)
    : ({ state: "queued", reason, handoverId: null } as const);
}

function eventsOf(report: ReportRow, stored: DeliveryRow[]) {
  const sent = stored.filter(({ state }) => state === "sent").map(({ address }) => address);
  const summary = `revision ${report.revision} to ${sent.join(", ")}`;
  return present([
    sent.length && reportEvent("report.sent", SERVER_ACTOR, report, summary),
    ...stored.map(
      ({ state, address, reason }) =>
        state === "failed" &&
        reportEvent("report.failed", SERVER_ACTOR, report, `${address}: ${reason}`),
    ),
  ]);
}

/** Stores the verdict on each row, and says whether any is still to be sent. */
export function record(
  { db, clock }: Platform,
  { report, rows, handoverId }: Attempt,
  verdictOn: (address: string) => Verdict,
): Promise<boolean> {
  const now = clock.now();
  const isOurs = or(isUnclaimed, handoverId ? eq(deliveries.handoverId, handoverId) : undefined);
  return db.transaction(async (tx) => {
    await lockWalk(tx, report.walkId);
    const stored: DeliveryRow[] = [];
    let isNews = false;
    for (const row of rows) {
      const change = changeTo(row, verdictOn(row.address), now);
      isNews ||= change.state !== row.state || change.reason !== row.reason;
      // A correction may have moved the row on meanwhile, but this is the revision that went.
      const reportId = change.state === "sent" ? report.id : undefined;
      const update = tx.update(deliveries).set({ ...change, reportId });
      stored.push(...(await update.where(and(eq(deliveries.id, row.id), isOurs)).returning()));
    }
    if (stored.some(({ state }) => state === "sent")) await noteIfOvertaken(tx, report);
    const events = eventsOf(report, stored);
    if (events.length) await recordEvents(tx, now, events);
    if (isNews) await touchWalk(tx, report.walkId);
    return stored.some(({ state }) => state === "queued");
  });
}
