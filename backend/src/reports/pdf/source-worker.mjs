// Stands for report-worker.js when running from the sources: a thread doesn't inherit their loader.
import { tsImport } from "tsx/esm/api";

/** @public Piscina calls it. */
export default (await tsImport("./worker.ts", import.meta.url)).default;
