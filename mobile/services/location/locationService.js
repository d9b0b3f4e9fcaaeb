import { LOCATION_INTERVAL_MS } from "@kawo/domain";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { colors } from "../../constants/theme.js";
import { getCurrentPosition } from "./getCurrentPosition.js";
import { requestPermission } from "./requestPermission.js";
import { waitForForeground } from "./waitForForeground.js";

const TASK_NAME = "kawo-rider-location";
// Without a tolerance, a fix that arrives slightly early would be dropped and the interval would double.
const JITTER_TOLERANCE_MS = 900;

const TRACKING_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // Android only. iOS reports about once a second, so the task also throttles by timestamp.
  timeInterval: LOCATION_INTERVAL_MS,
  // With the defaults of the next two options, a rider who waits at the vendor would send nothing.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Delivery in progress",
    notificationBody: "Kawo shares your location with the customer until the job ends.",
    notificationColor: colors.primary,
  },
};

/** Call at module scope: the system can run the task that this defines with no UI mounted. */
export function createLocationService({ sendLocation }) {
  let lastSentTimestamp = -Infinity;
  // Incremented by each start and stop, so that an asynchronous step can detect that it has been superseded.
  let trackingVersion = 0;

  /** Call at every launch with an active job: a task that the system restores can lose its intervals. */
  async function startTracking() {
    const version = ++trackingVersion;
    // Android refuses to start a foreground service from the background.
    await waitForForeground();
    if (version !== trackingVersion) return;
    lastSentTimestamp = -Infinity;
    await Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS);
  }

  async function stopTracking() {
    const version = ++trackingVersion;
    const isStarted = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
    if (isStarted && version === trackingVersion) await Location.stopLocationUpdatesAsync(TASK_NAME);
  }

  async function handlePosition(position) {
    // The absolute difference keeps updates going after the phone's clock is set back.
    if (Math.abs(position.timestamp - lastSentTimestamp) < LOCATION_INTERVAL_MS - JITTER_TOLERANCE_MS) return;
    lastSentTimestamp = position.timestamp;

    const version = trackingVersion;
    const location = toLocationUpdate(position);
    const { isOnJob } = await sendLocation(location);
    if (!isOnJob && version === trackingVersion) await stopTracking();
  }

  // A call without locations reports a temporary loss of signal. Updates resume by themselves.
  defineTask(TASK_NAME, async ({ data }) => {
    const latestPosition = data?.locations?.at(-1);
    if (latestPosition) await handlePosition(latestPosition);
  });

  return { requestPermission, getCurrentPosition, startTracking, stopTracking };
}

function toLocationUpdate({ coords, timestamp }) {
  // An unknown heading is -1 on iOS, and 0 with a speed of 0 on Android.
  const hasHeading = coords.heading >= 0 && coords.speed > 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: hasHeading ? coords.heading : null,
    recordedAt: new Date(timestamp).toISOString(),
  };
}
