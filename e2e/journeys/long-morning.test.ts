import { it } from "vitest";
import { setUpJourneys } from "../testing/journey";
import { longMorning } from "../testing/long-morning";

const journeys = setUpJourneys({ doors: 60 });

it("loses nothing in a long morning of 60 doors, 6 items and 3 photos", () =>
  longMorning(journeys, { items: 6, photos: 3 }));
