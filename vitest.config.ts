// Tests that run under Node. Screens run under jest-expo, in frontend/, and journeys in e2e/.
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const project = (name: string, include: string, exclude: string[] = []) => ({
  extends: true as const,
  test: { name, include: [include], exclude: ["**/node_modules/**", ...exclude] },
});

const LONG = "**/*.long.test.ts";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("frontend/src", import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      project("core", "core/**/*.test.ts", [LONG]),
      project("backend", "{backend,sandbox,cli}/**/*.test.ts", [LONG]),
      project("phone", "frontend/src/**/*.test.ts", [LONG]),
      project("system", "e2e/system/**/*.test.ts", [LONG]),
      project("long", `{core,backend,cli,e2e/system}/${LONG}`),
    ],
  },
});
