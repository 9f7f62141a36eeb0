// The reply fuzzer, at length.
import { fuzzReplies } from "./testing/reply-fuzz";

fuzzReplies(20_000);
