// Tasks on the phone presets, against the stand-in.
import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";
import { renderApp, type Options } from "@/data/testing/render-app";
import { tap, tapText, type } from "@/units/testing/steps";

const withTasks =
  (...tasks: { title: string; dueDate?: string }[]): Options["prepare"] =>
  async ({ store }) => {
    for (const task of tasks) await store.submit("task.create", { facilityId: "north", ...task });
  };

it("makes a task with a unit, a day from the calendar and a priority, then completes it", async () => {
  const app = await renderApp({ as: "walker", url: "/tasks" });
  await tap("New task");
  await tap("Save task");
  await screen.findByText("Title is required");
  await type("Title", "Fix the latch");
  await tap("Choose a unit");
  await tapText("B1");
  await tap("Due date: Choose a date");
  const calendar = screen.UNSAFE_getByProps({ mode: "date" });
  fireEvent(calendar, "valueChange", {}, new Date("2031-03-01T12:00:00Z"));
  await tap("High");
  await tap("Save task");

  await tapText("Unit B1 · Due Mar 1, 2031");
  await tap("Mark complete");
  await type("Note (optional)", "New spring");
  await tap("Complete task");
  await screen.findByText("New spring");
  expect(screen.queryByLabelText("Edit task")).toBeNull();
  await app.sync();
  expect(app.server.all("task")).toMatchObject([
    { dueDate: "2031-03-01", priority: "high", completedAt: expect.any(String) },
  ]);
});

it("keeps a half-written task through the end of a session, and not through Discard", async () => {
  const app = await renderApp({ url: "/tasks" });
  await tap("New task");
  await type("Title", "Oil the gate");
  app.server.set({ unauthorized: true });
  await app.store.submit("task.create", { facilityId: "north", title: "Paint" });
  await screen.findByText("Your session has ended");
  app.server.set({ unauthorized: false });
  await tap("Sign in with SSO");
  fireEvent.press(await screen.findByRole("tab", { name: "Tasks" }));
  await tap("New task");
  await screen.findByDisplayValue("Oil the gate");

  await tap("Back");
  await tap("Discard");
  await tap("New task");
  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
});

it("lists the soonest due first, and a completion that the FMS refused with its reason", async () => {
  const prepare = withTasks({ title: "Paint" }, { title: "Oil", dueDate: "2020-01-01" });
  const app = await renderApp({ url: "/tasks", prepare });
  await screen.findByText("2 open · 1 overdue");
  expect(screen.getAllByTestId("tasks-row")[0]).toHaveTextContent(/Oil.*Overdue/);

  await tapText("Oil");
  await tap("Mark complete");
  await tap("Complete task");
  await app.sync();
  const { id } = app.server.all("task").find(({ title }) => title === "Oil")!;
  app.server.settle(id, "rejected", "The task is locked");
  await app.sync();
  await tap("Back");
  await tap("Refused 1");
  await screen.findByText("The task is locked");
});

it("doesn't claim that there are no tasks before it has downloaded any", async () => {
  const app = await renderApp({ signedIn: false });
  app.server.intercept = ({ name, answer }) =>
    name === "changes" ? new Promise(() => {}) : answer();
  await tap("Sign in with SSO");
  await tapText("Sample Storage North");
  await tap("Tasks");
  await screen.findByText("Downloading tasks…");
  expect(screen.queryByText("No open tasks")).toBeNull();
});

it("asks before any way back drops an edit", async () => {
  const listening = jest.spyOn(BackHandler, "addEventListener");
  const systemBack = () => act(async () => void listening.mock.lastCall![1]({} as never));
  const ways = [() => tap("Back"), () => tap("Home")];
  if (Platform.OS === "android") ways.push(systemBack);

  await renderApp({ url: "/tasks", prepare: withTasks({ title: "Paint" }) });
  await tapText("Paint");
  await tap("Edit task");
  await type("Title", "Paint the curb");
  for (const leave of ways) {
    await leave();
    await tap("Keep editing");
    expect(screen.getByDisplayValue("Paint the curb")).toBeOnTheScreen();
  }
  await tap("Back");
  await tap("Discard");
  await screen.findByLabelText("Edit task");
  expect(screen.queryByText("Paint the curb")).toBeNull();
});
