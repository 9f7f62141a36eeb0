// Settings on the phone presets, against the stand-in.
import { screen } from "expo-router/testing-library";
import { renderApp } from "@/data/testing/render-app";
import { tap, tapText, type } from "@/units/testing/steps";

const url = "/more";

it("shows staff their name, facility and sync state, and nothing of a manager's", async () => {
  const app = await renderApp({ as: "walker", url });
  for (const text of ["Wren Sample", "Sample Storage North", "Auto-email off"]) {
    await screen.findByText(text);
  }
  expect(screen.queryByText(/Templates|Facility settings|recipients/)).toBeNull();

  app.server.set({ offline: true });
  await app.store.submit("task.create", { facilityId: "north", title: "Sweep" });
  expect(screen.getByTestId("settings-sync")).toHaveTextContent(/Records to send1/);
  app.server.set({ offline: false });
  await tap("Sync now");
  expect(screen.getByTestId("settings-sync")).toHaveTextContent(/Records to send0/);
});

it("gives a facility its own recipients with no signal, and refuses an eleventh", async () => {
  const app = await renderApp({ url });
  app.server.set({ offline: true });
  await tapText("This facility's reports");
  await tap("Use the organization's default");
  await tap("Auto-email");
  await type("Recipients", Array.from({ length: 11 }, (_, n) => `a${n}@example.com`).join(";"));
  await tap("Save settings");
  await screen.findByText("A report can have at most 10 recipients");
  await type("Recipients", "Jo <JO@example.com>");
  await tap("Save settings");
  await screen.findByText("jo@example.com");

  app.server.set({ offline: false });
  await app.sync();
  const settings = { reportRecipients: ["jo@example.com"], autoEmail: true };
  expect(app.server.commands).toMatchObject([{ data: { scope: "facility", settings } }]);
});

it("takes only a whole number of days before an overlock", async () => {
  await renderApp({ url });
  await tapText("Facility settings");
  for (const typed of ["ten", "1.5", "1e1", "0x10"]) {
    await type("Days late before an overlock", typed);
    await tap("Save settings");
    await screen.findByText(/whole number/);
  }
  await type("Days late before an overlock", " 30 ");
  await tap("No lock");
  await tap("Save settings");
  await screen.findByText(/no lock\s+Overlock after 30 days/);
});
