// Sends contacts, overlocks and removals to the FMS, in order for each unit, and records verdicts.
import { CONTACT_METHOD_NAMES, formatDateTime, type DelinquencyAction } from "@walkthrough/core";
import { and, eq } from "drizzle-orm";
import { aboutAction, FMS_ACTOR, recordEvents, SERVER_ACTOR } from "../audit/events";
import { mirrorsTasks } from "../fms";
import type { Fms } from "../fms/port";
import type { Site } from "../platform/facilities";
import type { Platform } from "../platform/platform";
import { openTask } from "../tasks/mirror-records";
import { writeBackRequest } from "../units/jobs";
import {
  accepted,
  rejectedIfRefused,
  type Attempt,
  type Outbox,
  type Verdict,
} from "../units/outbox";
import { delinquencyActions } from "./tables";
import { sendOverlock, unitOf } from "./write-back-overlock";

const NOUNS = {
  contact: "contact about",
  overlock: "overlock of",
  remove_overlock: "unlocking of",
};

async function sendContact(site: Site, fms: Fms, action: DelinquencyAction, attempt: Attempt) {
  const { id, rentalRef, method, outcome, createdByName, createdAt } = action;
  const how = method ? CONTACT_METHOD_NAMES[method] : "Contact";
  const heading = `${how} (${createdByName}, ${formatDateTime(createdAt, site.timezone)})`;
  const note = { id, rentalRef, text: outcome ? `${heading}: ${outcome}` : heading };
  const isThere = attempt.triedBefore && (await fms.hasContact(note));
  if (!isThere) await attempt.write(() => fms.logContact(note));
  return accepted();
}

async function settle(platform: Platform, site: Site, action: DelinquencyAction, verdict: Verdict) {
  const { db, clock, jobs } = platform;
  const { fmsResult, fmsReason } = verdict;
  const { number } = await unitOf(db, action);
  const now = clock.now();
  await db.transaction(async (tx) => {
    const settled = await tx
      .update(delinquencyActions)
      .set(verdict)
      .where(and(eq(delinquencyActions.id, action.id), eq(delinquencyActions.fmsResult, "pending")))
      .returning({ id: delinquencyActions.id });
    if (settled.length === 0) return;

    const what = `${NOUNS[action.type]} ${number}`;
    const detail = { summary: fmsReason ? `${what}. ${fmsReason}` : what };
    await recordEvents(tx, now, [
      { action: `fms.${fmsResult}`, actor: FMS_ACTOR, ...aboutAction(action), detail },
    ]);
    if (action.type !== "overlock" || fmsResult !== "rejected") return;

    // The padlock is on the door, whatever the FMS says.
    const task = {
      facilityId: site.id,
      unitId: action.unitId,
      walkId: action.walkId,
      title: `Take the overlock off ${number}`,
      description: `${action.createdByName} overlocked this unit, and it was refused. ${fmsReason}`,
      priority: "high" as const,
      fmsResult: mirrorsTasks(site) ? ("pending" as const) : null,
    };
    await openTask(tx, task, { action: "task.open", actor: SERVER_ACTOR, now });
    await jobs.enqueue(tx, [writeBackRequest(site)]);
  });
}

export const delinquencyOutbox: Outbox = async (platform, site, fms) => {
  const waiting = await platform.db
    .select()
    .from(delinquencyActions)
    .where(
      and(eq(delinquencyActions.facilityId, site.id), eq(delinquencyActions.fmsResult, "pending")),
    )
    .orderBy(delinquencyActions.seq);

  return waiting.map((action) => ({
    id: action.id,
    key: action.unitId,
    async send(attempt) {
      const sending =
        action.type === "contact"
          ? sendContact(site, fms, action, attempt)
          : sendOverlock(platform, site, fms, action, attempt);
      await settle(platform, site, action, await sending.catch(rejectedIfRefused));
    },
  }));
};
