import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";

function connectSocket(server, token) {
  const socket = io(server.url, { auth: { token }, transports: ["websocket"], forceNew: true, reconnection: false });
  server.sockets.push(socket);

  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.listPayloads = (name) => events.filter((event) => event.name === name).map((event) => event.payload);

  return new Promise((resolve, reject) => {
    socket.once("connect", () => resolve(socket)).once("connect_error", reject);
  });
}

/**
 * An API client for one session. `get`, `post`, `put` and `delete` return the body and throw on a refusal.
 * `request` returns `{ statusCode, body, headers }` either way. `connectSocket` gives a socket with
 * `listPayloads(eventName)`.
 */
export function createTestClient(server, token) {
  async function request(method, url, payload, headers) {
    const response = await server.app.inject({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), "idempotency-key": randomUUID(), ...headers },
    });
    const isJson = response.headers["content-type"]?.includes("json");
    return {
      statusCode: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
    };
  }

  async function requestBody(method, url, payload) {
    const { statusCode, body } = await request(method, url, payload);
    if (statusCode >= 400) throw new Error(`${method} ${url} returned ${statusCode}: ${body.message}`);
    return body;
  }

  return {
    token,
    request,
    get: (url, query) => requestBody("GET", query ? `${url}?${new URLSearchParams(query)}` : url),
    post: (url, payload) => requestBody("POST", url, payload),
    put: (url, payload) => requestBody("PUT", url, payload),
    delete: (url) => requestBody("DELETE", url),
    connectSocket: () => connectSocket(server, token),
  };
}
