import type { DemoLogin } from "@walkthrough/sandbox/demo/accounts";
import { startSso, type Sso } from "@walkthrough/sandbox/sso/index";
import { newPkce, passLoginPage } from "@walkthrough/sandbox/sso/sign-in";
import { afterAll, afterEach, beforeAll, describe, expect, it } from "vitest";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../platform/clock";
import { users } from "../platform/tables";
import { createTestApp, TEST_PUBLIC_URL, type TestApp } from "../testing/test-app";
import { Authenticator } from "./authenticator";
import { Provider } from "./provider";
import { sessions } from "./tables";

const APP = "walkthrough://auth/callback";
const WEB = `${TEST_PUBLIC_URL}/auth/callback`;

let sso: Sso;
let t: TestApp;
beforeAll(async () => {
  sso = await startSso({ redirectUris: [APP, WEB] });
  t = await createTestApp({ issuer: sso.issuer });
});
afterEach(() => sso.setDown(false));
afterAll(() => Promise.all([t.close(), sso.close()]));

async function begin(login: DemoLogin, redirectUri = APP) {
  const { codeChallenge, codeVerifier } = newPkce();
  const { body } = await t.anonymous.post("/auth/sso/start", { redirectUri, codeChallenge });
  return { ...(await passLoginPage(body.url, login)), codeVerifier };
}
const finish = (returned: object) => t.anonymous.post("/auth/sso/callback", returned);
const tokenOf = async (login: DemoLogin): Promise<string> =>
  (await finish(await begin(login))).body.token;
const me = (token: string) => t.withToken(token).get("/me");
/** What another API process, with its own memory, would make of the token. */
const elsewhere = (token: string) =>
  new Authenticator(t.platform, new Provider(t.platform.config)).authenticate(`Bearer ${token}`);

describe("signing in", () => {
  it("gives the person's name, access and facilities, from the app or the web", async () => {
    const { body } = await me((await finish(await begin("walker", WEB))).body.token);
    expect(body).toMatchObject({
      displayName: "Wren Sample",
      accessProfile: "staff",
      permissions: ["walks", "tasks"],
      facilityIds: ["north"],
    });
    expect((await me(await tokenOf("walker"))).body.id).toBe(body.id);
  });

  it("gives a person the same id after a restore that has forgotten them", async () => {
    const { id } = (await me(await tokenOf("collector"))).body;
    for (const table of [sessions, users]) await t.platform.db.delete(table);
    expect((await me(await tokenOf("collector"))).body.id).toBe(id);
  });

  it("always asks the provider for the form and for consent", async () => {
    const { body } = await t.anonymous.post("/auth/sso/start", { redirectUri: APP, ...newPkce() });
    expect(new URL(body.url).searchParams.get("prompt")).toBe("login consent");
  });

  it.each([
    ["inactive", "account_inactive", "Account inactive"],
    ["no-sso", "sso_disabled", "SSO not enabled for your organization"],
  ] as const)("refuses %s with its message", async (login, code, message) => {
    const { status, body } = await finish(await begin(login));
    expect([status, body]).toEqual([403, { code, errors: [{ field: "", message }] }]);
  });

  it("refuses a redirect address that is off the list", async () => {
    for (const redirectUri of [`${WEB}/..`, `${WEB}?next=x`, "https://other.example/"]) {
      const { status, body } = await t.anonymous.post("/auth/sso/start", {
        redirectUri,
        ...newPkce(),
      });
      expect([status, body.errors[0].field]).toEqual([422, "redirectUri"]);
    }
  });

  it("refuses a wrong state or verifier, a code used twice, and a stale attempt", async () => {
    const returned = await begin("manager");
    const refusal = async (body: object) => (await finish(body)).body.code;
    expect(await refusal({ ...returned, state: "other" })).toBe("sign_in_failed");
    expect(await refusal({ ...returned, ...newPkce() })).toBe("sign_in_failed");
    expect((await finish(returned)).status).toBe(200);
    expect(await refusal(returned)).toBe("sign_in_failed");
    expect(await refusal({ ...(await begin("manager")), code: returned.code })).toBe(
      "sign_in_failed",
    );

    const stale = await begin("manager");
    await t.advance(16 * MINUTE_MS);
    expect(await refusal(stale)).toBe("sign_in_failed");
  });

  it("answers 503 while the provider is down", async () => {
    const returned = await begin("manager");
    sso.setDown(true);
    expect((await finish(returned)).status).toBe(503);
  });

  it("keeps the token out of the database and the log", async () => {
    const token = await tokenOf("manager");
    await me(token);
    const stored = await t.platform.db.select().from(sessions);
    expect(JSON.stringify([stored, t.logLines])).not.toContain(token);
    for (const { refreshToken } of stored) expect(t.logLines.join()).not.toContain(refreshToken);
  });

  it("never grants another organization's facility, whatever the claims say", async () => {
    sso.changeAccount("other-org", { facility_ids: ["elsewhere", "north"] });
    expect((await me(await tokenOf("other-org"))).body.facilityIds).toEqual(["elsewhere"]);
  });
});

