// Three kills, on the embedded database or on the PostgreSQL at TEST_DATABASE_URL.
import { expect, it } from "vitest";
import { crashRepeatedly } from "./testing/crashes";
import { ownSite } from "./testing/own-site";

it("keeps each walk once when killed during a sync, an upload and a report", async () => {
  const { site, databaseUrl } = await ownSite();
  expect(await crashRepeatedly(site, databaseUrl, 1)).toMatchObject({ kills: 3, walks: 9 });
}, 400_000);
