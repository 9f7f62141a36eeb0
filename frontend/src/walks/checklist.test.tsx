import { act, fireEvent, screen } from "expo-router/testing-library";
import { phone } from "@/testing/phone";
import { miss, see, tap, taps, type, walking, withGate } from "./testing/steps";

it("moves on with each answer, lets one be changed, and finishes after a summary", async () => {
  const app = await walking("Opening");
  expect(phone.awake).toBe(1);
  await taps("Pass", "N/A", "Pass", /Lights work/, "Pass");
  expect(phone.haptics).toHaveLength(4);
  await tap("Review and finish");
  see("3 Pass · 0 Fail · 0 N/A");
  await tap("Finish walk");

  expect(screen.getPathname()).toMatch(/^\/completed\//);
  expect(phone.awake).toBe(0);
  expect(await app.sent("walk.finish")).toHaveLength(1);
});

it("blocks Finish at a Fail until it has a note, and makes one task of it", async () => {
  const app = await walking("Opening");
  await taps("Fail", "Next unanswered", "Pass", "Pass", "Finish");
  expect(screen.getByTestId("checklist-highlighted")).toHaveTextContent(
    /Gate.*Add a note or photo/,
  );

  await tap("Type");
  await type("Note", "Motor hums");
  await taps("Save note", "Make task", "Finish");
  see("Finish this walk?");
  miss("Make task");
  expect(await app.sent("task.create")).toMatchObject([{ fromItemId: "gate" }]);
});

it("leads from a failed item's task back to its walk", async () => {
  await walking("Opening");
  const walk = screen.getPathname();
  await taps("Fail", "Make task", "Back");
  await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Tasks" })));
  await taps(/^Failed: Gate/, /^Made during a walk/);
  expect(screen.getPathname()).toBe(walk);
});

it("asks a follow-up only while its item is a Fail", async () => {
  const followUps = [{ id: "hand", text: "Opens by hand", requiresPhotoOnFail: false }];
  await walking("Opening", { prepare: withGate({ followUps }) });
  await tap("Fail");
  see("Opens by hand");
  see("1/4");
  await tap("Pass");
  miss("Opens by hand");
  see("1/3");
});

it("says when a tap was not saved, and stays on the item", async () => {
  const app = await walking("Opening");
  app.disk.beforeStatement = (sql) => {
    if (sql.includes("INSERT")) throw new Error("database or disk is full");
  };
  await tap("Pass");
  see("That tap was not saved");
  see("0/3");

  app.disk.beforeStatement = () => undefined;
  await tap("Pass");
  miss("That tap was not saved");
  expect(await app.sent("walk.answer")).toMatchObject([{ itemId: "gate" }]);
});

it("reopens a walk whose Finish the server refused, with the reason", async () => {
  const app = await walking("Opening");
  const errors = [{ field: "body", message: "Not today" }];
  app.server.verdict = ({ type }) =>
    type === "walk.finish" ? { status: "rejected", errors } : undefined;
  await taps("Pass", "Pass", "Pass", "Finish", "Finish walk");
  await app.sync();
  await app.restart();
  see("Needs attention");
  await tap(/^Resume/);
  see("The server refused Finish");
  see("Not today");
});

it("starts in the walk that the app was killed in, but not in one that was left", async () => {
  const app = await walking("Opening");
  const walk = screen.getPathname();
  await tap("Pass");
  await app.restart();
  expect(screen.getPathname()).toBe(walk);

  await app.restart("/tasks");
  await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Home" })));
  await taps("Resume at item 2", "Back");
  await app.restart();
  expect(screen.getPathname()).toBe("/");
});

it("keeps a walk on Back, and discards it only after a confirmation", async () => {
  const app = await walking("Opening");
  await taps("Pass", "Back", "Resume at item 2");
  await taps("Walk options", "Discard walk", "Keep walking");
  expect(await app.sent("walk.discard")).toHaveLength(0);
  await taps("Discard walk", "Discard");
  expect(screen.getPathname()).toBe("/");
  miss("In progress");
  expect(await app.sent("walk.discard")).toHaveLength(1);
});