describe("a session", () => {
  it("ends at once on signing out", async () => {
    const token = await tokenOf("manager");
    expect((await me(token)).status).toBe(200);
    await t.withToken(token).post("/auth/sign-out");
    expect((await me(token)).status).toBe(401);
  });

  it("lasts 30 days from its last use", async () => {
    const token = await tokenOf("manager");
    for (const [days, status] of [
      [29, 200],
      [29, 200],
      [31, 401],
    ] as const) {
      await t.advance(days * DAY_MS);
      expect((await me(token)).status).toBe(status);
    }
  });

  it("lasts 12 hours with no refresh token", async () => {
    const token = await t.token("manager");
    await t.advance(11 * HOUR_MS);
    expect((await me(token)).status).toBe(200);
    await t.advance(2 * HOUR_MS);
    expect((await me(token)).status).toBe(401);
  });

  it("loses its access within 15 minutes of a deactivation", async () => {
    const token = await tokenOf("unassigned");
    sso.changeAccount("unassigned", { active: false });
    await t.advance(15 * MINUTE_MS + 1);
    expect((await me(token)).body.code).toBe("account_inactive");
  });

  it("ends when the provider revokes it", async () => {
    const token = await tokenOf("walker");
    sso.revoke("walker");
    await t.advance(16 * MINUTE_MS);
    expect((await me(token)).status).toBe(401);
  });

  it("is refreshed once, however many processes want it at the same moment", async () => {
    const token = await tokenOf("manager");
    await t.advance(16 * MINUTE_MS);
    const before = sso.refreshCount();
    const found = await Promise.all(Array.from({ length: 8 }, () => elsewhere(token)));
    expect(new Set(found.map(({ displayName }) => displayName))).toEqual(
      new Set(["Morgan Sample"]),
    );
    expect(sso.refreshCount()).toBe(before + 1);
  });

  it("outlives the provider by 72 hours, then waits for it to come back", async () => {
    const token = await tokenOf("manager");
    sso.setDown(true);
    await t.advance(71 * HOUR_MS);
    expect((await me(token)).status).toBe(200);
    await t.advance(2 * HOUR_MS);
    expect((await me(token)).status).toBe(503);
    sso.setDown(false);
    await t.advance(2 * MINUTE_MS);
    expect((await me(token)).status).toBe(200);
  });

  it("remembers a lost facility for 7 days", async () => {
    const token = await tokenOf("collector");
    sso.changeAccount("collector", { facility_ids: ["mesa"] });
    await t.advance(6 * DAY_MS);
    expect(await elsewhere(token)).toMatchObject({
      facilityIds: ["mesa"],
      formerFacilityIds: ["harbor"],
    });
    await t.advance(2 * DAY_MS);
    expect((await elsewhere(token)).formerFacilityIds).toEqual([]);
  });
});
