import { randomInt, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

const RETRY_DELAY_MS = 200;

async function sendOnce(url, options) {
  try {
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(15_000) });
    return { statusCode: response.status, body: response.status === 204 ? null : await response.json() };
  } catch {
    return null;
  }
}

/** Returns `send(method, path, body)`, which repeats a request, with one Idempotency-Key, until a server answers it. */
export function createRetryingClient(serverUrls, token) {
  return async function send(method, path, body) {
    const headers = { authorization: `Bearer ${token}`, "idempotency-key": randomUUID() };
    const options = body
      ? { method, headers: { ...headers, "content-type": "application/json" }, body: JSON.stringify(body) }
      : { method, headers };

    for (;;) {
      const response = await sendOnce(serverUrls[randomInt(serverUrls.length)] + path, options);
      if (response && response.statusCode !== 500) return response;
      await sleep(RETRY_DELAY_MS);
    }
  };
}
