import { getCurrentPositionAsync } from "expo-location";
import { getCurrentPosition } from "./getCurrentPosition.js";

jest.mock("expo-location", () => ({ ...jest.requireActual("expo-location"), getCurrentPositionAsync: jest.fn() }));
jest.useFakeTimers();

test("resolves to a point", async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 6.5095, longitude: 3.3711 } });

  expect(await getCurrentPosition()).toEqual({ lat: 6.5095, lng: 3.3711 });
});

test("rejects after 15 seconds without a fix", async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = getCurrentPosition();

  jest.advanceTimersByTime(15_000);

  await expect(position).rejects.toThrow("timed out");
});
