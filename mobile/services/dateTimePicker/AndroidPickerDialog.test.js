import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { AndroidPickerDialog } from "./AndroidPickerDialog.js";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each([
  ["time", "08:30", "2000-01-01T08:30:00Z"],
  ["date", "2027-03-01", "2027-03-01T12:00:00Z"],
])("opens the %s %s in UTC", (mode, value, expectedInstant) => {
  render(<AndroidPickerDialog mode={mode} value={value} />);

  expect(getDialogOptions()).toMatchObject({ mode, value: new Date(expectedInstant), timeZoneName: "UTC" });
});

test.each([
  ["time", "08:30", "23:45"],
  ["date", "2027-03-01", "2027-12-31"],
])("confirms the chosen %s as a string", (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  render(<AndroidPickerDialog mode={mode} value={value} onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, new Date("2027-12-31T23:45:00Z"));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

test("calls onCancel when the dialog is dismissed", () => {
  const onCancel = jest.fn();
  render(<AndroidPickerDialog mode="time" value="08:30" onCancel={onCancel} />);

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test("does not reopen the dialog when a callback's identity changes", () => {
  render(<AndroidPickerDialog mode="time" value="08:30" onConfirm={jest.fn()} />);

  screen.rerender(<AndroidPickerDialog mode="time" value="08:30" onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
