// A little fuzzing of every route, on each run.
import { fuzzEveryRoute } from "./testing/fuzz";

fuzzEveryRoute(15, 180_000);
