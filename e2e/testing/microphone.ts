// A stand-in for the browser's speech recogniser, which drives the app's real dictation library.
import type { BrowserContext } from "playwright-core";
import type { Phone } from "./phone";
import { until } from "./walk-steps";

/** For `prepare`. */
export const withMicrophone = (context: BrowserContext) =>
  context.addInitScript(`
    globalThis.SpeechRecognition = globalThis.webkitSpeechRecognition = class extends EventTarget {
      start() { globalThis.microphone = this; }
      stop() { this.abort(); }
      abort() { globalThis.microphone = undefined; this.dispatchEvent(new Event("end")); }
    };
    globalThis.hear = (type, fields) => microphone.dispatchEvent(Object.assign(new Event(type), fields));
  `);

async function hear(phone: Phone, type: string, fields: string) {
  await until(phone, "globalThis.microphone");
  await phone.page.evaluate(`hear("${type}", ${fields})`);
}

/** A phrase that is not final may still change. */
export function say(phone: Phone, transcript: string, isFinal = true) {
  const guesses = JSON.stringify([{ transcript, confidence: 1 }]);
  const result = `Object.assign(${guesses}, { isFinal: ${isFinal} })`;
  return hear(phone, "result", `{ resultIndex: 0, results: [${result}] }`);
}

export const failToHear = (phone: Phone, error: string) =>
  hear(phone, "error", JSON.stringify({ error, message: error }));
