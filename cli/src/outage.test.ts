// A real server, with each thing that it depends on taken away and given back. It runs on the
// embedded database, or on the PostgreSQL at TEST_DATABASE_URL.
import { execFileSync } from "node:child_process";
import { rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, it, vi } from "vitest";
import {
  behindRelay,
  expect503,
  expectDatabaseOutage,
  expectMailOutage,
  expectStorageOutage,
} from "./testing/outages";
import { closedAfter, ownSite } from "./testing/own-site";
import { bucketSettings, startBucket } from "./testing/stand-ins";
import { startTraffic } from "./testing/traffic";
import { PATIENCE } from "./testing/trial-site";

vi.setConfig({ testTimeout: 400_000 });

it("waits out its sign-in provider, its mail server and its S3 server", async () => {
  const { site, databaseUrl } = await ownSite();
  const { sso, settings } = site.sandbox;
  const bucket = await behindRelay((await closedAfter(startBucket())).url);
  const smtp = await behindRelay(`smtp://127.0.0.1:${settings.smtp.port}`);
  await site.configure({
    ...bucketSettings(bucket.url),
    smtp: { ...settings.smtp, port: smtp.relay.port },
  });

  sso.setDown(true);
  await site.serve([], { DATABASE_URL: databaseUrl });
  await expect(site.token("manager")).rejects.toThrow("Service unavailable");
  sso.setDown(false);
  const traffic = await startTraffic(site);

  // Those who are signed in work on without it.
  sso.setDown(true);
  await expectMailOutage(traffic, { fail: smtp.relay.refuse, mend: smtp.relay.mend });
  await expectStorageOutage(traffic, { fail: bucket.relay.refuse, mend: bucket.relay.mend });
});

// Only Linux can change the limits of a running process.
it.runIf(process.platform === "linux")("waits out a lost folder and a full disk", async () => {
  const { site, databaseUrl } = await ownSite();
  const { pid } = await site.serve([], { DATABASE_URL: databaseUrl });
  const traffic = await startTraffic(site);

  const folder = join(site.folder, "data/files");
  await expectStorageOutage(traffic, {
    fail: () => rename(folder, `${folder}.away`).then(() => writeFile(folder, "")),
    mend: () => rm(folder).then(() => rename(`${folder}.away`, folder)),
  });

  const limitFiles = (bytes: string) =>
    execFileSync("prlimit", [`--pid=${pid}`, `--fsize=${bytes}:`]);
  const walk = traffic.newWalk();
  await walk.begin();
  // Room for the start of a photo, which must not pass for the whole.
  limitFiles("4096");
  await expect503(walk.upload());
  limitFiles("unlimited");
  await vi.waitFor(() => traffic.sendWalk(walk), PATIENCE);
  await traffic.expectEachWalkOnce();

  if (databaseUrl) return;
  await expectDatabaseOutage(traffic, {
    fail: () => limitFiles("0"),
    mend: () => limitFiles("unlimited"),
  });
});

if (process.env.TEST_DATABASE_URL) {
  it("waits out PostgreSQL", async () => {
    const { site, databaseUrl } = await ownSite();
    const { relay, url } = await behindRelay(databaseUrl);
    await site.serve([], { DATABASE_URL: url });
    const traffic = await startTraffic(site);
    await expectDatabaseOutage(traffic, { fail: relay.refuse, mend: relay.mend });

    // More often than the pool has connections, in case one is lost each time.
    const walk = traffic.newWalk();
    relay.hangUpAt("begin");
    for (let n = 0; n < 20; n++) await expect503(walk.begin());
    relay.mend();
    await traffic.sendWalk(walk);
    await traffic.expectEachWalkOnce();
  });
}
