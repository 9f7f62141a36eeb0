// Uploading a photo, and fetching one.
import { uuid } from "@walkthrough/core";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { refuse } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import type { WalkReports } from "../walks/milestones";
import { photoFormSchema, readPhotoForm } from "./form";
import { contentTypeOf } from "./image";
import { photos } from "./tables";
import { storePhoto } from "./upload";

const tags = ["Photos"];

export function photoRoutes(api: Api, platform: Platform, reports: WalkReports) {
  const { db, facilities, files } = platform;

  api.post(
    "/photos",
    {
      // The form is checked as it is read. Its schema is here for the API's description.
      validatorCompiler: () => () => true,
      schema: {
        tags,
        summary: "Upload a photo",
        consumes: ["multipart/form-data"],
        body: photoFormSchema.extend({ file: z.file() }),
        response: { 200: z.object({ remoteKey: z.string() }) },
      },
    },
    async (request) => ({
      remoteKey: await storePhoto(platform, reports, request.user, await readPhotoForm(request)),
    }),
  );

  api.get(
    "/photos/:id",
    { schema: { tags, summary: "A photo's bytes", params: z.object({ id: uuid }) } },
    async ({ user, params }, reply) => {
      const [photo] = await db.select().from(photos).where(eq(photos.id, params.id));
      if (!photo) throw refuse("not_found");
      facilities.authorize(user, photo.facilityId, photo.unitId ? "view" : "reviewWalks");
      const key = photo.state === "stored" ? photo.remoteKey : null;
      const bytes = key && (await files.get(key));
      if (!bytes) throw refuse("not_found");
      return reply.type(contentTypeOf(key)).send(bytes);
    },
  );
}
