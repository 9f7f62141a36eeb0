// Making, downloading and emailing reports. Each is open to whoever may review the walk.
import { fileStem, recipientsSchema, reportSchema, uuid, type Action } from "@walkthrough/core";
import { create as attachment } from "content-disposition";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { recordEvents } from "../audit/events";
import { refuse } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import type { SignedInUser } from "../platform/signed-in-user";
import { authorizeWalk, lockWalk, touchWalk } from "../walks/rows";
import { csvOf } from "./csv";
import { audienceAt } from "./email-command";
import { loadFinishedWalk, notFinished, pdfOf, publish } from "./publish";
import { queueEmail } from "./queue";
import { findReport, reportFrom } from "./read";
import { currentRevision, reportEvent } from "./revisions";

const common = { tags: ["Reports"], params: z.object({ id: uuid }) };
const response = { 200: reportSchema };

const sendFile = (reply: FastifyReply, name: string, type: string, content: Buffer | string) =>
  reply.type(type).header("content-disposition", attachment(name)).send(content);

export function reportRoutes(api: Api, platform: Platform) {
  const { db, clock } = platform;

  async function authorizeReport(user: SignedInUser, id: string, action?: Action) {
    const report = await findReport(db, id);
    if (!report) throw refuse("not_found");
    return { report, ...(await authorizeWalk(platform, user, report.walkId, action)) };
  }

  api.post(
    "/walks/:id/report",
    {
      schema: {
        ...common,
        response,
        summary: "Get a walk's latest report, making its PDF if need be",
      },
    },
    async ({ user, params }) => {
      const { walk } = await authorizeWalk(platform, user, params.id);
      if (!walk.tally) throw notFinished();
      const latest = await db.transaction(async (tx) => {
        await lockWalk(tx, walk.id);
        return currentRevision(tx, walk.id, walk.facilityId);
      });
      return reportFrom(db, await publish(platform, latest, user));
    },
  );

  api.get(
    "/reports/:id",
    {
      schema: {
        ...common,
        response,
        summary: "Get one revision of a report, with its email's state",
      },
    },
    async ({ user, params }) => reportFrom(db, (await authorizeReport(user, params.id)).report),
  );

  api.get(
    "/reports/:id/pdf",
    { schema: { ...common, summary: "Download one revision's PDF" } },
    async ({ user, params }, reply) => {
      const report = await publish(platform, (await authorizeReport(user, params.id)).report, user);
      const pdf = await pdfOf(platform, report);
      await recordEvents(db, clock.now(), [
        reportEvent("report.download", user, report, `revision ${report.revision}`),
      ]);
      return sendFile(reply, report.fileName, "application/pdf", pdf);
    },
  );

  api.post(
    "/reports/:id/email",
    {
      schema: {
        ...common,
        response,
        body: z.object({ to: recipientsSchema.nullish() }).nullish(),
        summary: "Email the walk's latest revision, or retry those whom it has not reached",
      },
    },
    async ({ user, params, body }) => {
      const action = body?.to?.length ? "emailAnyone" : "reviewWalks";
      const { walk, site } = await authorizeReport(user, params.id, action);
      return db.transaction(async (tx) => {
        await lockWalk(tx, walk.id);
        const report = await currentRevision(tx, walk.id, site.id);
        const to = await queueEmail(platform, tx, report, await audienceAt(tx, site, body?.to));
        await recordEvents(tx, clock.now(), [
          reportEvent("report.queue", user, report, to.join(", ")),
        ]);
        await touchWalk(tx, walk.id);
        return reportFrom(tx, { ...report, notice: null });
      });
    },
  );

  api.get(
    "/walks/:id/csv",
    { schema: { ...common, summary: "Download a walk's answers and door checks as CSV" } },
    async ({ user, params }, reply) => {
      const { site } = await authorizeWalk(platform, user, params.id);
      const walk = await loadFinishedWalk(db, params.id);
      const about = {
        facilityId: site.id,
        entityType: "walk" as const,
        entityId: walk.id,
        walkId: walk.id,
      };
      await recordEvents(db, clock.now(), [
        { ...about, action: "report.download", actor: user, detail: { summary: "CSV" } },
      ]);
      const name = `${fileStem(site, walk)}.csv`;
      return sendFile(reply, name, "text/csv; charset=utf-8", csvOf(walk, site.timezone));
    },
  );
}
