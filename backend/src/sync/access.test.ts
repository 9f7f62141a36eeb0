// Every route and command, tried by everyone who should be turned away and by one who should not.
import { PERMISSIONS } from "@walkthrough/core";
import { beforeAll, expect, test } from "vitest";
import { command, outcome } from "./testing/commands";
import {
  answersTo,
  call,
  makeScene,
  nameOf,
  nowhere,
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

const routes = new Set(samplesFor(nowhere).map(({ route }) => route));
const cases = samplesFor(nowhere).map(nameOf);

let north: Scene;
beforeAll(async () => {
  north = await makeScene(w.manager, w.template, w.nextUnit());
});

const sampleOf = (name: string, scene: Scene) => samplesFor(scene).find((s) => nameOf(s) === name)!;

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

test("nothing answers with no token, one that was signed out, or one of a barred account", async () => {
  const revoked = w.t.withToken(await w.t.token("walker"));
  await revoked.post("/auth/sign-out");
  const others = ABOUT_THE_CALLER.map((route): Sample => ({ route, needs: [] }));
  for (const sample of [...samplesFor(north), ...others]) {
    const clients = [w.t.anonymous, revoked, w.t.as("inactive"), w.t.as("no-sso")];
    const replies = await Promise.all(clients.map((client) => call(client, sample)));
    expect(
      replies.map(({ body }) => body.code),
      sample.route,
    ).toEqual(["unauthenticated", "unauthenticated", "account_inactive", "sso_disabled"]);
  }
});

test.each(cases)("%s answers outsiders as if the thing did not exist", async (name) => {
  for (const login of ["collector", "other-org", "unassigned"] as const) {
    const real = await answersTo(w.t.as(login), sampleOf(name, north));
    const unreal = await answersTo(w.t.as(login), sampleOf(name, nowhere));
    expect([real.status, real]).toEqual([404, unreal]);
  }
});

test.each(cases)("%s needs its own permission, and no other", async (name) => {
  await grantManager(GRANTS);
  const spendsScene = /undos|finishes|discards|removals/.test(name);
  const sample = sampleOf(
    name,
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
