// A Wednesday, at noon in Lagos: outside the rush hours.
const START_TIME_MS = Date.parse("2027-01-13T11:00:00Z");

/**
 * A clock that tests move. Unless `isRealTime`, it starts at a fixed time and gains one millisecond per reading,
 * which keeps rows in order without depending on how fast a test runs.
 */
export function createTestClock({ isRealTime }) {
  let offsetMs = 0;

  function now() {
    if (!isRealTime) offsetMs += 1;
    return new Date((isRealTime ? Date.now() : START_TIME_MS) + offsetMs);
  }

  return {
    now,
    setTime(time) {
      const differenceMs = new Date(time) - now();
      offsetMs += differenceMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
