import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, it } from "vitest";
import { fromCondaForge } from "./testing/conda";

it("passes the backend's tests on Node 24", async () => {
  const node = fromCondaForge("nodejs=24", "node");
  const run = async (...args: string[]) =>
    (await promisify(execFile)(node, args, { maxBuffer: Infinity })).stdout;

  expect(await run("--version")).toMatch(/^v24\./);
  expect(await run("node_modules/vitest/vitest.mjs", "run", "--project", "backend")).toMatch(
    /passed/,
  );
});
