import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { createLocationService } from "./locationService.js";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const START_TIMESTAMP = Date.parse("2027-01-08T12:00:00Z");
const FIRST_UPDATE = { lat: 6.5095, lng: 3.3711, heading: 90, recordedAt: "2027-01-08T12:00:00.000Z" };

function createPosition({ elapsedMs = 0, heading = 90, speed = 8 } = {}) {
  return { timestamp: START_TIMESTAMP + elapsedMs, coords: { latitude: 6.5095, longitude: 3.3711, heading, speed } };
}

function createFixture({ isOnJob = true, appState = "active" } = {}) {
  AppState.currentState = appState;
  const sendLocation = jest.fn(async () => ({ isOnJob }));
  const location = createLocationService({ sendLocation });
  const [, runTask] = defineTask.mock.lastCall;
  return { location, sendLocation, runTask, emitPositions: (...locations) => runTask({ data: { locations } }) };
}

function emitAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
}

describe("the location task", () => {
  test("sends a position with no listener and no startTracking call", async () => {
    const { sendLocation, emitPositions } = createFixture();

    await emitPositions(createPosition());

    expect(sendLocation).toHaveBeenCalledWith(FIRST_UPDATE);
  });

  test("sends only the latest position of a batch", async () => {
    const { sendLocation, emitPositions } = createFixture();

    await emitPositions(createPosition({ elapsedMs: -20_000 }), createPosition());

    expect(sendLocation.mock.calls).toEqual([[FIRST_UPDATE]]);
  });

  test.each([
    [1000, 1],
    [9000, 1],
    [9800, 2],
    [-3_600_000, 2],
  ])("after a second position %i ms later, has sent %i", async (elapsedMs, expectedSendCount) => {
    const { sendLocation, emitPositions } = createFixture();
    await emitPositions(createPosition());

    await emitPositions(createPosition({ elapsedMs }));

    expect(sendLocation).toHaveBeenCalledTimes(expectedSendCount);
  });

  test.each([
    [{ heading: -1, speed: 3 }, null],
    [{ heading: 0, speed: 0 }, null],
    [{ heading: 0, speed: 3 }, 0],
  ])("sends %j as heading %s", async (coordinates, expectedHeading) => {
    const { sendLocation, emitPositions } = createFixture();

    await emitPositions(createPosition(coordinates));

    expect(sendLocation.mock.lastCall[0].heading).toBe(expectedHeading);
  });

  test("sends nothing when it is called with an error", async () => {
    const { sendLocation, runTask } = createFixture();

    await runTask({ data: null, error: { code: 0, message: "kCLErrorDomain" } });

    expect(sendLocation).not.toHaveBeenCalled();
  });

  test("stops itself when the rider is not on a job", async () => {
    await createFixture({ isOnJob: false }).emitPositions(createPosition());

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith("kawo-rider-location");
  });

  test("keeps running when a new job starts before the previous job's last reply", async () => {
    const { location, emitPositions } = createFixture({ isOnJob: false });

    await Promise.all([emitPositions(createPosition()), location.startTracking()]);

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe("startTracking", () => {
  test("requests updates every 10 seconds, also from a stationary phone", async () => {
    await createFixture().location.startTracking();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      "kawo-rider-location",
      expect.objectContaining({ timeInterval: 10_000, distanceInterval: 0, pausesUpdatesAutomatically: false }),
    );
  });

  test("starts when the app returns from the background", async () => {
    const pendingStart = createFixture({ appState: "background" }).location.startTracking();

    emitAppState("active");
    await pendingStart;

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test("does not start when stopTracking was called in the meantime", async () => {
    const { location } = createFixture({ appState: "background" });
    const pendingStart = location.startTracking();
    await location.stopTracking();

    emitAppState("active");
    await pendingStart;

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe("stopTracking", () => {
  test("does nothing when the task is not running", async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(false);

    await createFixture().location.stopTracking();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test("does not stop a task that was started after the call", async () => {
    const { location } = createFixture();

    await Promise.all([location.stopTracking(), location.startTracking()]);

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
