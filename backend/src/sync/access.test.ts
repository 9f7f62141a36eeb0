// Every route and command, tried by everyone who should be turned away and by one who should not.
import { randomUUID } from "node:crypto";
import { PERMISSIONS } from "@walkthrough/core";
import { beforeAll, expect, test } from "vitest";
import { command, outcome } from "./testing/commands";
import {
  call,
  makeScene,
  samplesFor,
  type Grant,
  type Sample,
  type Scene,
} from "./testing/samples";
import { setUpWorld } from "./testing/world";

const w = setUpWorld();

const GRANTS: Grant[] = [...PERMISSIONS, "manager"];
const ABOUT_THE_CALLER = ["GET /me", "GET /facilities", "POST /sync"];
const PUBLIC = [
  "GET /health",
  "GET /ready",
  "GET /openapi.json",
  "POST /auth/sso/start",
  "POST /auth/sso/callback",
  "POST /auth/sign-out",
];

/** Ids that name nothing. */
const nowhere = new Proxy({} as Scene, { get: () => randomUUID() });
const routes = samplesFor(nowhere).map(({ route }) => route);

let north: Scene;
let harbor: Scene;
beforeAll(async () => {
  north = await makeScene(w.manager, w.template, w.nextUnit());
  harbor = await makeScene(w.manager, w.harborTemplate, w.harborUnit);
});

const sampleOf = (route: string, scene: Scene) => samplesFor(scene).find((s) => s.route === route)!;

const grantManager = (grants: Grant[]) =>
  w.t.changeUser("manager", {
    accessProfile: grants.includes("manager") ? "manager" : "staff",
    permissions: grants.filter((grant) => grant !== "manager"),
  });

test("no route is left out of this file", () => {
  const names = (list: typeof w.t.routes) =>
    list.map(({ method, url }) => `${method} ${url}`).sort();
  expect(names(w.t.routes)).toEqual([...routes, ...ABOUT_THE_CALLER, ...PUBLIC].sort());
  expect(PUBLIC).toEqual(expect.arrayContaining(names(w.t.routes.filter((route) => route.public))));
});

test("nothing answers with no token, or with one that was signed out", async () => {
  const revoked = w.t.withToken(await w.t.token("walker"));
  await revoked.post("/auth/sign-out");
  const others = ABOUT_THE_CALLER.map((route): Sample => ({ route, needs: [] }));
  for (const sample of [...samplesFor(north), ...others]) {
    for (const client of [w.t.anonymous, revoked]) {
      expect((await call(client, sample)).status, sample.route).toBe(401);
    }
  }
});

test.each(routes)("%s answers outsiders as if the thing did not exist", async (route) => {
  for (const login of ["collector", "other-org", "unassigned"] as const) {
    const real = await call(w.t.as(login), sampleOf(route, north));
    const unreal = await call(w.t.as(login), sampleOf(route, nowhere));
    expect([real.status, real.body]).toEqual([404, unreal.body]);
  }
});

test("a body can't mix ids from two of the sender's facilities", async () => {
  expect.hasAssertions();
  for (const sample of samplesFor(north)) {
    const text = JSON.stringify(sample.data ?? {});
    const named = (Object.keys(north) as (keyof Scene)[]).filter((key) =>
      text.includes(north[key]),
    );
    for (const key of named.length > 1 ? named : []) {
      const data = JSON.parse(text.replaceAll(north[key], harbor[key]));
      const { status } = await call(w.manager, { ...sample, data });
      expect([404, 409, 422], `${sample.route} with another's ${key}`).toContain(status);
    }
  }
});

test.each(routes)("%s needs its own permission, and no other", async (route) => {
  await grantManager(GRANTS);
  const spendsScene = /undos|finishes|discards|removals/.test(route);
  const sample = sampleOf(
    route,
    spendsScene ? await makeScene(w.manager, w.template, w.nextUnit()) : north,
  );
  const { needs, type, data } = sample;
  if (needs.length > 0) {
    await grantManager(GRANTS.filter((grant) => !needs.includes(grant)));
    expect((await call(w.manager, sample)).status).toBe(403);
    if (type)
      expect(await outcome(w.manager, command(type, data as never))).toMatch(
        /don't have permission/,
      );
  }
  await grantManager(needs.slice(0, 1));
  expect((await call(w.manager, sample)).status).toBe(200);
});

test("a manager of only some facilities can't change the organization's default", async () => {
  await w.t.changeUser("manager", { accessProfile: "manager", facilityIds: ["north"] });
  const settings = { reportRecipients: ["dm@example.com"], autoEmail: true };
  const change = command("settings.reports", {
    facilityId: "north",
    scope: "organization",
    settings,
  });
  expect(await outcome(w.manager, change)).toMatch(/settings of the whole organization/);
});
