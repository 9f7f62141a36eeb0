// The package as an operator gets it. Both ways start from the last commit, in a fresh clone.
import { mkdir, mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { expect, it, onTestFinished, vi } from "vitest";
import { launch, PATIENCE } from "./testing/trial-site";

async function run(cwd: string, program: string, ...args: string[]) {
  const { status, output } = await launch(program, args, cwd, { NODE_ENV: undefined }).ended;
  expect(status, output).toBe(0);
}

async function packedFile(scratch: string) {
  await run(scratch, "git", "clone", process.cwd(), "clone");
  await run(join(scratch, "clone"), "npm", "pack", "--pack-destination", scratch);
  await rm(join(scratch, "clone"), { recursive: true });
  return join(scratch, (await readdir(scratch))[0]!);
}

const gitUrl = async () => `git+${pathToFileURL(process.cwd())}`;

it.each([
  ["npm pack's file", packedFile],
  ["a git URL", gitUrl],
])(
  "serves the app and emails a report when installed from %s",
  async (_, source) => {
    const scratch = await mkdtemp(join(tmpdir(), "walkthrough-package-"));
    onTestFinished(() => rm(scratch, { recursive: true }));
    const spec = await source(scratch);
    const home = join(scratch, "home");
    await mkdir(home);
    await writeFile(join(home, "package.json"), "{}");
    await run(home, "npm", "install", spec);

    const demo = launch(join(home, "node_modules/.bin/walkthrough"), ["demo", "--port", "0"], home);
    onTestFinished(async () => void (await demo.stop()));
    const output = await demo.saying("Ctrl-C");
    const urlOf = (label: string) => new RegExp(`${label} +(http\\S+)`).exec(output)![1];

    // The service worker lists every file that the app needs.
    const worker = await (await fetch(`${urlOf("App")}/sw.js`)).text();
    const files = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, file]) => file);
    expect(files).toContain("index.html");
    for (const file of files) {
      expect((await fetch(`${urlOf("App")}/${file}`, { method: "HEAD" })).status, file).toBe(200);
    }
    await vi.waitFor(async () => {
      const messages: any = await (await fetch(`${urlOf("Sandbox")}/api/messages`)).json();
      expect(messages[0].attachments[0].contentType).toBe("application/pdf");
    }, PATIENCE);
  },
  1_200_000,
);
