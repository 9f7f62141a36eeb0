// Fuzzing of every route, at length.
import { fuzzEveryRoute } from "./testing/fuzz";

fuzzEveryRoute(1_000, 3_600_000);
