// The outages that take real time: a PostgreSQL server that crashes, and servers that fall silent.
import { expect, it } from "vitest";
import { startPostgres } from "../../scripts/postgres";
import {
  behindRelay,
  expectDatabaseOutage,
  expectMailOutage,
  expectStorageOutage,
} from "./testing/outages";
import { closedAfter, ownSite } from "./testing/own-site";
import { bucketSettings, startBucket } from "./testing/stand-ins";
import { startTraffic } from "./testing/traffic";

it("answers 503, and never hangs, when what it depends on crashes or falls silent", async () => {
  const postgres = await closedAfter(startPostgres());
  const { site, databaseUrl } = await ownSite(postgres.url);
  const { smtp, sso } = site.sandbox.settings;
  const database = await behindRelay(databaseUrl);
  const bucket = await behindRelay((await closedAfter(startBucket())).url);
  const mail = await behindRelay(`smtp://127.0.0.1:${smtp.port}`);
  const provider = await behindRelay(sso.issuer);
  const silence = ({ relay }: typeof mail) => ({ fail: relay.fallSilent, mend: relay.mend });

  provider.relay.fallSilent();
  await site.configure({ sso: { ...sso, issuer: provider.url } });
  const first = await site.serve([], { DATABASE_URL: database.url });
  await expect(site.token("manager")).rejects.toThrow("Service unavailable");
  await first.stop();

  await site.configure({ ...bucketSettings(bucket.url), smtp: { ...smtp, port: mail.relay.port } });
  await site.serve([], { DATABASE_URL: database.url });
  const traffic = await startTraffic(site);
  await expectDatabaseOutage(traffic, { fail: postgres.stop, mend: postgres.start });
  await expectMailOutage(traffic, silence(mail));
  await expectStorageOutage(traffic, silence(bucket));
  await expectDatabaseOutage(traffic, silence(database));
}, 900_000);
