// An operator's folder, with the sandbox's servers playing theirs, and the command run in it.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { readArchive } from "@walkthrough/backend/backup/archive";
import { startSandbox } from "@walkthrough/sandbox";
import { DEMO_SITES } from "@walkthrough/sandbox/fms/index";
import { signIn } from "@walkthrough/sandbox/sso/sign-in";
import { expect, vi } from "vitest";
import { bundle } from "../../../scripts/bundle";
import { freePort } from "../ports";

export const PATIENCE = { timeout: 180_000, interval: 200 };

export function launch(program: string, args: string[], cwd: string, env: object = {}) {
  const child = spawn(program, args, { cwd, env: { ...process.env, DATABASE_URL: "", ...env } });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const ended = once(child, "close").then(([status]) => ({ status, output }));
  return {
    pid: child.pid,
    ended,
    async saying(words: string) {
      await vi.waitUntil(() => output.includes(words) || child.exitCode !== null, PATIENCE);
      expect(output).toContain(words);
      return output;
    },
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}

export async function trialSite() {
  const folder = await mkdtemp(join(tmpdir(), "walkthrough-site-"));
  // Inside the checkout, where the bundle finds its dependencies and migrations.
  const bundled = resolve(`.cache/bundle-${process.pid}`);
  await bundle(bundled);
  const port = await freePort();
  const sandbox = await startSandbox({
    appUrl: `http://127.0.0.1:${port}`,
    redirectUris: ["walkthrough://auth/callback"],
    sites: DEMO_SITES.map((site) => ({ ...site, units: 40 })),
  });
  const launched: ReturnType<typeof launch>[] = [];

  function start(args: string[], env: object = {}) {
    const command = [join(bundled, "walkthrough.js"), ...args];
    launched.push(launch(process.execPath, command, folder, { ...sandbox.env, ...env }));
    return launched.at(-1)!;
  }
  /** JSON is YAML too. */
  const configure = (changes: object = {}, name = "walkthrough.yaml") =>
    writeFile(join(folder, name), JSON.stringify({ ...sandbox.settings, port, ...changes }));
  await configure();

  const apiUrl = `http://127.0.0.1:${port}/api`;
  return {
    folder,
    port,
    apiUrl,
    sandbox,
    configure,
    token: (login: string) => signIn(apiUrl, login),
    run: (args: string[], env?: object) => start(args, env).ended,
    async serve(args: string[] = [], env?: object) {
      const server = start(["serve", ...args], env);
      await server.saying('"Started"');
      return server;
    },
    /** A backup's sorted rows by table, and its files by name. */
    async contentsOf(file: string) {
      const contents: Record<string, string[]> = {};
      for await (const { name, bytes } of readArchive(join(folder, file))) {
        const [kind, table = ""] = name.split("/");
        if (kind === "files") contents[name] = [bytes.toString("base64")];
        if (kind !== "tables") continue;
        contents[table] = [...(contents[table] ?? []), ...JSON.parse(String(bytes))].sort();
      }
      return contents;
    },
    async close() {
      await Promise.all(launched.map((each) => each.stop("SIGKILL")));
      await sandbox.close();
      for (const path of [folder, bundled]) await rm(path, { recursive: true });
    },
  };
}

export type TrialSite = Awaited<ReturnType<typeof trialSite>>;
