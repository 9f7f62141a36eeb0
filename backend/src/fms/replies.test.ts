import { fuzzReplies } from "./testing/reply-fuzz";

fuzzReplies(300);
