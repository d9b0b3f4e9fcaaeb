/** Returns the status codes in ascending order, because concurrent requests commit in any order. */
export function listStatusCodes(responses) {
  return responses.map((response) => response.statusCode).sort();
}
