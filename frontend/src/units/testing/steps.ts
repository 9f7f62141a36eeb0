// Pressing and typing in screen tests. Where two match, the one on top is the last.
import { act, fireEvent, screen } from "expo-router/testing-library";

const last = async (found: ReturnType<typeof screen.findAllByText>) => (await found).at(-1)!;

async function press(found: ReturnType<typeof screen.findAllByText>) {
  const target = await last(found);
  await act(async () => void fireEvent.press(target));
}

export const tap = (label: string) => press(screen.findAllByLabelText(label));

export const tapText = (text: string | RegExp) => press(screen.findAllByText(text));

export async function type(label: string, text: string) {
  const field = await last(screen.findAllByLabelText(label));
  await act(async () => void fireEvent.changeText(field, text));
}
