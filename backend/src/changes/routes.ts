// How a phone learns what others, and the FMS, have done.
import { changesSchema, reference } from "@walkthrough/core";
import { z } from "zod";
import { limitField } from "../platform/paging";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import type { WalkReports } from "../walks/milestones";
import { readChanges } from "./read";

export function changeRoutes(api: Api, platform: Platform, reports: WalkReports) {
  api.get(
    "/facilities/:id/changes",
    {
      schema: {
        tags: ["Changes"],
        summary: "Records that changed since a cursor, or a fresh copy",
        params: z.object({ id: reference }),
        querystring: z.object({ since: z.string().optional(), limit: limitField(500, 2_000) }),
        response: { 200: changesSchema },
      },
    },
    async ({ user, params, query }) => {
      const site = platform.facilities.authorize(user, params.id);
      return readChanges(platform, reports, { user, site, ...query });
    },
  );
}
