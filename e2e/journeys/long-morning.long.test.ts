import { it } from "vitest";
import { setUpJourneys } from "../testing/journey";
import { longMorning } from "../testing/long-morning";

const journeys = setUpJourneys({ doors: 1_200 });

it("loses nothing in a long morning of 1,200 doors, 40 items and 30 photos", () =>
  longMorning(journeys, { items: 40, photos: 30 }));
