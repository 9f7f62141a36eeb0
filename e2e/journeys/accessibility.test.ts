// Sunlight's solid colours let axe judge contrast too.
import { expect, it } from "vitest";
import { setUpJourneys } from "../testing/journey";
import { auditTour } from "../testing/tour/audit";

const journeys = setUpJourneys();

it(
  "reaches every route in Sunlight, and axe finds nothing serious",
  { timeout: 360_000 },
  async () => {
    const found = await auditTour({ ...journeys, palette: "sunlight" });
    expect(found).toEqual({ violations: [], unvisited: [] });
  },
);
