/** Returns `callApi(method, path, body)`, which resolves with the response body and throws on a refusal. */
export function createApiCaller(apiUrl, token) {
  return async function callApi(method, path, body) {
    const response = await fetch(apiUrl + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        "idempotency-key": `${Date.now()}-${Math.random()}`,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { "content-type": "application/json" }),
      },
    });
    const result = response.status === 204 ? null : await response.json();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${result.message}`);
    return result;
  };
}
