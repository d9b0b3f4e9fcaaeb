import { SECOND_MS } from "@kawo/domain";
import * as Location from "expo-location";

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

/** Resolves to `{ lat, lng }`. Adds a timeout, because expo-location waits indefinitely for a fix. */
export async function getCurrentPosition() {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`getCurrentPosition timed out after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
  });

  try {
    const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    const { coords } = await Promise.race([position, timeout]);
    return { lat: coords.latitude, lng: coords.longitude };
  } finally {
    clearTimeout(timeoutId);
  }
}
