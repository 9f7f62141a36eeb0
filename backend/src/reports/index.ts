// What the rest of the backend asks of reports: to follow a walk's milestones, and to email.
import { effectiveReportSettings, NO_RECIPIENTS, NO_REPORT_SETTINGS } from "@walkthrough/core";
import { eq } from "drizzle-orm";
import { recordEvents, SERVER_ACTOR } from "../audit/events";
import type { Db } from "../platform/database";
import type { Platform } from "../platform/platform";
import { loadSettings } from "../settings/settings";
import type { Milestone, WalkReports } from "../walks/milestones";
import { queueEmail, sendJob, sendRequest } from "./queue";
import { latestReports } from "./read";
import { currentRevision, reportEvent, revise } from "./revisions";
import { sendOwed } from "./send";
import { reports } from "./tables";

/** With auto-email off this writes nothing: the report is made when somebody asks for it. */
async function emailAutomatically(platform: Platform, tx: Db, finished: Milestone[]) {
  const settings = await loadSettings(tx, [...new Set(finished.map(({ site }) => site))]);
  for (const { walkId, site } of finished) {
    const chosen = settings.get(site.id)?.reportSettings;
    const { autoEmail, reportRecipients: standing } = chosen
      ? effectiveReportSettings(chosen)
      : NO_REPORT_SETTINGS;
    if (!autoEmail) continue;

    const report = await currentRevision(tx, walkId, site.id);
    if (standing.length) {
      await queueEmail(platform, tx, report, { standing });
      await recordEvents(tx, platform.clock.now(), [
        reportEvent("report.queue", SERVER_ACTOR, report, standing.join(", ")),
      ]);
    } else {
      await tx.update(reports).set({ notice: NO_RECIPIENTS }).where(eq(reports.id, report.id));
    }
  }
}

export function walkReports(platform: Platform): WalkReports {
  platform.jobs.handle(sendJob, ({ walkId }) => sendOwed(platform, walkId));
  return {
    latest: latestReports,
    async onMilestones(tx, milestones) {
      const finished = milestones.filter(({ kind }) => kind === "finished");
      if (finished.length) await emailAutomatically(platform, tx, finished);

      for (const { kind, walkId, awaitsPhotos } of milestones) {
        if (kind === "finished") continue;
        const hasReport = await revise(platform, tx, walkId);
        const wasLastPhoto = kind === "photo_settled" && !awaitsPhotos;
        if (hasReport && wasLastPhoto) await platform.jobs.enqueue(tx, [sendRequest(walkId)]);
      }
    },
  };
}
