// The browser's speech recogniser, behind the same interface as the phone's.
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import type * as native from "./speech-module";

export const speechModule: typeof native.speechModule = () => ExpoSpeechRecognitionModule;
