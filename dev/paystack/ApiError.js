/** A request that the fake refuses, with the HTTP status and the error code (if any) of Paystack's reply. */
export class ApiError extends Error {
  name = "ApiError";

  constructor(statusCode, code, message) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}
