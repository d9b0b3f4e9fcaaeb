import { isLocationDelayed, SECOND_MS } from "@kawo/domain";
import { Banner } from "../../../../components/ui/index.js";
import { useStartTracking } from "../../../../hooks/rider/useJobTracking.js";
import { useNow } from "../../../../hooks/shared/useNow.js";
import { useTracking } from "../../../../hooks/shared/useTracking.js";

/** Tells the rider when the customer sees "Location delayed", such as after location was switched off. */
export function LocationWarning({ jobId }) {
  const now = useNow(10 * SECOND_MS);
  const startTracking = useStartTracking();
  const locationUpdatedAt = useTracking(jobId)?.locationUpdatedAt;
  if (!locationUpdatedAt || !isLocationDelayed(locationUpdatedAt, now)) return null;
  return (
    <Banner
      icon="crosshairs-off"
      title="The customer can't see you"
      message="Check that location and mobile data are on, then tap here."
      onPress={() => startTracking.mutate()}
    />
  );
}
