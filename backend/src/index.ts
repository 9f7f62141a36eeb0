// What the command line needs in order to run a backend.
export { createBackend, type BackendOptions } from "./backend";
export type { Config, Settings } from "./platform/config";
export { loadConfig, parseConfig } from "./platform/load-config";
export { WEB_BUILD_DIR } from "./platform/package-files";
export { SetupError } from "./platform/setup-error";
