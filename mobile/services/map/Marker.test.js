import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Marker } from "./Marker.js";

jest.mock("react-native-maps", () => ({ Marker: "NativeMarker" }));
jest.useFakeTimers();

const ORIGIN = { lat: 6, lng: 3 };
const DESTINATION = { lat: 7, lng: 4 };

function advanceClock(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function getHeadingRotation() {
  const [, headingMarker] = screen.UNSAFE_getAllByType("NativeMarker");
  return headingMarker?.props.rotation;
}

test("calls onDragEnd with the new point", () => {
  const onDragEnd = jest.fn();
  render(<Marker kind="vertex" point={ORIGIN} label="Corner 1" onDragEnd={onDragEnd} />);

  fireEvent(screen.getByLabelText("Corner 1"), "dragEnd", {
    nativeEvent: { coordinate: { latitude: 7, longitude: 4 } },
  });

  expect(onDragEnd).toHaveBeenCalledWith(DESTINATION);
});

test.each([
  [500, 6.5],
  [1100, 7],
])("%i ms after a new point, the rider is at latitude %d", (elapsedMs, expectedLatitude) => {
  render(<Marker kind="rider" point={ORIGIN} label="Rider" />);
  screen.rerender(<Marker kind="rider" point={DESTINATION} label="Rider" />);

  advanceClock(elapsedMs);

  expect(screen.getByLabelText("Rider").props.coordinate.latitude).toBeCloseTo(expectedLatitude, 1);
});

test("turns the rider from 350° to 30° through north", () => {
  render(<Marker kind="rider" point={ORIGIN} heading={350} />);
  screen.rerender(<Marker kind="rider" point={ORIGIN} heading={30} />);

  advanceClock(500);

  expect(getHeadingRotation()).toBeCloseTo(10, 0);
});

test("keeps the rider's heading when the new one is null", () => {
  render(<Marker kind="rider" point={ORIGIN} heading={90} />);
  screen.rerender(<Marker kind="rider" point={DESTINATION} heading={null} />);

  advanceClock(1100);

  expect(getHeadingRotation()).toBe(90);
});

test("shows no heading arrow until a heading is known", () => {
  render(<Marker kind="rider" point={ORIGIN} heading={null} />);

  expect(getHeadingRotation()).toBeUndefined();
});
