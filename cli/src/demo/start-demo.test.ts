import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { HOUR_MS } from "@walkthrough/backend/platform/clock";
import { users } from "@walkthrough/backend/platform/tables";
import type { User } from "@walkthrough/core";
import { DEMO_SITES } from "@walkthrough/sandbox/fms/index";
import { afterAll, beforeAll, expect, it } from "vitest";
import { apiClient } from "./api-client";
import { startDemo, type Demo } from "./start-demo";

const dataDir = await mkdtemp(join(tmpdir(), "walkthrough-test-"));
let ahead = 0;
const options = {
  dataDir,
  workers: false,
  sites: DEMO_SITES.map((site) => ({ ...site, units: 10 })),
  clock: { now: () => new Date(Date.now() + ahead) },
};

let demo: Demo;
beforeAll(async () => void (demo = await startDemo(options)));
afterAll(() => demo.close().then(() => rm(dataDir, { recursive: true })));

it("keeps people signed in across a restart on other ports", async () => {
  const token = await demo.token("walker");
  const { id } = await apiClient(demo.apiUrl, token).get<User>("/me");
  await demo.close();
  ahead = HOUR_MS;
  demo = await startDemo(options);
  expect(await apiClient(demo.apiUrl, token).get("/me")).toMatchObject({ id });
  expect(demo.sandbox.sso.refreshCount()).toBe(1);
});

it("shows mail in the inbox as text, whatever it holds", async () => {
  await demo.backend.platform.mail.send({ to: ["a@example.com"], subject: "<b>Hi", text: "<i>" });
  const page = await (await fetch(`${demo.sandbox.url}/inbox/1`)).text();
  expect(page).toContain("&#60;b&#62;Hi");
  expect(page).not.toMatch(/<[bi]>/);
});

it("makes no data folder when one of the sandbox's ports is in use", async () => {
  const elsewhere = join(dataDir, "elsewhere");
  const port = Number(new URL(demo.sandbox.url).port) - 12;
  await expect(startDemo({ ...options, dataDir: elsewhere, port })).rejects.toThrow("is in use");
  expect(existsSync(elsewhere)).toBe(false);
});

it("refuses to open a real site's data to the demo logins", async () => {
  const person = { issuer: "https://sso.example", ssoSubject: "7", displayName: "A", orgId: "a" };
  await demo.backend.platform.db.insert(users).values(person);
  await demo.close();
  await expect(startDemo(options)).rejects.toThrow("a real site's data");
});
