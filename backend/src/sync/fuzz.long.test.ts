// Fuzzing of every route, at length.
import { fuzzEveryRoute } from "./testing/fuzz";

fuzzEveryRoute({ numRuns: 120 });
