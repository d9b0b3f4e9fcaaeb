import { SECOND_MS } from "@kawo/domain";
import { create as createAxios } from "axios";
import { recordServerTime } from "../utils/serverClock.js";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** `message` is fit for the user. `isOutcomeUnknown` means that the server may or may not have applied the request. */
class ApiError extends Error {
  constructor({ code, message, details, isOutcomeUnknown }) {
    super(message);
    this.code = code;
    this.details = details;
    this.isOutcomeUnknown = isOutcomeUnknown;
  }
}

function toApiError({ code, response }) {
  if (response?.data?.code) {
    return new ApiError({ ...response.data, isOutcomeUnknown: response.status === 500 });
  }
  const isTimeout = code === "ECONNABORTED" || code === "ETIMEDOUT";
  return new ApiError({
    code: isTimeout ? "timeout" : "unreachable",
    message: `${isTimeout ? "This is taking too long." : "We couldn't reach Kawo."} Check your connection and try again.`,
    isOutcomeUnknown: true,
  });
}

/** Returns an axios instance whose requests resolve with the response body and reject with an ApiError. */
export function createApiClient({ apiUrl, token, onUnauthorized }) {
  const client = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  client.interceptors.response.use(
    (response) => {
      recordServerTime(Number(response.headers["x-server-time"]));
      return response.data;
    },
    (error) => {
      if (token && error.response?.status === 401) onUnauthorized();
      throw toApiError(error);
    },
  );
  return client;
}
