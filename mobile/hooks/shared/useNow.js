import { SECOND_MS } from "@kawo/domain";
import { useEffect, useState } from "react";
import { getServerNow } from "../../utils/serverClock.js";

/** Returns the server's time and re-renders every `intervalMs`. Use it in the smallest component that needs it. */
export function useNow(intervalMs = SECOND_MS) {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
