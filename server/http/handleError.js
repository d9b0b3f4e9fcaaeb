import { RequestError } from "./errors.js";

// SQLSTATE class 22: PostgreSQL refused a value, such as a NUL byte or an out-of-range number.
const DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/;
const ZOD_DEFAULT_MESSAGE_PATTERN = /^(Invalid|Too big|Too small|Unrecognized)/;

function createValidationError(error) {
  const fields = error.validation.map((issue) => ({
    path: issue.instancePath.slice(1).replaceAll("/", ".") || error.validationContext,
    message: issue.message,
  }));
  const [{ path, message }] = fields;
  // A schema's own message is written for users. Zod's default ones need the field's name.
  const summary = ZOD_DEFAULT_MESSAGE_PATTERN.test(message) ? `${path}: ${message}` : message;
  return new RequestError(400, "invalid_input", summary, { fields: fields.slice(0, 20) });
}

function toRequestError(error) {
  if (error instanceof RequestError) return error;
  if (error.validation) return createValidationError(error);
  if (DATA_EXCEPTION_PATTERN.test(error.code)) {
    return new RequestError(400, "invalid_input", "That contains a character or a number that we can't accept.");
  }
  if (error.statusCode === 413) return new RequestError(413, "too_large", "That is too large to send.");
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new RequestError(error.statusCode, "invalid_request", error.message);
  }
  return new RequestError(500, "internal_error", "Something went wrong on our side. Please try again.");
}

export function handleError(error, request, reply) {
  const { statusCode, code, message, details } = toRequestError(error);
  if (statusCode === 500) request.log.error({ err: error }, "Request failed");
  return reply.status(statusCode).type("application/json").send({ code, message, details });
}
