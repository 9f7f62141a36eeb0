// What a phone build would ask for and allow, read from Expo's own introspection of the config.
import { execFile } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { beforeAll, expect, test } from "vitest";
import { dependencies } from "../../package.json";

const require = createRequire(import.meta.url);
const cwd = fileURLToPath(new URL("../..", import.meta.url));
const run = promisify(execFile);

async function introspect(settings: Record<string, string>) {
  const { stdout } = await run(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd,
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_DOTENV: "1",
        ...settings,
      },
    },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  return { config, plist: ios.infoPlist, manifest: android.manifest.manifest };
}

let release: Awaited<ReturnType<typeof introspect>>;

beforeAll(async () => {
  release = await introspect({
    WALKTHROUGH_SERVER: " https://walks.example.com/api/ ",
    WALKTHROUGH_BUILD: "7",
  });
});

test("takes the server's address however it is pasted", () => {
  expect(release.config.extra.server).toBe("https://walks.example.com");
});

test("numbers the build for both stores", () => {
  expect([release.plist.CFBundleVersion, release.config.android.versionCode]).toEqual(["7", 7]);
});

test("iOS asks for the camera, the microphone and speech, and says why", () => {
  const texts = Object.entries(release.plist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Walkthrough .*photos/),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Walkthrough .*dictate/),
    NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Walkthrough .*text/),
  });
});

/** Gradle merges these into the app's manifest, after the part that Expo can introspect. */
const askedByLibraries = () =>
  Object.keys(dependencies)
    .map((name) => join(cwd, "../node_modules", name, "android/src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, "utf8").match(/android\.permission\.\w+/g) ?? []);

test("Android asks only for what the app uses", () => {
  const asked = new Set(askedByLibraries());
  for (const { $ } of release.manifest["uses-permission"]) {
    if ($["tools:node"] === "remove") asked.delete($["android:name"]);
    else asked.add($["android:name"]);
  }
  expect([...asked].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "RECORD_AUDIO",
    "VIBRATE",
  ]);
});

test("a release build allows no plain http", async () => {
  expect(release.manifest.application[0].$["android:usesCleartextTraffic"]).toBe("false");
  expect(release.plist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  await expect(introspect({ WALKTHROUGH_SERVER: "http://walks.example.com" })).rejects.toThrow(
    "must be an https:// address",
  );
});

test("a development build may reach a server on the local network", async () => {
  const { plist } = await introspect({
    WALKTHROUGH_SERVER: "http://192.168.1.20:8080",
    WALKTHROUGH_DEVELOPMENT: "1",
  });
  expect(plist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

test("Android neither backs up tenant data nor copies it to a new phone", () => {
  expect(release.manifest.application[0].$).toMatchObject({
    "android:allowBackup": "false",
    // These rules copy preferences alone: no database and no file.
    "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
  });
});

// Introspection leaves out source files, so this runs the plugin on the one in Expo's template.
test("iOS keeps the documents folder out of backups", async () => {
  expect(release.config.plugins).toContain("./plugins/keep-data-private");
  const template = require.resolve("expo/package.json").replace("package.json", "template.tgz");
  const { stdout } = await run("tar", [
    "-xzOf",
    template,
    "package/ios/HelloWorld/AppDelegate.swift",
  ]);
  const { mods } = require("../../plugins/keep-data-private")({});
  const { modResults } = await mods.ios.appDelegate({
    modResults: { contents: stdout },
    modRequest: {},
  });
  expect(modResults.contents).toMatch(
    /didFinishLaunchingWithOptions[^}]+isExcludedFromBackup = true/,
  );
});
