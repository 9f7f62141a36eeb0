// Many kills, on both databases. Each test prints what its kills cut off.
import { expect, it } from "vitest";
import { startPostgres } from "../../scripts/postgres";
import { crashRepeatedly } from "./testing/crashes";
import { closedAfter, ownSite } from "./testing/own-site";

const ROUNDS = 7;

it.each(["PGlite", "PostgreSQL"])(
  "keeps each walk once through many kills, on %s",
  async (name) => {
    const serverUrl = name === "PGlite" ? "" : (await closedAfter(startPostgres())).url;
    const { site, databaseUrl } = await ownSite(serverUrl);
    const tally = await crashRepeatedly(site, databaseUrl, ROUNDS);
    console.info(name, tally);
    expect(Math.min(tally.syncsCutOff, tally.uploadsCutOff)).toBeGreaterThan(0);
  },
);
