// The phone app's identity, permissions and build settings. docs/phone.md lists the settings.
import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";

const GROUND = "#07070F";
const MICROPHONE = "Walkthrough uses the microphone only while you dictate a note.";

const appId = process.env.WALKTHROUGH_APP_ID ?? "com.example.walkthrough";
const development = process.env.WALKTHROUGH_DEVELOPMENT === "1";

function serverAddress(): string | undefined {
  const address = process.env.WALKTHROUGH_SERVER?.trim();
  // The web build needs none, since it talks to the server that serves it.
  if (!address && !process.argv.includes("prebuild")) return undefined;
  if (!address) throw new Error("Set WALKTHROUGH_SERVER to your server's https:// address.");
  const protocol = URL.parse(address)?.protocol;
  if (protocol !== "https:" && !(development && protocol === "http:")) {
    throw new Error(`WALKTHROUGH_SERVER must be an https:// address, not "${address}".`);
  }
  return address.replace(/(\/api)?\/*$/, "");
}

/** The stores take each number only once. */
function buildNumber(): number {
  const text = process.env.WALKTHROUGH_BUILD?.trim() || "1";
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new Error(`WALKTHROUGH_BUILD must be a whole number from 1, not "${text}".`);
}

const config: ExpoConfig = {
  name: "Walkthrough",
  slug: "walkthrough",
  scheme: "walkthrough",
  version,
  icon: "./assets/icon.png",
  orientation: "default",
  userInterfaceStyle: "automatic",
  backgroundColor: GROUND,
  updates: { enabled: false },
  experiments: { typedRoutes: true },
  extra: { server: serverAddress() },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber()),
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: development,
      },
    },
  },
  android: {
    package: appId,
    versionCode: buildNumber(),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: GROUND,
    },
    // The template and our libraries ask for these, and we use none of them.
    blockedPermissions: [
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "ACCESS_WIFI_STATE",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: GROUND },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: GROUND },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-camera",
      {
        cameraPermission: "Walkthrough uses the camera for photos of units and checklist items.",
        // Both plugins write this text, and the later one would win.
        microphonePermission: MICROPHONE,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: MICROPHONE,
        speechRecognitionPermission: "Walkthrough turns the notes that you dictate into text.",
      },
    ],
    "./plugins/keep-data-private",
  ],
};

export default config;
