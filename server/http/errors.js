/** A refusal that the client receives as `{ code, message, details }`. The app shows `message` to the user. */
export class RequestError extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

/** Also the answer for another user's resource, so that ids cannot be probed. */
export function createNotFoundError(resourceName) {
  return new RequestError(404, "not_found", `We couldn't find that ${resourceName}.`);
}
