// The one place where the domains meet: their jobs, command handlers and routes.
import { auditRoutes } from "./audit/routes";
import { startNewEpoch } from "./changes/epoch";
import { changeRoutes } from "./changes/routes";
import { delinquencyHandlers, newActions } from "./delinquency/handlers";
import { activeHolds } from "./delinquency/holds";
import { delinquencyOutbox } from "./delinquency/write-back";
import { facilityRoutes } from "./facilities/routes";
import { completedChecks } from "./findings/complete-checks";
import { findingHandlers } from "./findings/handlers";
import { batchFindings } from "./findings/working-set";
import { batchNotes, noteHandlers } from "./notes/handlers";
import { photoHandlers } from "./photos/handlers";
import { photoRoutes } from "./photos/routes";
import { batchPhotos } from "./photos/working-set";
import type { Db } from "./platform/database";
import type { Platform } from "./platform/platform";
import type { Api } from "./platform/server";
import { walkReports } from "./reports";
import { settleAfterRestore as settleEmails } from "./reports/after-restore";
import { emailReport } from "./reports/email-command";
import { reportRoutes } from "./reports/routes";
import { settingsHandlers } from "./settings/handlers";
import { loadSettings } from "./settings/settings";
import { syncRoutes } from "./sync/routes";
import { batchTasks, taskHandlers } from "./tasks/handlers";
import { importTasks } from "./tasks/mirror-in";
import { taskOutbox } from "./tasks/mirror-out";
import { openTaskCounts, taskRoutes } from "./tasks/routes";
import { templateRoutes } from "./templates/routes";
import { settleAfterRestore as settleFmsWrites } from "./units/after-restore";
import { unitHomes } from "./units/homes";
import { unitLists } from "./units/list";
import { unitRoutes } from "./units/routes";
import { handleFmsJobs } from "./units/worker";
import { walkHandlers } from "./walks/handlers";
import { walkRoutes } from "./walks/routes";
import { batchWalks, milestoneRelay } from "./walks/working-set";

export const handlers = {
  ...walkHandlers,
  ...noteHandlers,
  ...photoHandlers,
  ...findingHandlers,
  ...taskHandlers,
  ...delinquencyHandlers,
  ...settingsHandlers,
  "report.email": emailReport,
};

/** Registers every job's handler, and returns the function that adds every route. */
export function wireDomains(platform: Platform) {
  const lists = unitLists(platform.db, activeHolds);
  handleFmsJobs(platform, {
    outboxes: [delinquencyOutbox, taskOutbox],
    async afterRefresh(_, site, fms) {
      await lists.prepare(site.id);
      await importTasks(platform, site, fms);
    },
  });
  const reports = walkReports(platform);
  const workingSets = [
    unitHomes,
    batchWalks,
    milestoneRelay(reports),
    completedChecks,
    batchFindings,
    batchPhotos,
    batchTasks,
    batchNotes,
    newActions,
  ];

  return (api: Api) => {
    unitRoutes(api, platform, lists);
    facilityRoutes(api, platform, { openTaskCounts, settings: loadSettings });
    syncRoutes(api, platform, { handlers, workingSets });
    templateRoutes(api, platform);
    walkRoutes(api, platform, reports);
    photoRoutes(api, platform, reports);
    taskRoutes(api, platform);
    changeRoutes(api, platform, reports);
    auditRoutes(api, platform);
    reportRoutes(api, platform);
  };
}

/** Ends the work that a restored backup shows as waiting, and makes phones download afresh. */
export async function settleAfterRestore(tx: Db) {
  await settleFmsWrites(tx);
  await settleEmails(tx);
  await startNewEpoch(tx);
}
