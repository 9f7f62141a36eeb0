// One process of the long simulation: `shard.ts COUNT SEED [PATH]`. It sends its parent a message
// for each schedule that passes.
import { simulate } from "./simulate";

const [count, seed, path] = process.argv.slice(2);
await simulate({
  count: Number(count),
  seed: Number(seed),
  path,
  onPassed: () => process.send?.("passed"),
});
process.exit();
