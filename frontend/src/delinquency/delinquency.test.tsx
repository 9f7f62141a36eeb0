// The delinquency queue and holds on the phone presets, against the stand-in.
import { screen } from "expo-router/testing-library";
import { renderApp } from "@/data/testing/render-app";
import { tap, tapText } from "@/units/testing/steps";

const url = "/delinquency";
const row = (index: number) => screen.getAllByTestId("delinquency-row")[index];

it("puts the shut-out first, then the latest, and takes the overlock off with no signal", async () => {
  const app = await renderApp({ url });
  app.server.set({ offline: true });
  await screen.findByText("Past due · 2 · $435.00");
  expect(row(0)).toHaveTextContent(/^104 .*Remove overlock/);
  expect(row(1)).toHaveTextContent(/^103 .*40 days late/);
  expect(row(2)).toHaveTextContent(/^102 .*12 days late/);

  await tap("Remove overlock");
  await screen.findByText("Remove the overlock from 104?");
  await tap("Remove overlock");
  expect(screen.getAllByTestId("delinquency-row")).toHaveLength(2);
  app.server.set({ offline: false });
  await app.sync();
  expect(app.server.commands).toMatchObject([{ data: { type: "remove_overlock" } }]);
});

it("shows the last contact on its own row", async () => {
  await renderApp({ url });
  await tap("Log contact");
  await tap("In person");
  await tap("Promised to pay");
  await tap("Save contact");
  expect(row(2)).toHaveTextContent(/Last contact .*In person: Promised to pay/);
  expect(row(1)).toHaveTextContent(/Not contacted yet/);
});

it.each([
  ["manager", true],
  ["collector", false],
] as const)("lets a %s set a hold. Clear hold is offered: %s", async (as, clears) => {
  await renderApp({ as, url });
  await tapText(/^102/);
  await tap("Put on hold");
  await tap("Military service");
  await tap("Save hold");
  await screen.findByText("On hold: Military service");
  expect(screen.queryByLabelText("Clear hold") !== null).toBe(clears);
});

it("shows no late tenant to someone without the permission", async () => {
  await renderApp({ as: "walker", url });
  await screen.findByText("Your administrator can change this.");
  expect(screen.queryByText(/Tenant 102/)).toBeNull();
});
