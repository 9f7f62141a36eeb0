// The entry of the thread that draws reports. The package bundles it as report-worker.js.
export { drawReport as default } from "./document";
