// No word that was heard is lost, and a phone that can't listen says why.
import { act, renderHook } from "@testing-library/react-native";
import { phone } from "@/testing/phone";
import { useDictation } from "./dictation";

const locale = Intl.DateTimeFormat().resolvedOptions().locale;

async function dictate() {
  const phrases: string[] = [];
  const hook = renderHook(() => useDictation((phrase) => phrases.push(phrase)));
  const start = () => act(async () => hook.result.current.start());
  await start();
  return { phrases, start, ...hook };
}

test("keeps both phrases across a pause and an error", async () => {
  const { phrases, start, result } = await dictate();
  act(() => phone.say("Gate is"));
  act(() => phone.endSpeech());
  await start();
  act(() => phone.say("stuck open", false));
  expect(result.current.partial).toBe("stuck open");
  act(() => phone.endSpeech("network"));
  expect(phrases).toEqual(["Gate is", "stuck open"]);
  expect(result.current).toMatchObject({ listening: false, partial: "", problem: "failed" });
});

test("stopping in the middle of a phrase keeps it, once", async () => {
  const { phrases, result } = await dictate();
  act(() => phone.say("Light out", false));
  act(() => void result.current.stop());
  act(() => phone.say("Light out"));
  expect(phrases).toEqual(["Light out"]);
  expect(result.current.problem).toBeNull();
  expect(phone.speech.listening).toBeNull();
});

test.each([
  [[locale], true],
  [[], false],
])("with the languages %j installed, on-device is %s", async (installed, onDevice) => {
  phone.speech.onDeviceLocales = installed;
  await dictate();
  expect(phone.speech.listening?.requiresOnDeviceRecognition).toBe(onDevice);
});

test.each([
  [{ granted: false }, "denied"],
  [{ installed: false }, "unavailable"],
])("%j gives the reason %s", async (speech, problem) => {
  Object.assign(phone.speech, speech);
  const { result } = await dictate();
  expect(result.current).toMatchObject({ listening: false, problem });
});

test("leaving the screen turns the microphone off", async () => {
  const { unmount } = await dictate();
  expect(phone.speech.listening).not.toBeNull();
  unmount();
  expect(phone.speech.listening).toBeNull();
});
