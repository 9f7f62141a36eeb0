// Decides who is owed a report's email, and puts the job that sends it in the same transaction.
import { randomUUID } from "node:crypto";
import { NO_RECIPIENTS } from "@walkthrough/core";
import { eq, inArray } from "drizzle-orm";
import type { Db } from "../platform/database";
import { refuse } from "../platform/errors";
import { defineJob } from "../platform/jobs";
import type { Platform } from "../platform/platform";
import { deliveriesOf } from "./read";
import { deliveries, reports, type DeliveryRow, type ReportRow } from "./tables";

/** `singleton`: however many are queued, only one runs for a walk at a time, on any worker. */
export const sendJob = defineJob<{ walkId: string }>("report.send", {
  policy: "singleton",
  concurrency: 2,
  timeoutSeconds: 1800,
});

export const sendRequest = (walkId: string, delaySeconds?: number) =>
  sendJob.request({ walkId }, { key: walkId, delaySeconds });

export interface Audience {
  /** The facility's set recipients. */
  standing: string[];
  /** Addresses that a manager typed, in their place. */
  to?: string[] | null;
}

/** With no `to`, that takes in anyone whom a manager asked for and the email has yet to reach. */
export function addresseesOf({ standing, to }: Audience, earlier: DeliveryRow[]): string[] {
  if (to?.length) return to;
  const owed = earlier.filter(({ typed, state }) => typed && state !== "sent");
  const addresses = [...new Set([...standing, ...owed.map(({ address }) => address)])];
  if (!addresses.length) throw refuse("invalid", { field: "to", message: NO_RECIPIENTS });
  return addresses;
}

/**
 * While some addressees still lack the report, this is a retry, and leaves out those who have it.
 * Once all have it, asking again is a wish for another copy.
 */
export async function queueEmail(
  { jobs, clock }: Platform,
  tx: Db,
  report: ReportRow,
  audience: Audience,
) {
  const earlier = await deliveriesOf(tx, report.id);
  const addressees = addresseesOf(audience, earlier);
  const isAddressed = ({ address }: DeliveryRow) => addressees.includes(address);
  const isRetry = earlier.some(
    (row) => row.state !== "sent" && (!audience.to?.length || isAddressed(row)),
  );

  // A failure at an address that is no longer wanted, such as a mended typo, is forgotten.
  const isReplaced = (row: DeliveryRow) =>
    row.state === "failed"
      ? isAddressed(row) || !audience.standing.includes(row.address)
      : row.state === "sent" && isAddressed(row) && !isRetry;
  const replaced = earlier.filter(isReplaced);
  const kept = new Set(earlier.filter((row) => !isReplaced(row)).map(({ address }) => address));

  const mailingId = randomUUID();
  const added = addressees
    .filter((address) => !kept.has(address))
    .map((address) => ({
      id: randomUUID(),
      reportId: report.id,
      address,
      typed: !audience.standing.includes(address),
      mailingId:
        replaced.find((row) => row.address === address && row.state === "failed")?.mailingId ??
        mailingId,
      state: "queued" as const,
      queuedAt: clock.now(),
    }));

  if (replaced.length)
    await tx.delete(deliveries).where(
      inArray(
        deliveries.id,
        replaced.map(({ id }) => id),
      ),
    );
  if (added.length) await tx.insert(deliveries).values(added);
  if (report.notice)
    await tx.update(reports).set({ notice: null }).where(eq(reports.id, report.id));
  await jobs.enqueue(tx, [sendRequest(report.walkId)]);
  return addressees;
}
