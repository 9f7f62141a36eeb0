// The reply fuzzer, briefly.
import { fuzzReplies } from "./testing/reply-fuzz";

fuzzReplies(300);
