// Runs before every Jest file: puts the stand-ins in place of native modules, and resets the phone.
import { configure } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { AppState } from "react-native";
import { phone, resetPhone, subscribe } from "./phone";

const mockModules = () => jest.requireActual("./native-modules");

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@react-native-community/netinfo", () => mockModules().netInfo);
jest.mock("expo-camera", () => mockModules().camera);
jest.mock("expo-crypto", () => mockModules().crypto);
jest.mock("expo-haptics", () => mockModules().haptics);
jest.mock("expo-image", () => mockModules().image);
jest.mock("expo-image-manipulator", () => mockModules().imageManipulator);
jest.mock("expo-keep-awake", () => mockModules().keepAwake);
jest.mock("expo-secure-store", () => mockModules().secureStore);
jest.mock("expo-sharing", () => mockModules().sharing);
jest.mock("expo-web-browser", () => mockModules().webBrowser);
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  ...mockModules().linking,
}));
jest.mock("@/device/speech-module", () => ({
  speechModule: () =>
    jest.requireActual("./phone").phone.speech.installed ? mockModules().speech : null,
}));
jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const expoConfig = { scheme: "walkthrough", extra: { server: "https://walkthrough.test" } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// With nothing measured, FlashList draws every row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(80),
  };
});

// A ceiling for busy machines. A passing test never waits it out.
configure({ asyncUtilTimeout: 15_000 });

const download = File.downloadFileAsync;
File.downloadFileAsync = (url, destination, options) => {
  phone.downloads.push({ url, headers: options?.headers ?? {} });
  return download(url, destination, { ...options, signal: undefined });
};
Object.defineProperty(Paths, "availableDiskSpace", { get: () => phone.freeBytes });
AppState.addEventListener = (event, listener) => subscribe(`app:${event}`, listener);

beforeEach(() => {
  resetPhone();
  for (const folder of [Paths.document, Paths.cache]) {
    new Directory(folder).list().forEach((entry) => entry.delete());
  }
});
