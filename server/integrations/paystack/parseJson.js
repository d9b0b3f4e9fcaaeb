/** Returns null for invalid JSON. The SyntaxError is discarded because its message quotes `text`. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
