import { fireEvent, render, screen } from "@testing-library/react-native";
import NativeMapView from "react-native-maps";
import { MapView } from "./MapView.js";

const YABA = { lat: 6.5, lng: 3.37 };
const IKOYI = { lat: 6.45, lng: 3.43 };
const fitToCoordinates = jest.spyOn(NativeMapView.prototype, "fitToCoordinates").mockImplementation(() => {});

function emitMapEvent(eventName, nativeEvent) {
  fireEvent(screen.getByLabelText("Map"), eventName, { nativeEvent });
}

function renderReadyMap(props) {
  render(<MapView {...props} />);
  emitMapEvent("layout", { layout: { width: 390, height: 844 } });
  emitMapEvent("mapReady");
}

function moveCamera({ lat, lng }, { isGesture }) {
  emitMapEvent("regionChangeComplete", { region: { latitude: lat, longitude: lng }, isGesture });
}

test("does not fit before the map is ready", () => {
  render(<MapView focusPoints={[YABA]} />);

  emitMapEvent("layout", { layout: { width: 390, height: 844 } });

  expect(fitToCoordinates).not.toHaveBeenCalled();
});

test("fits the bounds of focusPoints", () => {
  renderReadyMap({ focusPoints: [YABA, IKOYI] });

  expect(fitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: 6.45, longitude: 3.37 },
    { latitude: 6.5, longitude: 3.43 },
  ]);
});

test("fits a street-level area around a single point", () => {
  renderReadyMap({ focusPoints: [YABA] });

  expect(fitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: expect.closeTo(6.498, 6), longitude: expect.closeTo(3.368, 6) },
    { latitude: expect.closeTo(6.502, 6), longitude: expect.closeTo(3.372, 6) },
  ]);
});

test("does not fit when the padding covers the map", () => {
  renderReadyMap({ focusPoints: [YABA], padding: { top: 200, bottom: 600 } });

  expect(fitToCoordinates).not.toHaveBeenCalled();
});

test.each([
  ["equal coordinates", 1, { focusPoints: [{ ...YABA }] }],
  ["new coordinates", 2, { focusPoints: [IKOYI] }],
  ["new padding", 2, { focusPoints: [YABA], padding: { bottom: 300 } }],
])("after a render with %s, the fit count is %i", (description, expectedFitCount, props) => {
  renderReadyMap({ focusPoints: [YABA] });

  screen.rerender(<MapView {...props} />);

  expect(fitToCoordinates).toHaveBeenCalledTimes(expectedFitCount);
});

test.each([
  ["new padding", 1, { focusPoints: [YABA], padding: { bottom: 300 } }],
  ["the user's centre", 1, { focusPoints: [IKOYI] }],
  ["another point", 2, { focusPoints: [{ lat: 6.6, lng: 3.35 }] }],
])("after a pan and a render with %s, the fit count is %i", (description, expectedFitCount, props) => {
  renderReadyMap({ focusPoints: [YABA] });
  moveCamera(IKOYI, { isGesture: true });

  screen.rerender(<MapView {...props} />);

  expect(fitToCoordinates).toHaveBeenCalledTimes(expectedFitCount);
});

test("calls onCenterChange after a gesture", () => {
  const onCenterChange = jest.fn();
  renderReadyMap({ onCenterChange });

  moveCamera(IKOYI, { isGesture: true });

  expect(onCenterChange).toHaveBeenCalledWith(IKOYI);
});

test("does not call onCenterChange after a programmatic move", () => {
  const onCenterChange = jest.fn();
  renderReadyMap({ onCenterChange });

  moveCamera(IKOYI, { isGesture: false });

  expect(onCenterChange).not.toHaveBeenCalled();
});

test.each(["press", "poiClick"])("calls onPress with the point of a %s event", (eventName) => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  emitMapEvent(eventName, { coordinate: { latitude: 6.5, longitude: 3.37 } });

  expect(onPress).toHaveBeenCalledWith(YABA);
});
