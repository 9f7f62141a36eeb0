// The template editor on the phone presets, against the stand-in.
import { screen } from "expo-router/testing-library";
import { renderApp } from "@/data/testing/render-app";
import { tap, tapText, type } from "@/units/testing/steps";
import { movedTo, settled, stepped } from "./item-order";

const url = "/template/north-opening";

it("keeps an edit through a failed save and a kill, then saves it", async () => {
  const app = await renderApp({ url });
  app.server.set({ offline: true });
  await tap("Add item");
  await tap("Done");
  await screen.findByText("Item text is required");
  await type("Item text", "Till is locked");
  await tap("Done");
  await tap("Save template");
  expect(screen.queryByText(/^Version 2/)).toBeNull();

  app.server.set({ offline: false });
  await app.restart(url);
  await tapText(/^Continue/);
  await screen.findByText("Not saved yet · kept on this phone");
  await tap("Save template");
  await screen.findByText(/^Version 2/);
  expect(app.server.templates.at(-1)!.items.at(-1)!.text).toBe("Till is locked");
});

it("copies a template to another facility, retires it and restores it", async () => {
  const { server } = await renderApp({ url });
  await tap("More actions");
  await tapText("Copy to other facilities");
  await tap("Sample Storage Mesa");
  await tap("Copy");
  expect(server.templates.at(-1)).toMatchObject({ facilityId: "mesa", name: "Opening" });

  await tap("More actions");
  await tapText("Retire");
  await tap("Retire");
  expect(server.templates.at(-1)).toMatchObject({ id: "north-opening", active: false });
  await tap("Restore");
  expect(server.templates.at(-1)).toMatchObject({ version: 3, active: true });
});

it("keeps each section in one piece as items move", () => {
  const items = (line: string) =>
    line
      .split(" ")
      .map(([section, id]) => ({ id: id!, text: "", section, requiresPhotoOnFail: false }));
  expect(stepped(items("A1 A2 B3"), 2, -1)).toEqual(items("A1 A2 A3"));
  expect(movedTo(items("A1 A2 B3"), 0, 2)).toEqual(items("A2 B3 B1"));
  expect(settled(items("A1 B2 A3 B4"), 1)).toEqual(items("A1 A3 B4 B2"));
  expect(settled(items("A1 C2 A3 B4"), 1)).toEqual(items("A1 A3 C2 B4"));
});

it("makes a section of the one heading that is pasted into a named template", async () => {
  const { server } = await renderApp({ url });
  await tap("Paste");
  await type("Checklist", "Roof:\n- No leaks\n- Gutters are clear");
  await tap("Add 2 items");
  await tap("Save template");
  const { name, items } = server.templates.at(-1)!;
  expect(name).toBe("Opening");
  expect(items.map(({ section }) => section).slice(-2)).toEqual(["Roof", "Roof"]);
});

it("shows an item that is added during a search, though it does not match", async () => {
  await renderApp({ url });
  await tap("Paste");
  await type("Checklist", Array.from({ length: 20 }, (_, n) => `- Lamp ${n} works`).join("\n"));
  await tap("Add 20 items");
  await type("Search items", "no such words");
  await screen.findByText("No item has those words.");
  await tap("Add item");
  await type("Item text", "Till is locked");
  await tap("Done");
  expect(screen.queryByText("No item has those words.")).toBeNull();
  expect(screen.getByLabelText("Search items").props.value).toBe("");
});
