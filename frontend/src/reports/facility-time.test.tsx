// The phone's own zone decides nothing that a screen shows.
import { screen } from "expo-router/testing-library";
import { renderApp } from "@/data/testing/render-app";

it("lists a Phoenix walk at Phoenix's time and date, on the night that New York's clocks change", async () => {
  await renderApp({
    url: "/walks",
    async prepare({ server, store }) {
      server.facilities[0]!.timezone = "America/Phoenix";
      jest.setSystemTime(new Date("2027-03-14T06:30:00Z"));
      const start = { facilityId: "north", templateId: "north-opening", templateVersion: 1 };
      const started = await store.submit("walk.start", { ...start, deviceTz: "America/New_York" });
      const walkId = started.ok ? started.value.id : "";
      for (const itemId of ["gate", "lights", "office"]) {
        await store.submit("walk.answer", { walkId, itemId, result: "pass" });
      }
      await store.submit("walk.finish", { walkId });
      jest.setSystemTime(new Date("2027-03-17T12:00:00Z"));
    },
  });
  expect(await screen.findByText(/Mar 13.*11:30 PM/)).toBeOnTheScreen();
});
