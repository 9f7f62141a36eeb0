// A worker in a process of its own, for a test to kill. Its one argument is the configuration.
import { createBackend } from "../../backend";

await createBackend(JSON.parse(process.argv[2] ?? ""));
process.send?.("working");
process.once("disconnect", () => process.exit());
