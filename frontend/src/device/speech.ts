// One stretch of listening, from asking for the microphone to the last word.
import type { ExpoSpeechRecognitionErrorCode } from "expo-speech-recognition";
import { speechModule } from "./speech-module";

export type SpeechProblem = "denied" | "unavailable" | "no_speech" | "failed";

interface Listener {
  /** The phrase so far. It may still change until `final`. */
  onWords(text: string, final: boolean): void;
  onEnd(problem: SpeechProblem | null): void;
}

type Recogniser = NonNullable<ReturnType<typeof speechModule>>;

const PROBLEMS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem | null>> = {
  aborted: null,
  "not-allowed": "denied",
  "no-speech": "no_speech",
  "speech-timeout": "no_speech",
  "service-not-allowed": "unavailable",
  "language-not-supported": "unavailable",
};

/** Returns a function that stops listening. Nothing is reported after it, or after `onEnd`. */
export function listen({ onWords, onEnd }: Listener): () => void {
  const recogniser = speechModule();
  const subscriptions: { remove(): void }[] = [];
  let open = true;

  function close() {
    open = false;
    if (subscriptions.length === 0) return;
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    recogniser?.abort();
  }

  function end(problem: SpeechProblem | null) {
    if (!open) return;
    close();
    onEnd(problem);
  }

  async function begin() {
    if (!recogniser?.isRecognitionAvailable()) return end("unavailable");
    if (!(await recogniser.requestPermissionsAsync()).granted) return end("denied");
    const lang = Intl.DateTimeFormat().resolvedOptions().locale;
    const requiresOnDeviceRecognition = await worksOnDevice(recogniser, lang);
    if (!open) return;
    subscriptions.push(
      recogniser.addListener("result", ({ results, isFinal }) => {
        if (open) onWords(results[0]?.transcript.trim() ?? "", isFinal);
      }),
      recogniser.addListener("error", ({ error }) => {
        const problem = PROBLEMS[error];
        end(problem === undefined ? "failed" : problem);
      }),
      recogniser.addListener("end", () => end(null)),
    );
    recogniser.start({
      lang,
      requiresOnDeviceRecognition,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
  }

  begin().catch(() => end("failed"));
  return close;
}

/** On-device recognition needs no signal and keeps the audio private, but needs the language. */
async function worksOnDevice(recogniser: Recogniser, lang: string): Promise<boolean> {
  if (!recogniser.supportsOnDeviceRecognition()) return false;
  return recogniser
    .getSupportedLocales({ androidRecognitionServicePackage: "com.google.android.as" })
    .then(
      ({ installedLocales }) => installedLocales.includes(lang),
      () => false,
    );
}
