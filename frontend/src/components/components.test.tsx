// The promises that shared components make to every screen.
import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { Modal } from "react-native";
import {
  askToConfirm,
  Button,
  ConfirmHost,
  DateField,
  SearchField,
  Sheet,
  TextField,
  toast,
  ToastHost,
} from ".";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const press = (name: string | RegExp) => userEvent.press(screen.getByRole("button", { name }));

test("text past the limit is counted and kept, never cut", async () => {
  function Note() {
    const [text, setText] = useState("");
    return <TextField label="Note" limit={5} value={text} onChangeText={setText} />;
  }
  render(<Note />);
  await userEvent.type(screen.getByLabelText("Note"), "Broken");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Broken");
  expect(screen.getByText("6/5")).toBeOnTheScreen();
});

test("a search runs once typing pauses, and clears at once", () => {
  const onSearch = jest.fn();
  render(<SearchField label="Search units" onSearch={onSearch} />);
  ["A", "A1"].forEach((text) => fireEvent.changeText(screen.getByLabelText("Search units"), text));
  act(() => jest.advanceTimersByTime(200));
  fireEvent.press(screen.getByRole("button", { name: "Clear search" }));
  expect(onSearch.mock.calls).toEqual([["A1"], [""]]);
});

test("a busy button ignores a second tap", async () => {
  const onPress = jest.fn();
  render(<Button label="Save" busy onPress={onPress} />);
  await press("Save");
  expect(onPress).not.toHaveBeenCalled();
});

test("before a loss the first button cancels, and so does Back", async () => {
  render(<ConfirmHost />);
  let answer!: Promise<boolean>;
  act(
    () =>
      void (answer = askToConfirm({ title: "Sure?", confirmLabel: "Delete", destructive: true })),
  );
  expect(screen.getAllByRole("button")[0]).toHaveAccessibleName("Cancel");
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(await answer).toBe(false);
  expect(screen.queryByText("Sure?")).toBeNull();
});

test("a sheet with unsaved text asks, once, before it closes", async () => {
  const onClose = jest.fn();
  render(
    <>
      <ConfirmHost />
      <Sheet title="Note" unsaved onClose={onClose} />
    </>,
  );
  await press("Close");
  await press("Keep editing");
  expect(onClose).not.toHaveBeenCalled();
  await press("Close");
  await press("Discard");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a toast that has gone can't be found any more", () => {
  render(<ToastHost />);
  act(() => toast.error("Title is required"));
  expect(screen.getByText("Title is required")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByText("Title is required")).toBeNull();
});

test("the day picked is the day saved", async () => {
  const onChange = jest.fn();
  render(<DateField label="Due date" value="2027-03-14" today="2027-03-01" onChange={onChange} />);
  await press(/Mar 14, 2027/);
  const picker = screen.UNSAFE_getByProps({ timeZoneName: "UTC" });
  expect(picker.props.value).toEqual(new Date("2027-03-14T12:00:00Z"));
  act(() => picker.props.onValueChange({}, new Date("2027-03-15T12:00:00Z")));
  expect(onChange).toHaveBeenCalledWith("2027-03-15");
});
