import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createTestApp, type TestApp } from "../testing/test-app";
import { MINUTE_MS } from "./clock";
import { describeError } from "./log";
import { smtpMail } from "./mail";

const SCRIPT = `/entry-${"a".repeat(32)}.js`;
let webRoot: string;
let t: TestApp;

beforeAll(async () => {
  webRoot = await mkdtemp(join(tmpdir(), "walkthrough-test-"));
  await writeFile(join(webRoot, "index.html"), "<title>App</title>");
  await writeFile(join(webRoot, SCRIPT), "");
  t = await createTestApp({
    webRoot,
    configure: (settings) => (settings.rateLimits = { perUser: 3, perAddress: 5 }),
  });
});
afterAll(() => t.close().then(() => rm(webRoot, { recursive: true })));

describe("the web build", () => {
  const get = (url: string) => t.server.inject({ url });

  it("answers any screen's address with the app, under a strict policy", async () => {
    for (const url of ["/", "/walk/123", "/auth/callback?code=a.b"]) {
      const { body, headers } = await get(url);
      expect([body, headers["cache-control"]]).toEqual(["<title>App</title>", "no-cache"]);
      expect(headers["content-security-policy"]).toContain("script-src 'self' 'wasm-unsafe-eval';");
      expect(headers["cross-origin-opener-policy"]).toBeUndefined();
    }
  });

  it("lets hashed files be cached, and never passes the app off as a script or the API", async () => {
    expect((await get(SCRIPT)).headers["cache-control"]).toContain("immutable");
    for (const url of ["/gone.js", "/api/nowhere"]) {
      expect((await get(url)).json().code).toBe("not_found");
    }
  });
});

describe("mail", () => {
  const message = {
    to: ["a@example.com", "B@Example.com", "c@example.com"],
    subject: "Hi",
    text: "",
  };
  const statuses = async (mail = t.platform.mail, to = message.to) =>
    (await mail.send({ ...message, to })).map(({ status }) => status);

  it("says what became of each recipient", async () => {
    t.inbox.refuse("b@example.com", "temporarily");
    t.inbox.refuse("c@example.com", "permanently");
    expect(await statuses()).toEqual(["accepted", "deferred", "refused"]);
    expect(await statuses(t.platform.mail, message.to.slice(1))).toEqual(["deferred", "refused"]);
    expect(t.inbox.messages.map(({ to }) => to)).toEqual([["a@example.com"]]);
  });

  it("waits while the server is down, and never falls back to plain text", async () => {
    const encrypted = smtpMail({ ...t.platform.config.smtp, security: "starttls" });
    expect(await statuses(encrypted)).toEqual(["deferred", "deferred", "deferred"]);
    t.inbox.setDown(true);
    expect(await statuses()).toEqual(["deferred", "deferred", "deferred"]);
  });
});

describe("file storage", () => {
  it("keeps, lists and deletes files, and refuses a key that leaves the store", async () => {
    const { files } = t.platform;
    await files.put("a/b/c.jpg", Buffer.from("bytes"), "image/jpeg");
    for await (const key of files.keys()) expect(key).toBe("a/b/c.jpg");
    expect(String(await files.get("a/b/c.jpg"))).toBe("bytes");
    await files.delete("a/b/c.jpg");
    expect(await files.get("a/b/c.jpg")).toBeNull();
    await expect(files.get("a/../../secret")).rejects.toThrow("not a storage key");
  });

  it("makes the server unready while it fails", async () => {
    const obstacle = join(t.platform.config.dataDir, "files/probe");
    await mkdir(obstacle, { recursive: true });
    expect((await t.anonymous.get("/ready")).body.code).toBe("unavailable");
    await rm(obstacle, { recursive: true });
    expect((await t.anonymous.get("/ready")).status).toBe(200);
  });
});

it("throttles one user without touching another, and says when to come back", async () => {
  for (let n = 0; n < 3; n++) expect((await t.as("unassigned").get("/me")).status).toBe(200);
  const { status, headers } = await t.as("unassigned").get("/me");
  expect(status).toBe(429);
  expect(Number(headers["retry-after"]) * 1000).toBeLessThanOrEqual(MINUTE_MS);
  expect((await t.as("walker").get("/me")).status).toBe(200);
});

it("throttles one address's sign-ins, but not its probes, its users or another address", async () => {
  const token = await t.token("collector");
  const status = async (url: string, remoteAddress = "192.0.2.1") =>
    (await t.withToken(token).request({ url, remoteAddress })).status;
  for (let n = 0; n < 5; n++) expect(await status("/ready")).toBe(200);
  const signIn = { method: "POST", url: "/auth/sso/start", remoteAddress: "192.0.2.1" } as const;
  expect((await t.anonymous.request(signIn)).body.code).toBe("too_many_requests");
  expect([
    await status("/health"),
    await status("/me"),
    await status("/ready", "192.0.2.2"),
  ]).toEqual([200, 200, 200]);
});

it("logs a failed query without its values", async () => {
  const error = await t.platform.db.execute(sql`select ${"Taylor Tenant"}::int`).catch((e) => e);
  expect(error.message).toContain("Taylor Tenant");
  expect(JSON.stringify(describeError(error))).not.toContain("Taylor");
});
