// A trial site for one test, with a database of its own: on the server at TEST_DATABASE_URL if
// that is set, and otherwise embedded.
import { createPostgresDatabase } from "@walkthrough/backend/testing/test-database";
import { onTestFinished } from "vitest";
import { trialSite } from "./trial-site";

export async function ownSite(serverUrl = process.env.TEST_DATABASE_URL) {
  const site = await trialSite();
  const database = serverUrl ? await createPostgresDatabase(serverUrl) : undefined;
  onTestFinished(() => site.close().then(database?.drop));
  return { site, databaseUrl: database?.url ?? "" };
}

/** For whatever must be closed once the test ends. */
export async function closedAfter<Server extends { close(): unknown }>(starting: Promise<Server>) {
  const server = await starting;
  onTestFinished(async () => void (await server.close()));
  return server;
}
