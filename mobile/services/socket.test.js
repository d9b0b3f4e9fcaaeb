import { createSocket } from "./socket.js";

test("does not connect until connect is called", () => {
  expect(createSocket("https://api.kawo.test").active).toBe(false);
});

test("uses only the WebSocket transport", () => {
  expect(createSocket("https://api.kawo.test").io.opts.transports).toEqual(["websocket"]);
});
