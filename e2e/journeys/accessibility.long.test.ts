// axe can't judge contrast over Night's glows and translucent cards. The theme's own test does.
import { expect, it } from "vitest";
import { setUpJourneys } from "../testing/journey";
import { auditTour } from "../testing/tour/audit";

const journeys = setUpJourneys();

it("reaches every route in Night, and axe finds nothing serious", async () => {
  const found = await auditTour({ ...journeys, palette: "night" });
  expect(found).toEqual({ violations: [], unvisited: [] });
});
