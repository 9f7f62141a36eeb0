// The phone that tests hold. Its switches and records stand behind the mocks in native-modules.tsx,
// and are reset before each test.
import type { ExpoSpeechRecognitionOptions } from "expo-speech-recognition";

type Listener = (event: any) => void;

const initial = () => ({
  keychain: new Map<string, string>(),
  /** How many keychain reads will throw, as they do on a locked iPhone. */
  lockedReads: 0,
  freeBytes: 8e9,
  imageCachesCleared: new Set<"memory" | "disk">(),
  /** `earlyShots` is how many shots throw because there is no frame yet. */
  camera: { granted: true, width: 4032, height: 3024, earlyShots: 0 },
  speech: {
    installed: true,
    granted: true,
    onDeviceLocales: ["en-US"],
    /** The options of the recognition in progress. */
    listening: null as ExpoSpeechRecognitionOptions | null,
  },
  /** Plays the person in the browser: gives the redirect's address, or null for closing it. */
  browser: (async () => null) as (url: string, redirectUri: string) => Promise<string | null>,
  canDial: true,
  opened: [] as string[],
  haptics: [] as string[],
  downloads: [] as { url: string; headers: Record<string, string> }[],
  shared: [] as { uri: string; mimeType?: string }[],
  awake: 0,
});

const listeners = new Map<string, Set<Listener>>();

export function subscribe(event: string, listener: Listener) {
  const set = listeners.get(event) ?? new Set();
  listeners.set(event, set.add(listener));
  return { remove: () => void set.delete(listener) };
}

export function emit(event: string, payload?: unknown) {
  [...(listeners.get(event) ?? [])].forEach((listener) => listener(payload));
}

export const phone = {
  ...initial(),
  /** Speaks into the microphone. A phrase that isn't final may still change. */
  say(transcript: string, isFinal = true) {
    emit("speech:result", { isFinal, results: [{ transcript, confidence: 1, segments: [] }] });
  },
  /** Ends the recognition from the system's side, with an error if one is named. */
  endSpeech(error?: string) {
    phone.speech.listening = null;
    if (error) emit("speech:error", { error, message: error });
    emit("speech:end", null);
  },
  hintNetwork: (online: boolean) =>
    emit("network", { isConnected: online, isInternetReachable: online }),
  comeToForeground: () => emit("app:change", "active"),
};

export function resetPhone() {
  Object.assign(phone, initial());
  listeners.clear();
}
