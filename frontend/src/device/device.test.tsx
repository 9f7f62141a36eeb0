// The phone's side of sign-in, the network, calls and sharing.
import NetInfo from "@react-native-community/netinfo";
import { createHash } from "node:crypto";
import { phone } from "@/testing/phone";
import { onNetworkHint } from "./network";
import { paletteSetting } from "./palette-setting";
import { callNumber } from "./phone-call";
import { createPkce } from "./pkce";
import { downloadAndShare } from "./share";
import { openSso } from "./sso";
import { tokenStore } from "./token";

test("a locked keychain is not taken for a sign-out, and does not stop the app", async () => {
  await tokenStore.write("secret");
  phone.lockedReads = 2;
  expect(paletteSetting.read()).toBeNull();
  await expect(tokenStore.read()).rejects.toThrow();
  expect(await tokenStore.read()).toBe("secret");
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

test("each sign-in has its own proof, in the form that providers require", async () => {
  const { verifier, challenge } = await createPkce();
  expect(verifier).toMatch(/^[\w-]{43}$/);
  expect(challenge).toBe(createHash("sha256").update(verifier).digest("base64url"));
  expect((await createPkce()).verifier).not.toBe(verifier);
});

test("the browser hands back the provider's answer, or nothing when closed", async () => {
  const start = async () => "https://sso.test/authorize";
  expect(await openSso(start)).toBeNull();
  phone.browser = async (_url, redirectUri) => `${redirectUri}?code=a%2Fb&state=s#_`;
  const answer = await openSso(start);
  expect([answer?.get("code"), answer?.get("state")]).toEqual(["a/b", "s"]);
});

test("the network probe asks our own server, and a change is reported once", () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://walkthrough.test/api/health" }),
  );
  const hints: boolean[] = [];
  onNetworkHint((online) => hints.push(online));
  [false, false, true, true, true].forEach(phone.hintNetwork);
  expect(hints).toEqual([false, true]);
});

test.each([
  ["(555) 010-0199", "tel:5550100199"],
  [" +1 555.010.0199 Ext. 12", "tel:+15550100199,12"],
  ["555-0100 x7", "tel:5550100,7"],
])("dials %s", async (number, url) => {
  expect(await callNumber(number)).toBe(true);
  expect(phone.opened).toEqual([url]);
});

test("says when a number can't be called", async () => {
  expect(await callNumber("none")).toBe(false);
  phone.canDial = false;
  expect(await callNumber("555-0100")).toBe(false);
});

test("a report is fetched with the token and shared, whatever its name holds", async () => {
  const url = "https://walkthrough.test/api/reports/1/pdf";
  await downloadAndShare({
    url,
    token: "t",
    fileName: "../A/B #1.pdf",
    mimeType: "application/pdf",
  });
  expect(phone.downloads).toEqual([{ url, headers: { Authorization: "Bearer t" } }]);
  expect(phone.shared).toEqual([
    { uri: expect.stringMatching(/\/downloads\/[^/]+\.pdf$/), mimeType: "application/pdf" },
  ]);
});
