// "Email report", as a command that a phone can queue while offline, and the checks on it.
import { effectiveReportSettings } from "@walkthrough/core";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import { settingsOf } from "../settings/settings";
import type { Handler } from "../sync/handler";
import { touchWalk } from "../walks/rows";
import { walkFor } from "../walks/working-set";
import { notFinished } from "./publish";
import { addresseesOf, queueEmail, type Audience } from "./queue";
import { deliveriesOf, latestRevision } from "./read";
import { currentRevision } from "./revisions";

export async function audienceAt(db: Db, site: Site, to: Audience["to"]): Promise<Audience> {
  const { reportSettings } = await settingsOf(db, site);
  return { standing: effectiveReportSettings(reportSettings).reportRecipients, to };
}

export const emailReport: Handler<"report.email"> = {
  path: "/report-emails",
  summary: "Email a walk's report",
  async apply(command, batch) {
    const { tx, platform } = batch;
    const { row, site } = walkFor(batch, command);
    if (!row.tally) throw notFinished();
    const audience = await audienceAt(tx, site, command.data.to);
    const latest = await latestRevision(tx, row.id);
    // Refuses now if there is nobody to send to, since a later refusal would sink the batch.
    addresseesOf(audience, latest ? await deliveriesOf(tx, latest.id) : []);

    batch.afterWrites(async () => {
      await queueEmail(platform, tx, await currentRevision(tx, row.id, site.id), audience);
      await touchWalk(tx, row.id);
    });
    return { facilityId: site.id, entityType: "report", entityId: row.id, walkId: row.id };
  },
};
