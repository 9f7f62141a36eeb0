import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { aCommand, AT } from "../../../core/src/testing/fixtures";
import { Throttled } from "./api";
import { createHttpApi } from "./http-api";

type Answer = (response: ServerResponse, request: IncomingMessage) => void;

let answer: Answer;
let seen: { request: IncomingMessage; body: Buffer }[];
beforeEach(() => void (seen = []));

const server = createServer(async (request, response) => {
  seen.push({ request, body: await buffer(request) });
  answer(response, request);
}).listen(0, "127.0.0.1");
await once(server, "listening");
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}/api`;
const api = createHttpApi({ baseURL, proxy: false }, "secret");

const json =
  (status: number, body: unknown, headers = {}): Answer =>
  (response) =>
    response
      .writeHead(status, { "content-type": "application/json", ...headers })
      .end(JSON.stringify(body));
const html =
  (status: number): Answer =>
  (response) =>
    response.writeHead(status, { "content-type": "text/html" }).end("<h1>Guest Wi-Fi</h1>");
const problem = (code: string) => ({ code, errors: [{ field: "title", message: "Too short" }] });
const aTask = () => aCommand("task.create", { facilityId: "north", title: "Réparer la porte 🔒" });

describe("the HTTP client", () => {
  it("sends the token, and gzips a long batch but not a short one", async () => {
    answer = json(200, { results: [] });
    const [few, many] = [[aTask()], Array.from({ length: 1_000 }, aTask)];
    await api.sync(few, AT);
    await api.sync(many, AT);
    const [short, long] = seen;
    expect(short?.request.headers.authorization).toBe("Bearer secret");
    expect(JSON.parse(`${short?.body}`)).toEqual({ commands: few, sentAt: AT });
    expect(long?.request.headers).toMatchObject({
      "content-type": "application/json",
      "content-encoding": "gzip",
    });
    expect(JSON.parse(`${gunzipSync(long!.body)}`)).toEqual({ commands: many, sentAt: AT });
  });

  it.each<[string, Answer]>([
    ["a login page with status 200", html(200)],
    ["a login page with status 401", html(401)],
    ["a login page with status 511", html(511)],
    ["someone else's JSON", json(200, { login: "required" })],
    ["a redirect", (response) => response.writeHead(302, { location: "/portal" }).end()],
    ["a dropped connection", (response) => response.destroy()],
    ["half a reply", (response) => response.writeHead(200).end('{"items": [{"id"')],
  ])("takes %s for being offline (bitwarden/mobile#682)", async (_, reply) => {
    answer = reply;
    const calls = [api.sync([aTask()], AT), api.me(), api.units("north", null), api.health()];
    for (const outcome of await Promise.allSettled(calls)) {
      expect(outcome).toMatchObject({ reason: { failure: "offline" } });
    }
    expect(seen.map(({ request }) => request.url)).not.toContain("/portal");
  });

  it("gives up on a server that says nothing", async () => {
    answer = () => undefined;
    const impatient = createHttpApi({ baseURL, proxy: false, timeout: 1 }, null);
    await expect(impatient.health()).rejects.toMatchObject({ failure: "timeout" });
  });

  it.each<[string, Answer, object]>([
    ["a proxy's 502", html(502), { failure: "unavailable" }],
    ["a proxy's 413", html(413), { failure: "too_large" }],
    ["our 401", json(401, problem("unauthenticated")), { problem: { code: "unauthenticated" } }],
    [
      "our 422",
      json(422, problem("invalid")),
      { message: "Too short", problem: problem("invalid") },
    ],
  ])("tells what %s means", async (_, reply, expected) => {
    answer = reply;
    await expect(api.sync([aTask()], AT)).rejects.toMatchObject(expected);
  });

  it.each([
    ["ours", json(429, problem("too_many_requests"))],
    ["a proxy's", html(429)],
  ])("knows a 429, %s, from an outage", async (_, reply) => {
    answer = reply;
    await expect(api.me()).rejects.toBeInstanceOf(Throttled);
  });

  it("downloads a unit list only when it has changed", async () => {
    answer = (response, request) =>
      request.headers["if-none-match"] === '"v1"'
        ? response.writeHead(304).end()
        : json(200, { items: [{ id: "a" }] }, { etag: '"v1"' })(response, request);
    expect(await api.units("a/b", null)).toEqual({ items: [{ id: "a" }], etag: '"v1"' });
    expect(await api.units("a/b", '"v1"')).toBeNull();
    expect(seen[0]?.request.url).toBe("/api/facilities/a%2Fb/units");
  });

  it("follows a list to its last page", async () => {
    answer = (response, request) => {
      const isFirst = !request.url?.includes("cursor=next");
      json(200, { items: [isFirst ? 1 : 2], nextCursor: isFirst ? "next" : null })(
        response,
        request,
      );
    };
    expect(await api.templates("north")).toEqual([1, 2]);
  });

  it("uploads a photo as a form", async () => {
    answer = json(200, { remoteKey: "key" });
    const photo = { id: "p", walkId: "w", unitId: null, itemId: null, noteId: null, takenAt: AT };
    expect(await api.uploadPhoto(photo, new Blob(["pixels"]))).toEqual({ remoteKey: "key" });
    const headers = { "content-type": `${seen[0]?.request.headers["content-type"]}` };
    const form = await new Response(new Uint8Array(seen[0]!.body), { headers }).formData();
    expect([...form.keys()]).toEqual(["uuid", "walkId", "takenAt", "file"]);
    expect(await (form.get("file") as File).text()).toBe("pixels");
  });
});
