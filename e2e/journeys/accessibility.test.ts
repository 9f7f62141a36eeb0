// axe can't judge contrast over Night's glows and translucent cards. The theme's own test does.
import { describe, expect, it } from "vitest";
import { setUpJourneys } from "../testing/journey";
import { auditTour } from "../testing/tour/audit";

const TOUR_TIMEOUT_MS = 6 * 60_000;

describe.each(["night", "sunlight"] as const)("in the %s palette", (palette) => {
  const journeys = setUpJourneys();

  it(
    "the tour reaches every route, and axe finds nothing serious on it",
    { timeout: TOUR_TIMEOUT_MS },
    async () => {
      expect(await auditTour({ ...journeys, palette })).toEqual({ violations: [], unvisited: [] });
    },
  );
});
