// Getting into the app, and handing a shared phone to someone else.
import { screen } from "@testing-library/react-native";
import { renderApp } from "@/data/testing/render-app";
import { phone } from "@/testing/phone";
import { aTask, tap } from "./testing/steps";

test.each([
  ["no-sso", "SSO not enabled for your organization"],
  ["inactive", "Account inactive"],
] as const)("%s is told why, and sees no facility", async (as, message) => {
  await renderApp({ as, signedIn: false });
  await tap("Sign in with SSO");
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText("Facilities")).toBeNull();
});

test("with no signal, Sign-in says so", async () => {
  const app = await renderApp({ signedIn: false });
  app.server.set({ offline: true });
  await tap("Sign in with SSO");
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test("someone with no facility is sent to their administrator", async () => {
  await renderApp({ as: "unassigned", signedIn: false });
  await tap("Sign in with SSO");
  expect(
    await screen.findByText("No facilities assigned – contact your administrator."),
  ).toBeOnTheScreen();
});

test("picking a facility opens its Home", async () => {
  await renderApp({ signedIn: false });
  await tap("Sign in with SSO");
  expect(await screen.findByText("FMS A · 0 open tasks")).toBeOnTheScreen();
  await tap(/Sample Storage Harbor/);
  expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
  expect(screen.getByText("Sample Storage Harbor")).toBeOnTheScreen();
});

test("a keychain that is locked at launch signs nobody out", async () => {
  const app = await renderApp();
  phone.lockedReads = 1;
  const restarted = app.restart();
  await jest.advanceTimersByTimeAsync(1_000);
  await restarted;
  expect(await screen.findByText("Signed in as Morgan Sample")).toBeOnTheScreen();
});

test("after a switch, only the new person's name and facilities show", async () => {
  const app = await renderApp();
  await app.restart();
  await tap("Switch account");
  app.server.nextLogin = "collector";
  await tap("Sign in with SSO");
  expect(await screen.findByText("Signed in as Casey Sample")).toBeOnTheScreen();
  expect(screen.getByText("Sample Storage Harbor")).toBeOnTheScreen();
  expect(screen.queryByText(/Morgan|North|Mesa/, { includeHiddenElements: true })).toBeNull();
});

test("a switch lists unsent work, and cancelling keeps it", async () => {
  const app = await renderApp();
  app.server.set({ offline: true });
  await app.store.submit("task.create", aTask);
  await app.restart();
  await tap("Switch account");
  expect(await screen.findByText(/Fix the gate/)).toBeOnTheScreen();
  await tap("Cancel");
  await tap("Continue");
  app.server.set({ offline: false });
  await app.sync();
  expect(app.server.commands).toHaveLength(1);
});

describe("when the session ends with work unsent", () => {
  async function expire() {
    const app = await renderApp();
    app.server.set({ unauthorized: true });
    await app.store.submit("task.create", aTask);
    await screen.findByText("Your session has ended");
    app.server.set({ unauthorized: false });
    return app;
  }

  test("another person sees counts only, and the owner's work survives their Cancel", async () => {
    const app = await expire();
    app.server.nextLogin = "walker";
    await tap("Sign in with SSO");
    expect(await screen.findByText("1 record not sent")).toBeOnTheScreen();
    expect(screen.queryByText(/Fix the gate|Morgan/, { includeHiddenElements: true })).toBeNull();
    await tap("Cancel");
    app.server.nextLogin = "manager";
    await tap("Sign in with SSO");
    await screen.findByRole("tab", { name: "Home" });
    await app.sync();
    expect(app.server.commands).toHaveLength(1);
  });

  test("another person may delete it, and it is never sent under their name", async () => {
    const app = await expire();
    app.server.nextLogin = "walker";
    await tap("Sign in with SSO");
    await tap("Delete and continue");
    await tap("Delete");
    await screen.findByText("Signed in as Wren Sample");
    await app.sync();
    expect(app.server.commands).toEqual([]);
  });
});
