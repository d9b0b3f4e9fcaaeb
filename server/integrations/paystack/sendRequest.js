import { parseJson } from "./parseJson.js";
import { PaystackError } from "./PaystackError.js";

async function fetchReply({ baseUrl, secretKey, timeoutMs }, { method, path, body }) {
  try {
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: { authorization: `Bearer ${secretKey}`, "content-type": "application/json" },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { statusCode: response.status, reply: parseJson(await response.text()) };
  } catch (cause) {
    const code = cause.name === "TimeoutError" ? "timeout" : "network_error";
    throw new PaystackError(`Paystack ${method} ${path} failed: ${code}`, { code, isRetryable: true, cause });
  }
}

/** Returns the reply's `data`, parsed by `dataSchema`, or throws a PaystackError. */
export async function sendRequest(connection, { method, path, body, dataSchema }) {
  const { statusCode, reply } = await fetchReply(connection, { method, path, body });

  // Paystack's own message is free text that can quote customer data, so errors carry only the code.
  function createError(code, isRetryable) {
    const message = `Paystack ${method} ${path} returned ${statusCode}: ${code}`;
    return new PaystackError(message, { code, isRetryable, statusCode });
  }

  if (statusCode >= 400 || reply?.status === false) {
    throw createError(reply?.code ?? `http_${statusCode}`, statusCode === 429 || statusCode >= 500);
  }
  const result = dataSchema.safeParse(reply?.data);
  if (!result.success) throw createError("invalid_response", true);
  return result.data;
}
