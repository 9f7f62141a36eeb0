// The steps of a walk in a screen test.
import type { CommandOf, CommandType } from "@walkthrough/core";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { renderApp, type Options } from "@/data/testing/render-app";
import { SETTLE_MS } from "@/hooks/use-single-tap";

export const button = (name: string | RegExp) => screen.getAllByRole("button", { name }).at(-1)!;

/** Taps, then lets the save end and the moment pass in which a second tap would be ignored. */
export async function tap(name: string | RegExp) {
  await act(async () => void fireEvent.press(button(name)));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

export async function taps(...names: (string | RegExp)[]) {
  for (const name of names) await tap(name);
}

export const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

export const see = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

export const miss = (text: string | RegExp) => expect(screen.queryByText(text)).toBeNull();

export async function walking(template: "Opening" | "Lock check", options?: Options) {
  const app = await renderApp(options);
  await tap(new RegExp(template));

  /** The data of each command of this type that the server has, after a sync. */
  async function sent<Type extends CommandType>(type: Type) {
    await app.sync();
    const commands = app.server.commands.filter((command) => command.type === type);
    return commands.map(({ data }) => data) as CommandOf<Type>["data"][];
  }
  return { ...app, sent };
}

/** For `prepare`: changes the first item of North's "Opening". */
export const withGate =
  (changes: object): Options["prepare"] =>
  ({ server }) => {
    const opening = server.templates.find(({ id }) => id === "north-opening")!;
    Object.assign(opening.items[0]!, changes);
    opening.version++;
  };
