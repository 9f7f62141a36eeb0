import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";
import { loadConfig } from "./load-config";

const GOOD = `
publicUrl: https://walks.example/
sso: { issuer: "https://sso.example/", clientId: app, clientSecret: "\${SECRET}" }
smtp: { host: mail.example, from: reports@example.com }
organizations:
  - id: acme
    name: Acme
    ssoEnabled: true
    connections:
      - { id: rest, type: fmsB, url: "https://fms.example", consumerKey: "\${SECRET}", consumerSecret: "\${SECRET}" }
    facilities:
      - { id: north, name: North, connection: rest, fmsFacilityRef: "007", timezone: America/Chicago }
`;

const folder = await mkdtemp(join(tmpdir(), "walkthrough-test-"));
afterAll(() => rm(folder, { recursive: true }));

async function load(text: string, env: Record<string, string> = { SECRET: "hush" }) {
  await writeFile(join(folder, "site.yaml"), text);
  return loadConfig(join(folder, "site.yaml"), env);
}

it("reads a minimal file with safe defaults, even as Notepad saves it", async () => {
  expect(await load(`\ufeff${GOOD.replaceAll("\n", "\r\n")}`)).toMatchObject({
    publicUrl: "https://walks.example",
    host: "127.0.0.1",
    dataDir: join(folder, "data"),
    sso: { issuer: "https://sso.example/", clientSecret: "hush" },
    smtp: { security: "starttls" },
  });
});

it.each([
  [
    "America/Chicago",
    "CST",
    "organizations[acme].facilities[north].timezone: Give an IANA time zone",
  ],
  ['"007"', "007", "facilities[north].fmsFacilityRef: Must be text. Put it in quotes."],
  [
    "connection: rest",
    "connection: soap",
    "connection: Name one of this organization's connections: rest.",
  ],
  ["timezone:", "buildingPattern: '(', timezone:", "buildingPattern: Give a regular expression"],
  ["    ssoEnabled: true\n", "", "organizations[acme].ssoEnabled: Missing. Add it."],
  ["clientId:", "scope: x, clientId:", 'sso: There is no setting "scope".'],
  [
    'clientSecret: "${SECRET}"',
    "clientSecret: hunter2",
    "sso.clientSecret: Keep secrets out of this file",
  ],
  ['clientSecret: "${SECRET}"', 'clientSecret: "${UNSET}"', "Set the environment variable UNSET."],
  ["https://sso", "http://sso", "sso.issuer: Use https"],
  ["https://fms", "http://fms", "connections[rest].url: Use https"],
  ["host: mail", "security: none, host: mail", "smtp.security: Use starttls or tls"],
  ["walks.example/", "walks.example/app", "publicUrl: Give the address of a whole site"],
  [
    "organizations:",
    "organizations:\n  - { id: acme, name: A, ssoEnabled: true }",
    "id: Already in use",
  ],
  ["ssoEnabled: true", "ssoEnabled: yes", "ssoEnabled: Write true or false."],
  ["smtp:", "dataDir: ~/walks\nsmtp:", "dataDir: Write the folder in full"],
  ["    name: Acme", "\tname: Acme", "at line 7"],
])("names the entry and the fix, in one line, when %j becomes %j", async (good, bad, complaint) => {
  const { message } = await load(GOOD.replace(good, () => bad)).then(
    () => new Error("Accepted"),
    (error) => error,
  );
  expect(message).toContain(complaint);
  expect(message).not.toMatch(/\n|hunter2/);
});

it("refuses a database password that would be read as the host, without showing it", async () => {
  const at = (DATABASE_URL: string) => load(GOOD, { SECRET: "hush", DATABASE_URL });
  for (const password of ["hunter/2", "hunter#2", "a@hunter/2"]) {
    await expect(at(`postgres://me:${password}@db/walks`)).rejects.toThrow(
      /^(?!.*hunter).*percent-encoded/,
    );
  }
  for (const url of ["postgres://me:a%2Fb@db/walks?user=a@b", "postgresql:///walks?host=/run"]) {
    expect(await at(url)).toMatchObject({ databaseUrl: url });
  }
});
