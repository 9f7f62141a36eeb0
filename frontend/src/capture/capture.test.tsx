import { act, screen } from "expo-router/testing-library";
import { Linking } from "react-native";
import { phone } from "@/testing/phone";
import { miss, see, tap, taps, type, walking, withGate } from "@/walks/testing/steps";

const field = () => screen.getByLabelText("Note");

it("keeps every dictated phrase through an error, and saves the edited text as dictated", async () => {
  const app = await walking("Opening");
  await tap("Dictate");
  act(() => phone.say("Gate sticks."));
  act(() => phone.say("Needs greese", false));
  expect(field()).toHaveDisplayValue("Gate sticks. Needs greese");
  act(() => phone.endSpeech("network"));
  expect(field()).toHaveDisplayValue("Gate sticks. Needs greese");

  await type("Note", "Gate sticks. Needs grease");
  await tap("Save note");
  expect(await app.sent("note.add")).toMatchObject([
    { itemId: "gate", text: "Gate sticks. Needs grease", source: "dictated" },
  ]);
});

it("refuses a note that is too long without cutting it, and keeps it through a kill", async () => {
  const app = await walking("Opening");
  const long = "x".repeat(2001);
  await taps("Pass", "Type");
  await type("Note", long);
  await tap("Save note");
  see("Note must be 2,000 characters or fewer");

  await app.restart();
  expect(field()).toHaveDisplayValue(long);
  await taps("Close", "Pass", "Pass", "Finish");
  see("Save or discard this note, then finish");
});

it("rewords a saved note, keeping a half-made edit through a kill, and then removes it", async () => {
  const app = await walking("Opening");
  await taps("Fail", "Type");
  await type("Note", "Motor bums");
  await taps("Save note", "Edit note");
  expect(field()).toHaveDisplayValue("Motor bums");
  await type("Note", "");
  await tap("Save note");
  see("Note is required");
  await type("Note", "Motor hums");

  await app.restart();
  await tap("Save note");
  see("Motor hums");
  miss("Motor bums");
  expect(await app.sent("note.edit")).toMatchObject([{ text: "Motor hums" }]);

  await taps("Remove note", "Remove", "Finish");
  see("Add a note or photo");
  await app.sync();
  expect(app.server.all("note")).toMatchObject([{ removed: true }]);
});

it("explains a denied camera and microphone, and takes a typed note in place of the photo", async () => {
  const app = await walking("Opening", { prepare: withGate({ requiresPhotoOnFail: true }) });
  phone.camera.granted = phone.speech.granted = false;
  await taps("Fail", "Photo");
  see("Camera access is off");
  await taps("Open settings", "Done", "Dictate");
  expect(Linking.openSettings).toHaveBeenCalled();
  see("Microphone access is off");

  await type("Note", "Stuck half open");
  await taps("Save note", "Next unanswered", "Pass", "Pass", "Finish", "Finish walk");
  expect(await app.sent("note.add")).toMatchObject([{ source: "typed" }]);
  expect(await app.sent("walk.finish")).toMatchObject([{ cameraDenied: true }]);
});

it("never calls a photo saved when it is not", async () => {
  const app = await walking("Opening");
  await tap("Photo");
  app.disk.beforeStatement = (sql) => {
    if (sql.includes("INSERT")) throw new Error("database or disk is full");
  };
  await tap("Take photo");
  expect(screen.getByRole("alert")).toBeOnTheScreen();
  expect(screen.queryByText(/photo saved/)).toBeNull();

  app.disk.beforeStatement = () => undefined;
  await tap("Take photo");
  see("1 photo saved on device");
});
