import { once } from "node:events";
import { createServer } from "node:http";
import { createApiClient } from "./createApiClient.js";

const unresponsiveServer = createServer(() => {});

beforeAll(() => once(unresponsiveServer.listen(0, "127.0.0.1"), "listening"));

afterAll(() => unresponsiveServer.close().closeAllConnections());

const createClient = () => createApiClient({ apiUrl: `http://127.0.0.1:${unresponsiveServer.address().port}` });

test("the default request timeout is 15 seconds", () => {
  expect(createClient().defaults.timeout).toBe(15_000);
});

test("a request that times out rejects with the timeout error", async () => {
  await expect(createClient().get("/me", { timeout: 50 })).rejects.toMatchObject({
    code: "timeout",
    message: "This is taking too long. Check your connection and try again.",
    isOutcomeUnknown: true,
  });
});
