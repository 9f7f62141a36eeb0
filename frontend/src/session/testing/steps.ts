// What the session's tests share.
import { act, fireEvent, screen } from "@testing-library/react-native";

export const aTask = { facilityId: "north", title: "Fix the gate", priority: "normal" } as const;

export async function tap(name: string | RegExp, role = "button") {
  // The last match is the one in front, when a dialog repeats a label.
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1)!;
  await act(async () => void fireEvent.press(control));
}
