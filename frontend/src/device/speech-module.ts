// The speech recogniser, or null in a build without it, such as Expo Go. The library's own entry
// throws on import there, so the native module is looked up by name.
import { requireOptionalNativeModule } from "expo";
import type { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

export function speechModule(): typeof ExpoSpeechRecognitionModule | null {
  return requireOptionalNativeModule("ExpoSpeechRecognition");
}
