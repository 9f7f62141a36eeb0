// Android's Back never loses work in a walk.
import { act, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Modal } from "react-native";
import { phone } from "@/testing/phone";
import { miss, see, tap, taps, type, walking } from "./testing/steps";

/** As the system delivers it: to the modal window on top, or with none, to the navigator. */
const back = () =>
  act(async () => {
    const window = screen.UNSAFE_queryAllByType(Modal).at(-1);
    if (window) window.props.onRequestClose();
    else DeviceEventEmitter.emit("hardwareBackPress", {});
  });

it("keeps a typed note with the phrase still being spoken, then leaves the walk at its item", async () => {
  const app = await walking("Opening");
  await taps("Pass", "Type");
  await type("Note", "North side:");
  await tap("Dictate");
  act(() => phone.say("gutter is loose", false));
  await back();
  expect(phone.speech.listening).toBeNull();
  see("Note not saved yet");

  await back();
  await taps("Resume at item 2", "Type", "Discard note");
  await back();
  miss("Discard your changes?");
  await tap("Save note");
  expect(await app.sent("walk.answer")).toMatchObject([{ result: "pass" }]);
  expect(await app.sent("note.add")).toMatchObject([{ text: "North side: gutter is loose" }]);
});

it("keeps a photo from its preview, and one that the camera is still taking", async () => {
  await walking("Opening");
  await taps("Photo", "Take photo");
  await back();
  expect(screen.getAllByLabelText(/^Photo \d, /)).toHaveLength(1);

  // With no frame yet, the shot takes half a second.
  phone.camera.earlyShots = 5;
  await taps("Photo", "Take photo");
  await back();
  expect(screen.getByTestId("camera-view")).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByTestId("camera-view")).toBeNull();
  expect(screen.getAllByLabelText(/^Photo \d, /)).toHaveLength(2);
});

it("keeps what was typed in the lock check's sheets, and closes one sheet at a time", async () => {
  await walking("Lock check");
  await taps("No lock", "Jump to…", "Door not on the list");
  await type("Door number", "Z-9");
  await back();
  await tap("Door not on the list");
  expect(screen.getByLabelText("Door number")).toHaveDisplayValue("Z-9");
  await back();
  await back();

  await tap("Finish");
  await type("Reason for unchecked doors", "Ice");
  await back();
  await back();
  await taps(/^Resume at /, "Finish");
  expect(screen.getByLabelText("Reason for unchecked doors")).toHaveDisplayValue("Ice");
});
