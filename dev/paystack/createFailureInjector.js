import { once } from "node:events";
import { ApiError } from "./ApiError.js";

const FAILURES = [429, 500, "timeout", "timeoutAfterProcessing"];

export function createFailureInjector() {
  let rules = [];

  /**
   * Fails the next `count` API requests whose path starts with `path`. Neither timeout sends a reply: "timeout"
   * discards the request and "timeoutAfterProcessing" applies it.
   */
  function failRequests({ path = "/", failure, count = Infinity }) {
    if (!FAILURES.includes(failure)) throw new Error(`failure must be one of ${FAILURES.join(", ")}: ${failure}`);
    rules.push({ path, failure, remainingCount: count });
  }

  function clearFailures() {
    rules = [];
  }

  function takeFailure(url) {
    const rule = rules.find(({ path, remainingCount }) => remainingCount > 0 && url.startsWith(path));
    if (!rule) return null;
    rule.remainingCount -= 1;
    return rule.failure;
  }

  function addHooks(app) {
    app.decorateRequest("failure", null);

    app.addHook("preValidation", async (request, reply) => {
      request.failure = takeFailure(request.url);
      if (request.failure === "timeout") reply.hijack();
      if (request.failure === 500) throw new ApiError(500, "unknown", "An error occurred");
      if (request.failure === 429) {
        reply.header("x-ratelimit-reset", 1);
        throw new ApiError(429, "rate_limited", "Rate limit exceeded");
      }
    });

    app.addHook("onSend", async (request, reply) => {
      if (request.failure === "timeoutAfterProcessing") await once(reply.raw, "close");
    });
  }

  return { failRequests, clearFailures, addHooks };
}
