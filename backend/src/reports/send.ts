// The job that emails a walk's report to whoever is still owed it, and to nobody twice.
import { randomUUID } from "node:crypto";
import { SERVER_ACTOR } from "../audit/events";
import { HOUR_MS } from "../platform/clock";
import { UNCONFIRMED } from "../platform/mail";
import type { Platform } from "../platform/platform";
import { findWalk } from "../walks/rows";
import { claim, record } from "./attempts";
import { groupBy } from "./lists";
import { loadFinishedWalk, pdfOf, publish, type Published } from "./publish";
import { sendRequest } from "./queue";
import { deliveriesOf, latestRevision } from "./read";
import type { DeliveryRow, ReportRow } from "./tables";

const PHOTO_WAIT_MS = 2 * HOUR_MS;

/** Counted from when the server got the finish, since a phone's clock may be wrong. */
async function secondsLeftForPhotos({ db, clock }: Platform, walkId: string) {
  if ((await findWalk(db, walkId))?.state !== "completed") return 0;
  const { audit } = await loadFinishedWalk(db, walkId);
  const finishedAt = audit.find(({ action }) => action === "walk.finish")?.receivedAt ?? 0;
  const ms = new Date(finishedAt).getTime() + PHOTO_WAIT_MS - Number(clock.now());
  return Math.max(0, Math.ceil(ms / 1000));
}

/** A row that is queued although its message was handed over has lost its worker. */
async function stillOwed(platform: Platform, report: ReportRow): Promise<DeliveryRow[]> {
  const all = await deliveriesOf(platform.db, report.id);
  const queued = all.filter(({ state }) => state === "queued");
  for (const [handoverId, rows] of groupBy(queued, (row) => row.handoverId)) {
    if (!handoverId) continue;
    const verdict = { status: "unconfirmed", reason: UNCONFIRMED } as const;
    await record(platform, { report, rows, handoverId }, () => verdict);
  }
  return queued.filter(({ handoverId }) => !handoverId);
}

async function mail(
  platform: Platform,
  report: Published,
  pdf: Buffer,
  [mailingId, rows]: [string, DeliveryRow[]],
) {
  const { attachesPdf, ...words } = report.letter;
  const message = {
    ...words,
    to: rows.map(({ address }) => address),
    messageId: `<${mailingId}.r${report.revision}@${new URL(platform.config.publicUrl).hostname}>`,
    attachments: attachesPdf
      ? [{ filename: report.fileName, content: pdf, contentType: "application/pdf" }]
      : [],
  };
  const handoverId = randomUUID();
  const outcomes = await platform.mail.send(message, () => claim(platform.db, rows, handoverId));
  return record(
    platform,
    { report, rows, handoverId },
    (to) => outcomes.find(({ address }) => address === to) ?? { status: "deferred" },
  );
}

export async function sendOwed(platform: Platform, walkId: string): Promise<void> {
  const { db, jobs } = platform;
  const draft = await latestRevision(db, walkId);
  const owed = draft ? await stillOwed(platform, draft) : [];
  if (!draft || !owed.length) return;
  const defer = (reason: string) =>
    record(platform, { report: draft, rows: owed }, () => ({ status: "deferred", reason }));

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
  for (const mailing of groupBy(await stillOwed(platform, report), (row) => row.mailingId)) {
    if (await mail(platform, report, pdf, mailing)) deferred = true;
  }
  if (deferred) throw new Error("The mail server has not yet taken a report for every recipient.");
}
