import axios from "axios";
import { createLocationSender } from "./locationSender.js";

jest.mock("axios", () => ({ post: jest.fn() }));

const LOCATION = { lat: 6.5095, lng: 3.3711, heading: 90, recordedAt: "2027-01-08T12:00:00.000Z" };

function createFixture({ isConnected = false, token = "session-token" } = {}) {
  const emitWithAck = jest.fn();
  const sendLocation = createLocationSender({
    apiUrl: "https://api.kawo.test",
    socket: { connected: isConnected, timeout: () => ({ emitWithAck }) },
    tokenStore: { getToken: async () => token },
  });
  return { sendLocation, emitWithAck };
}

describe("with a connected socket", () => {
  test("emits the location event", async () => {
    const { sendLocation, emitWithAck } = createFixture({ isConnected: true });

    await sendLocation(LOCATION);

    expect(emitWithAck).toHaveBeenCalledWith("location", LOCATION);
  });

  test.each([
    [{ isOnJob: true }, true],
    [{ isOnJob: false }, false],
    [{ code: "invalid_request" }, true],
  ])("maps the acknowledgement %j to isOnJob: %s", async (acknowledgement, isOnJob) => {
    const { sendLocation, emitWithAck } = createFixture({ isConnected: true });
    emitWithAck.mockResolvedValue(acknowledgement);

    expect(await sendLocation(LOCATION)).toEqual({ isOnJob });
  });

  test("posts the location when the acknowledgement times out", async () => {
    const { sendLocation, emitWithAck } = createFixture({ isConnected: true });
    emitWithAck.mockRejectedValue(new Error("operation has timed out"));

    await sendLocation(LOCATION);

    expect(axios.post).toHaveBeenCalledWith("https://api.kawo.test/rider/location", LOCATION, expect.anything());
  });
});

describe("with a disconnected socket", () => {
  test("posts the location with the bearer token", async () => {
    axios.post.mockResolvedValue({ data: { isOnJob: true } });

    await createFixture().sendLocation(LOCATION);

    expect(axios.post).toHaveBeenCalledWith("https://api.kawo.test/rider/location", LOCATION, {
      headers: { Authorization: "Bearer session-token" },
      timeout: 10_000,
    });
  });

  test("resolves to the server's reply", async () => {
    axios.post.mockResolvedValue({ data: { isOnJob: false } });

    expect(await createFixture().sendLocation(LOCATION)).toEqual({ isOnJob: false });
  });

  test("is not on a job without a token", async () => {
    expect(await createFixture({ token: null }).sendLocation(LOCATION)).toEqual({ isOnJob: false });
  });

  test.each([
    [{ response: { status: 401 } }, false],
    [{ response: { status: 403 } }, false],
    [{ response: { status: 503 } }, true],
    [{ code: "ERR_NETWORK" }, true],
  ])("maps the error %j to isOnJob: %s", async (error, isOnJob) => {
    axios.post.mockRejectedValue(error);

    expect(await createFixture().sendLocation(LOCATION)).toEqual({ isOnJob });
  });
});
