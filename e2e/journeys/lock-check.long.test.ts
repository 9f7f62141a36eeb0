import { it } from "vitest";
import { setUpJourneys } from "../testing/journey";
import { walkEveryDoor } from "../testing/lock-check-journey";

const journeys = setUpJourneys({ doors: 1200 });

it("walks 1,200 doors offline with one tap each, through a kill, and the server holds just that", () =>
  walkEveryDoor(journeys));
