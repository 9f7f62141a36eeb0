// Listing and saving a facility's templates.
import { page, reference, templateDraftSchema, templateSchema } from "@walkthrough/core";
import { z } from "zod";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import { saveTemplate } from "./save";
import { latestVersions } from "./versions";

const tags = ["Templates"];

export function templateRoutes(api: Api, platform: Platform) {
  const { db, facilities } = platform;

  api.get(
    "/templates",
    {
      schema: {
        tags,
        summary: "The latest version of each template, retired ones too",
        querystring: z.object({ facilityId: reference }),
        response: { 200: page(templateSchema) },
      },
    },
    async ({ user, query }) => {
      const site = facilities.authorize(user, query.facilityId);
      const items = await latestVersions(db, site.id);
      return { items: items.sort((a, b) => a.name.localeCompare(b.name)), nextCursor: null };
    },
  );

  api.post(
    "/templates",
    {
      schema: {
        tags,
        summary: "Save a template as its next version",
        body: templateDraftSchema,
        response: { 200: templateSchema },
      },
    },
    async ({ user, body }) => {
      facilities.authorize(user, body.facilityId, "manageTemplates");
      return saveTemplate(platform, user, body);
    },
  );
}
