import { fireEvent, render, screen } from "@testing-library/react-native";
import { IosPickerSheet } from "./IosPickerSheet.js";

jest.mock("@react-native-community/datetimepicker", () => "NativeDateTimePicker");

function renderSheet() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<IosPickerSheet mode="time" value="08:30" label="Opens" {...callbacks} />);
  return callbacks;
}

test("Done confirms the selected value", () => {
  const { onConfirm } = renderSheet();
  fireEvent(screen.getByLabelText("Opens"), "valueChange", {}, new Date("2000-01-01T00:15:00Z"));

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onConfirm.mock.calls).toEqual([["00:15"]]);
});

test("Done confirms the initial value when the selection is unchanged", () => {
  const { onConfirm } = renderSheet();

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onConfirm).toHaveBeenCalledWith("08:30");
});

test("Cancel calls onCancel", () => {
  const { onCancel } = renderSheet();

  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
