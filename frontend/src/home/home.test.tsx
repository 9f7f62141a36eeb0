import { act, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";
import { renderApp } from "@/data/testing/render-app";
import { phone } from "@/testing/phone";
import { miss, see, tap } from "@/walks/testing/steps";

it("shows a manager who is shut out, what is due, and every part of the facility", async () => {
  await renderApp();
  expect(screen.getByTestId("home-remove-overlock")).toHaveTextContent(/1Paid, still locked out/);
  expect(screen.getByRole("button", { name: /Lock check/ })).toHaveTextContent(/6 doors.*Due/);
  ["Delinquency", "Completed walks", "Templates"].forEach(see);
});

it("shows that an overlock has come off, when pulled down", async () => {
  const { server } = await renderApp();
  for (const unit of server.units) if (unit.status === "overlocked") unit.status = "occupied";
  const figure = () => screen.getByTestId("home-remove-overlock");
  expect(figure()).toHaveTextContent(/overlock1/);
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(figure()).toHaveTextContent(/overlock0/);
});

it("warns when the phone is almost full", async () => {
  phone.freeBytes = 1e6;
  await renderApp();
  see("This phone is almost full");
});

it("hides what a walker may not do", async () => {
  await renderApp({ as: "walker" });
  see("Completed walks");
  ["Delinquency", "Templates"].forEach(miss);
});

it("says why a part is switched off at the facility", async () => {
  await renderApp({ facility: "mesa" });
  see("Tasks are switched off at this facility");
});

it("won't start a door walk before the units have downloaded", async () => {
  const app = await renderApp({ signedIn: false, as: "walker" });
  app.server.fmsStatus = { state: "waiting", refreshedAt: null, reason: null };
  app.server.units.length = 0;
  await tap("Sign in with SSO");
  await tap(/Sample Storage North/);
  await tap(/Lock check/);
  see(/units haven't downloaded yet/);
  expect(screen.getPathname()).toBe("/");
});
