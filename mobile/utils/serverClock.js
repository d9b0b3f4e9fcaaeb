let offsetMs = 0;

export function recordServerTime(serverTimeMs) {
  if (serverTimeMs) offsetMs = serverTimeMs - Date.now();
}

/** Deadlines and ETAs are in the server's time, and a phone's clock can be minutes off. */
export function getServerNow() {
  return new Date(Date.now() + offsetMs);
}
