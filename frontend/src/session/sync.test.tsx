// What a person sees of sending, and what they can do when it goes wrong.
import { act, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "@/data/testing/render-app";
import { phone } from "@/testing/phone";
import { aTask, tap } from "./testing/steps";

const OUTAGE = "Service unavailable, saved on device.";
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

test("the capsule counts what is waiting, and Sync now sends it", async () => {
  const app = await renderApp();
  app.server.set({ offline: true });
  await app.store.submit("task.create", aTask);
  await tap("Sync status: Offline · 1 to send");
  app.server.set({ offline: false });
  await tap("Sync now");
  expect(await screen.findByText("Live")).toBeOnTheScreen();
  expect(app.server.commands).toHaveLength(1);
});

test("an outage is announced once", async () => {
  const app = await renderApp();
  app.server.set({ unavailable: true });
  await app.store.submit("task.create", aTask);
  expect(await screen.findByText(OUTAGE)).toBeOnTheScreen();
  await wait(10_000);
  await app.store.submit("task.create", aTask);
  await app.sync();
  expect(screen.queryByText(OUTAGE)).toBeNull();
});

describe("a refused record", () => {
  async function refuseOne() {
    const app = await renderApp({ url: "/sync" });
    const errors = [{ field: "title", message: "Title is required" }];
    app.server.verdict = () => ({ status: "rejected", errors });
    await app.store.submit("task.create", aTask);
    await screen.findByText("Needs attention");
    return app;
  }

  test("shows its reason in a toast and on its card, and goes through on Retry", async () => {
    const app = await refuseOne();
    expect(screen.getAllByText(/Title is required/)).toHaveLength(2);
    app.server.verdict = () => undefined;
    await tap(/^Retry: /);
    await waitFor(() => expect(app.server.commands).toHaveLength(1));
    expect(screen.queryByText("Needs attention")).toBeNull();
  });

  test("is discarded only after a confirmation", async () => {
    await refuseOne();
    await tap(/^Discard: /);
    await tap("Cancel");
    expect(screen.getByText("Needs attention")).toBeOnTheScreen();
    await tap(/^Discard: /);
    await tap("Discard");
    await waitFor(() => expect(screen.queryByText("Needs attention")).toBeNull());
  });
});

test("warns when storage is low", async () => {
  phone.freeBytes = 20e6;
  await renderApp({ url: "/sync" });
  expect(await screen.findByText("Storage is almost full")).toBeOnTheScreen();
});
