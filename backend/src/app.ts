// The one place where the domains meet: their jobs, command handlers and routes.
import { facilityRoutes } from "./facilities/routes";
import type { Platform } from "./platform/platform";
import type { Api } from "./platform/server";

/** Registers every job's handler, and returns the function that adds every route. */
export function wireDomains(platform: Platform) {
  return (api: Api) => {
    facilityRoutes(api, platform, {
      openTaskCounts: async () => new Map(),
      settings: async () => new Map(),
    });
  };
}
