// The one place where the domains meet: their jobs, command handlers and routes.
import { facilityRoutes } from "./facilities/routes";
import type { Platform } from "./platform/platform";
import type { Api } from "./platform/server";
import { unitRoutes } from "./units/routes";
import { handleFmsJobs } from "./units/worker";

/** Registers every job's handler, and returns the function that adds every route. */
export function wireDomains(platform: Platform) {
  handleFmsJobs(platform, { outboxes: [], afterRefresh: async () => {} });

  return (api: Api) => {
    unitRoutes(api, platform, async () => new Map());
    facilityRoutes(api, platform, {
      openTaskCounts: async () => new Map(),
      settings: async () => new Map(),
    });
  };
}
