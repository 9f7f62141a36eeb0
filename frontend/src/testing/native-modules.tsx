// Stand-ins for native modules, shaped by each library's types and source, and steered by `phone`.
import { File, Paths } from "expo-file-system";
import { createHash, randomBytes, randomUUID } from "node:crypto";
import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";
import { emit, phone, subscribe } from "./phone";

function readKeychain(key: string) {
  if (phone.lockedReads > 0) {
    phone.lockedReads -= 1;
    throw new Error("User interaction is not allowed.");
  }
  return phone.keychain.get(key) ?? null;
}

export const secureStore = {
  getItem: readKeychain,
  getItemAsync: async (key: string) => readKeychain(key),
  setItemAsync: async (key: string, value: string) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  CryptoEncoding: { BASE64: "base64", HEX: "hex" },
  randomUUID,
  getRandomBytesAsync: async (count: number) => new Uint8Array(randomBytes(count)),
  digestStringAsync: async (algorithm: string, text: string, { encoding }: any) =>
    createHash(algorithm).update(text).digest(encoding),
};

/** A picture is a file in the cache that holds its own size, as JSON. */
function writePicture(folder: string, picture: { width: number; height: number }) {
  const file = new File(Paths.cache, folder, `${randomUUID()}.jpg`);
  file.parentDirectory.create({ idempotent: true });
  file.write(JSON.stringify(picture));
  return { uri: file.uri, ...picture };
}

/** The address of a fresh shot, as the camera would leave it. */
export function takeShot(): string {
  const { width, height } = phone.camera;
  return writePicture("Camera", { width, height }).uri;
}

const cameraPermission = async () => ({ granted: phone.camera.granted });

export const camera = {
  Camera: {
    requestCameraPermissionsAsync: cameraPermission,
    getCameraPermissionsAsync: cameraPermission,
  },
  CameraView({ ref, onCameraReady }: any) {
    useImperativeHandle(ref, () => ({
      async takePictureAsync() {
        if (phone.camera.earlyShots-- > 0) {
          throw Object.assign(new Error("Camera is not ready"), { code: "ERR_CAMERA_NOT_READY" });
        }
        return { uri: takeShot() };
      },
    }));
    useEffect(() => void onCameraReady?.(), [onCameraReady]);
    return <View testID="camera-view" />;
  },
};

export const imageManipulator = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(uri: string) {
      let resize: { width?: number; height?: number } = {};
      return {
        resize: (size: typeof resize) => void (resize = size),
        release() {},
        async renderAsync() {
          const { width, height } = JSON.parse(await new File(uri).text());
          const scale = resize.width ? resize.width / width : (resize.height ?? height) / height;
          const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
          return {
            ...size,
            release() {},
            saveAsync: async () => writePicture("ImageManipulator", size),
          };
        },
      };
    },
  },
};

export const image = {
  Image: Object.assign((props: any) => <View accessible {...props} />, {
    clearMemoryCache: async () => Boolean(phone.imageCachesCleared.add("memory")),
    clearDiskCache: async () => Boolean(phone.imageCachesCleared.add("disk")),
  }),
};

export const speech = {
  isRecognitionAvailable: () => true,
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: async () => ({ installedLocales: phone.speech.onDeviceLocales }),
  requestPermissionsAsync: async () => ({ granted: phone.speech.granted }),
  addListener: (event: string, listener: any) => subscribe(`speech:${event}`, listener),
  start: (options: any) => void (phone.speech.listening = options),
  abort() {
    phone.speech.listening = null;
    emit("speech:error", { error: "aborted", message: "Aborted" });
    emit("speech:end", null);
  },
};

export const webBrowser = {
  maybeCompleteAuthSession: () => ({ type: "failed", message: "Not supported on this platform" }),
  async openAuthSessionAsync(url: string, redirectUri: string) {
    const redirect = await phone.browser(url, redirectUri);
    return redirect === null ? { type: "cancel" } : { type: "success", url: redirect };
  },
};

export const linking = {
  createURL: (path: string) => `walkthrough://${path}`,
  resolveScheme: () => "walkthrough",
  addEventListener: () => ({ remove() {} }),
  openSettings: async () => void phone.opened.push("app-settings:"),
  async openURL(url: string) {
    if (!phone.canDial) throw new Error(`Unable to open URL: ${url}`);
    phone.opened.push(url);
  },
};

export const haptics = {
  NotificationFeedbackType: { Success: "success", Error: "error" },
  ImpactFeedbackStyle: { Light: "light" },
  notificationAsync: async (type: string) => void phone.haptics.push(type),
  impactAsync: async (style: string) => void phone.haptics.push(style),
};

export const keepAwake = {
  useKeepAwake() {
    useEffect(() => {
      phone.awake += 1;
      return () => void (phone.awake -= 1);
    }, []);
  },
};

export const sharing = {
  async shareAsync(uri: string, { mimeType }: any) {
    if (!new File(uri).exists) throw new Error(`No file at ${uri}`);
    phone.shared.push({ uri, mimeType });
  },
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener: (listener: any) => subscribe("network", listener).remove,
};
