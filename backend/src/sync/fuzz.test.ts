// A little fuzzing of every route, on each run.
import { fuzzEveryRoute } from "./testing/fuzz";

fuzzEveryRoute({ numRuns: 12, seed: 1 });
