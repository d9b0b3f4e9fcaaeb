/**
 * A failed call to Paystack. `code` is Paystack's error code, or one of the client's, such as `timeout`,
 * `network_error` or `http_502`. When `isRetryable` is true, Paystack may or may not have processed the request.
 */
export class PaystackError extends Error {
  name = "PaystackError";

  constructor(message, { code, isRetryable, statusCode = null, cause }) {
    super(message, { cause });
    this.code = code;
    this.isRetryable = isRetryable;
    this.statusCode = statusCode;
  }
}
