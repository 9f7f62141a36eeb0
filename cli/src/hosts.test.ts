// The server contacts no host but those in its configuration, even when one of them redirects it.
import { lookup } from "node:dns/promises";
import { join } from "node:path";
import { newPkce } from "@walkthrough/sandbox/sso/sign-in";
import { build } from "esbuild";
import { expect, it, vi } from "vitest";
import { apiClient, command } from "./demo/api-client";
import { expect503 } from "./testing/outages";
import { closedAfter, ownSite } from "./testing/own-site";
import { bucketSettings, startBucket, startStandIn } from "./testing/stand-ins";
import { startTraffic } from "./testing/traffic";
import { PATIENCE, type TrialSite } from "./testing/trial-site";

vi.setConfig({ testTimeout: 400_000 });

/** Starts the server. The result stops it, and gives all that it contacted. */
async function serveRecorded(site: TrialSite, databaseUrl = "") {
  const outfile = join(site.folder, "record-contacts.cjs");
  const entryPoints = [join(import.meta.dirname, "testing/record-contacts.ts")];
  await build({ entryPoints, outfile, format: "cjs" });
  const server = await site.serve([], {
    DATABASE_URL: databaseUrl,
    NODE_OPTIONS: `--require "${outfile}"`,
  });
  return async () => new Set((await server.stop()).output.match(/(?<=Contact: ).*/g));
}

const connectionTo = (url: string) => `TCPCONNECTWRAP ${new URL(url).host}`;

it("contacts only what is configured, from sign-in to the report's email", async () => {
  const { site, databaseUrl } = await ownSite();
  const { settings, fms } = site.sandbox;
  // One is given by name, to show that look-ups are recorded too.
  const bucket = await closedAfter(startBucket("localhost"));
  await site.configure(bucketSettings(bucket.url));
  const stop = await serveRecorded(site, databaseUrl);

  const traffic = await startTraffic(site);
  for (const facilityId of ["north", "harbor"]) {
    await traffic.api.apply([command("task.create", { facilityId, title: "Sweep" })]);
    await traffic.api.post(`/facilities/${facilityId}/refresh?wait=20`, {});
  }
  await traffic.sendWalk();
  await traffic.expectEachWalkOnce();

  const configured = [
    settings.sso.issuer,
    `smtp://${settings.smtp.host}:${settings.smtp.port}`,
    ...Object.values(fms.connections).map(({ url }) => url),
    ...(databaseUrl ? [databaseUrl] : []),
  ];
  expect(await stop()).toEqual(
    new Set([
      ...configured.map(connectionTo),
      "GETADDRINFOREQWRAP localhost",
      `TCPCONNECTWRAP ${(await lookup("localhost")).address}:${bucket.port}`,
    ]),
  );
});

it("follows no redirect from the provider, the S3 server or an FMS", async () => {
  const { site, databaseUrl } = await ownSite();
  const { sso, organizations } = site.sandbox.settings;
  const elsewhere = await closedAfter(startStandIn((_, response) => response.end("{}")));
  const redirected = new Set<string | undefined>();
  const { url } = await closedAfter(
    startStandIn((request, response) => {
      const service = request.url?.split(/[/?]/)[1];
      if (service !== "sso" || !redirected.has("sso")) {
        redirected.add(service);
        return void response.writeHead(307, { location: elsewhere.url }).end();
      }
      const endpoints = { authorization_endpoint: `${url}/login`, token_endpoint: `${url}/token` };
      response.setHeader("content-type", "application/json");
      response.end(JSON.stringify({ issuer: `${url}/sso`, ...endpoints }));
    }),
  );
  await site.configure({
    ...bucketSettings(url),
    sso: { ...sso, issuer: `${url}/sso` },
    organizations: organizations.map((organization) => ({
      ...organization,
      connections: organization.connections.map((each) => ({
        ...each,
        url: `${url}/${each.type}`,
      })),
    })),
  });
  const stop = await serveRecorded(site, databaseUrl);

  const api = apiClient(site.apiUrl, "");
  const pkce = { redirectUri: "walkthrough://auth/callback", ...newPkce() };
  await expect503(api.get("/ready"));
  await expect503(api.post("/auth/sso/start", pkce));
  const { state } = await api.post<{ state: string }>("/auth/sso/start", pkce);
  await expect503(api.post("/auth/sso/callback", { ...pkce, state, code: "any" }));
  const services = new Set(["walks", "sso", "token", "fmsA", "fmsB"]);
  await vi.waitFor(() => expect(redirected).toEqual(services), PATIENCE);

  expect(await stop()).toEqual(new Set([url, databaseUrl].filter(Boolean).map(connectionTo)));
});
