import { gunzipSync, gzipSync } from "node:zlib";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createTestApp, type TestApp } from "../testing/test-app";

let t: TestApp;
beforeAll(async () => void (t = await createTestApp()));
afterAll(() => t.close());

const JSON_TYPE = { "content-type": "application/json" };
const GZIP = { ...JSON_TYPE, "content-encoding": "gzip" };
const send = (payload: string | Buffer, headers: Record<string, string> = JSON_TYPE) =>
  t.anonymous.request({ method: "POST", url: "/auth/sso/callback", headers, payload });

describe("a bad request", () => {
  it.each([
    ["cut-off JSON", '{"code": "a', JSON_TYPE, 400, "body"],
    ["NUL in text", '{"code": "a\\u0000"}', JSON_TYPE, 400, "code"],
    ["deep nesting", "[".repeat(100_000) + "]".repeat(100_000), JSON_TYPE, 400, "body"],
    ["a prototype key", '{"__proto__": {}}', JSON_TYPE, 400, "__proto__"],
    ["a wrong type", '{"code": 7}', JSON_TYPE, 422, "code"],
    ["no body", "", JSON_TYPE, 422, "body"],
    ["gzip that inflates past the limit", gzipSync(" ".repeat(5e7)), GZIP, 413, "body"],
    ["gzip that isn't", "{}", GZIP, 400, "body"],
    ["an unknown encoding", "{}", { ...JSON_TYPE, "content-encoding": "lzma" }, 415, "body"],
    ["plain text", "hello", { "content-type": "text/plain" }, 415, "body"],
  ])("with %s is refused, naming the field", async (_, payload, headers, status, field) => {
    const reply = await send(payload, headers);
    expect([reply.status, reply.body.errors[0].field]).toEqual([status, field]);
  });

  it("to an unknown or unreadable address is refused in the usual shape", async () => {
    expect((await t.anonymous.get("/nowhere")).body.code).toBe("not_found");
    expect((await t.as("manager").get("/%zz")).body.code).toBe("malformed");
    expect((await t.as("manager").get("/me?x=%00")).status).toBe(400);
  });
});

it("reads a gzipped body, and one with a byte-order mark", async () => {
  const body = JSON.stringify({ code: "a", state: "b", codeVerifier: "c" });
  expect((await send(gzipSync(body), GZIP)).body.code).toBe("sign_in_failed");
  expect((await send(`\ufeff${body}`)).body.code).toBe("sign_in_failed");
});

it("answers the probes with no token", async () => {
  expect((await t.anonymous.request({ method: "HEAD", url: "/health" })).status).toBe(200);
  expect((await t.anonymous.get("/ready")).body).toEqual({ status: "ready" });
});

it("needs a token everywhere but the probes, sign-in and the API's description", async () => {
  expect(
    t.routes
      .filter((route) => route.public)
      .map(({ url }) => url)
      .sort(),
  ).toEqual([
    "/auth/sign-out",
    "/auth/sso/callback",
    "/auth/sso/start",
    "/health",
    "/openapi.json",
    "/ready",
  ]);
  for (const { method, url } of t.routes.filter((route) => !route.public)) {
    const reply = await t.withToken("made-up").request({ method: method as "GET", url });
    expect([url, reply.status]).toEqual([url, 401]);
  }
});

it("describes every route, in a compressed reply", async () => {
  const reply = await t.anonymous.get("/openapi.json", { "accept-encoding": "gzip" });
  const { paths } = JSON.parse(gunzipSync(reply.bytes).toString());
  const expected = t.routes.map(({ url }) => url.replace(/:(\w+)/g, "{$1}"));
  expect(new Set([...Object.keys(paths), "/openapi.json"])).toEqual(new Set(expected));
});
