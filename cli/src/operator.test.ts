// An operator's life, in order: check, serve, back up, restore. With TEST_DATABASE_URL set, the
// restore is also a move to PostgreSQL.
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createPostgresDatabase } from "@walkthrough/backend/testing/test-database";
import { afterAll, beforeAll, expect, it, vi } from "vitest";
import { apiClient, command } from "./demo/api-client";
import { seedDemo } from "./demo/seed";
import { PATIENCE, trialSite, type TrialSite } from "./testing/trial-site";

vi.setConfig({ testTimeout: 240_000 });

let site: TrialSite;
let postgres: Awaited<ReturnType<typeof createPostgresDatabase>> | undefined;
let before: { token: string; cursor: string };
beforeAll(async () => {
  site = await trialSite();
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl) postgres = await createPostgresDatabase(serverUrl);
});
afterAll(() => site.close().then(() => postgres?.drop()));

const moved = (...args: string[]) =>
  site.run([...args, "-c", "moved.yaml"], { DATABASE_URL: postgres?.url ?? "" });

async function expectRefusal(run: ReturnType<TrialSite["run"]>, words: string) {
  const { status, output } = await run;
  expect([status, output.trim().split("\n")]).toEqual([1, [expect.stringContaining(words)]]);
}

it("refuses a wrong setting or a port in use in one line, and changes nothing", async () => {
  await site.configure({ host: "" }, "wrong.yaml");
  await expectRefusal(site.run(["serve", "-c", "wrong.yaml"]), "wrong.yaml: host:");
  await expectRefusal(site.run(["serve", "--port", new URL(site.sandbox.url).port]), "is in use");
  await expectRefusal(site.run(["backup", "none.tgz"]), "There is no database");
  await expectRefusal(site.run(["backup", "nowhere/site.tgz"]), "nowhere: No such file or folder");
  await expectRefusal(site.run(["restore", "."]), "not a backup");
  expect(existsSync(join(site.folder, "data"))).toBe(false);
});

it("checks every service, and names the setting behind one that fails", async () => {
  expect(await site.run(["check"])).toMatchObject({ status: 0 });
  const wrong = { SSO_CLIENT_SECRET: "wrong", DEMO_A_PASSWORD: "wrong" };
  const { status, output } = await site.run(["check"], wrong);
  expect([status, output.match(/^FAIL.*/gm)]).toEqual([
    1,
    [expect.stringContaining("clientSecret"), expect.stringContaining("connection demo-a")],
  ]);
});

it("serves walks and emails their reports, keeps its folder to itself, and stops cleanly", async () => {
  const server = await site.serve();
  const second = expectRefusal(site.run(["backup", "busy.tgz"]), "Another process is using");
  await seedDemo(site);
  await vi.waitFor(() => expect(site.sandbox.inbox.messages).toHaveLength(9), PATIENCE);
  await second;

  site.sandbox.inbox.setDown(true);
  site.sandbox.fms.setFaults("demo-b", { mode: "down" });
  const token = await site.token("manager");
  const api = apiClient(site.apiUrl, token);
  const [walk] = (await api.get<any>("/walks?facilityId=north")).items;
  await api.apply([
    command("report.email", { walkId: walk.id }),
    command("task.create", { facilityId: "north", title: 'Waiting, "quoted" \\ 倉庫' }),
  ]);
  before = { token, cursor: (await api.get<any>("/facilities/north/changes")).nextCursor };
  expect((await server.stop()).status).toBe(0);
});

it("restores the same data elsewhere, but not from a cut-off file or over existing data", async () => {
  expect((await site.run(["backup", "first.tgz"])).output).toMatch(/rows[^]*files[^]*Wrote/);
  await site.configure({ dataDir: "moved" }, "moved.yaml");
  const whole = await readFile(join(site.folder, "first.tgz"));
  await writeFile(join(site.folder, "cut.tgz"), whole.subarray(0, -6));
  await expectRefusal(moved("restore", "cut.tgz"), "cut off");
  expect(existsSync(join(site.folder, "moved"))).toBe(false);

  expect(await moved("restore", "first.tgz")).toMatchObject({ status: 0 });
  await expectRefusal(moved("restore", "first.tgz"), "--overwrite");
  expect(await moved("restore", "first.tgz", "--overwrite")).toMatchObject({ status: 0 });
  await moved("backup", "second.tgz");

  const [first, second] = [await site.contentsOf("first.tgz"), await site.contentsOf("second.tgz")];
  const differing = Object.keys(first).filter(
    (name) => String(first[name]) !== String(second[name]),
  );
  expect(differing).toEqual([expect.stringContaining("deliveries"), "tasks"]);
  for (const name of differing) expect(second[name]).toHaveLength(first[name]!.length);
});

it("after a restore, signs everyone out, resets phones and sends nothing old", async () => {
  const { inbox, fms } = site.sandbox;
  inbox.setDown(false);
  fms.setFaults("demo-b", { mode: "up" });
  await site.serve(["-c", "moved.yaml"], { DATABASE_URL: postgres?.url ?? "" });
  await expect(apiClient(site.apiUrl, before.token).get("/me")).rejects.toThrow("401");
  const api = apiClient(site.apiUrl, await site.token("manager"));
  expect(await api.get(`/facilities/north/changes?since=${before.cursor}`)).toMatchObject({
    reset: true,
  });

  // New work goes out behind anything old, so once it has arrived the old would have too.
  const [walk] = (await api.get<any>("/walks?facilityId=mesa")).items;
  await api.apply([
    command("report.email", { walkId: walk.id, to: ["new@example.com"] }),
    command("task.create", { facilityId: "north", title: "New" }),
  ]);
  const mirrored = () => JSON.stringify(fms.tasks("north"));
  await vi.waitFor(() => expect(mirrored()).toContain("New"), PATIENCE);
  await vi.waitFor(() => expect(inbox.messages.length).toBeGreaterThan(9), PATIENCE);
  expect(inbox.messages.slice(9).map(({ to }) => to)).toEqual([["new@example.com"]]);
  expect(mirrored()).not.toContain("Waiting");
});
