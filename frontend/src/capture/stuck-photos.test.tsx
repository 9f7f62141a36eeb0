// What a walker sees of photos that can't be taken or sent, and the ways to try again.
import { LIMITS } from "@walkthrough/core";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { refuse } from "@/api/testing/world";
import { miss, see, tap, taps, walking } from "@/walks/testing/steps";

const REASON = "File is not a picture";
const failedCards = () => screen.queryAllByTestId("sync-failed-photo");

/** The server has refused both of a walk's photos, and would now take them. */
async function withTwoFailed(url: "/" | "/sync") {
  const app = await walking("Opening");
  app.server.intercept = ({ name, answer }) =>
    name === "uploadPhoto" ? Promise.reject(refuse("invalid", REASON)) : answer();
  await taps("Photo", "Take photo", "Another", "Take photo", "Done", "Back");
  await app.sync();
  app.server.intercept = ({ answer }) => answer();
  await act(async () => router.navigate(url));
  return async () => {
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    return app.server.all("photo").length;
  };
}

it("counts failed photos on Home, and Retry all sends them", async () => {
  const uploaded = await withTwoFailed("/");
  see("2 photos failed to upload");
  expect(await uploaded()).toBe(0);
  await tap("Retry all");
  expect(await uploaded()).toBe(2);
  miss(/failed to upload/);
});

it("lists each failed photo with its reason, and retries one or all", async () => {
  const uploaded = await withTwoFailed("/sync");
  expect(failedCards()).toHaveLength(2);
  expect(failedCards()[0]).toHaveTextContent(new RegExp(REASON));

  const [first] = screen.getAllByRole("button", { name: /^Retry photo/ });
  await act(async () => void fireEvent.press(first!));
  expect([await uploaded(), failedCards().length]).toEqual([1, 1]);
  await tap("Retry all");
  expect(await uploaded()).toBe(2);
  miss("Failed photos");
});

it("says at the shutter that a walk can hold no more photos", async () => {
  const limit = jest.replaceProperty<{ walkPhotos: number }, "walkPhotos">(LIMITS, "walkPhotos", 2);
  await walking("Opening");
  await taps("Photo", "Take photo", "Another", "Take photo", "Another", "Take photo");
  limit.restore();
  expect(screen.getByRole("alert")).toHaveTextContent(/A walk can have at most 2 photos/);
});
