/** The native pickers work on instants. Showing and reading them in UTC keeps the phone's time zone out of values. */
export const PICKER_TIME_ZONE = "UTC";

export function parsePickerValue(mode, value) {
  return new Date(mode === "time" ? `2000-01-01T${value}:00Z` : `${value}T12:00:00Z`);
}

export function formatPickerValue(mode, date) {
  const [datePart, timePart] = date.toISOString().split("T");
  return mode === "time" ? timePart.slice(0, "HH:mm".length) : datePart;
}
