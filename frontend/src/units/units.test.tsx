// Units, overlocks, holds and tasks on the phone presets, against the stand-in.
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";
import { renderApp } from "@/data/testing/render-app";
import { tap, tapText, type } from "./testing/steps";

it("combines a status filter with a search", async () => {
  await renderApp({ url: "/units" });
  await tap("Delinquent");
  await screen.findByText(/^2 of 6/);
  fireEvent.changeText(screen.getByLabelText("Search unit or tenant"), "103");
  await act(() => jest.advanceTimersByTimeAsync(200));
  await screen.findByText(/^1 of 6/);
  expect(screen.queryByText("102")).toBeNull();
});

it("narrows by size and by building, and says when nothing is left", async () => {
  await renderApp({ url: "/units" });
  await tap("Size and building");
  await tap("5×5");
  await tap("Show units");
  await screen.findByText(/^1 of 6/);
  await tap("5×5");
  await tap("B");
  await tap("Show units");
  await tap("Show all units");
  await screen.findByText(/^6 of 6/);
});

it.each([
  ["unavailable", /^Our server is down, data from /],
  ["offline", /^No connection, data from /],
] as const)("keeps the units while the server is %s, and says so", async (fault, banner) => {
  const app = await renderApp({ url: "/units" });
  app.server.set({ [fault]: true });
  await tap("Refresh");
  await screen.findByText(banner);
  await screen.findByText(/^6 of 6/);
});

it("shows an overlock as waiting, then red with the FMS's reason", async () => {
  const app = await renderApp({ url: "/units" });
  await tapText("102");
  await tap("Overlock");
  await screen.findByText("Balance: $145.00, 12 days late");
  await tap("Overlock");
  await screen.findByText("Waiting for FMS");

  await app.sync();
  app.server.settle(app.server.commands.at(-1)!.id, "rejected", "The tenant has paid");
  await app.sync();
  await screen.findByText("The tenant has paid");
});

it("calls a tenant, logs the contact, and blocks overlocks with a hold", async () => {
  await renderApp({ url: "/units" });
  await tapText("102");
  await tap("Call 555-0100");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:5550100");
  await tap("Log contact");
  await tap("No answer");
  await tap("Save contact");
  await screen.findByText("Call: No answer");

  await tap("Put on hold");
  await tap("Save hold");
  await screen.findByText("Reason is required");
  await tap("Bankruptcy");
  await tap("Save hold");
  await screen.findByText("This tenant is on hold: Bankruptcy");
  expect(screen.getByLabelText("Overlock")).toBeDisabled();
});

it("creates a unit's task offline, keeping what was typed through a refusal", async () => {
  const app = await renderApp({ as: "walker", url: "/units" });
  app.server.set({ offline: true });
  await tapText("102");
  await tap("Create task");
  await type("Description", "Bent");
  await type("Title", "x".repeat(121));
  await tap("Save task");
  await screen.findByText("Title must be 120 characters or fewer");
  await type("Title", "Fix the latch");
  await tap("Save task");
  await tapText("Fix the latch");
  await screen.findByText("Bent");
});

it("says why a facility has no tasks", async () => {
  await renderApp({ facility: "mesa", url: "/tasks" });
  await screen.findByText("Tasks are switched off at this facility");
});
