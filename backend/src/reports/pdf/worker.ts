// The entry of the thread that draws reports. The package bundles it as report-worker.js.
import { drawReport } from "./document";

/** @public Piscina calls it. */
export default drawReport;
