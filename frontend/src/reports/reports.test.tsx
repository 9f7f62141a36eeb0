// A completed walk on the phone presets, against the stand-in.
import { screen } from "expo-router/testing-library";
import { renderApp } from "@/data/testing/render-app";
import { phone } from "@/testing/phone";
import { tap, tapText } from "@/units/testing/steps";

it("shows a walk finished offline, folds its trail, and shares its PDF once synced", async () => {
  const app = await renderApp({ as: "walker", url: "/walks" });
  await screen.findByText("No completed walks yet");
  app.server.set({ offline: true });
  const unitIds = app.server.units.slice(0, 6).map(({ id }) => id);
  const template = { facilityId: "north", templateId: "north-locks", templateVersion: 1 };
  const started = await app.store.submit("walk.start", { ...template, deviceTz: "UTC", unitIds });
  const walkId = started.ok ? started.value.id : "";
  for (const unitId of unitIds) await app.store.submit("walk.checkUnit", { walkId, unitId });
  await app.store.submit("walk.finish", { walkId });

  await tapText(/6 of 6 doors/);
  await screen.findByText("8 records to send");
  await tap("Audit trail");
  await tapText("Checked 6 doors, nothing wrong");
  await screen.findByText("Checked 101");
  expect(screen.getAllByText("Not sent yet").length).toBeGreaterThan(0);

  app.server.set({ offline: false });
  await app.sync();
  await tap("Summary");
  await screen.findByText("Synced");
  await tap("Download PDF");
  expect(phone.shared).toMatchObject([{ mimeType: "application/pdf" }]);
  await tap("Email report");
  await screen.findByText(/^No report recipients are set/);
});
