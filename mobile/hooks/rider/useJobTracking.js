import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useLocationPermission } from "../shared/useCurrentPosition.js";
import { useRiderStatus } from "./useRiderStatus.js";

/** A mutation that checks the permission, which can be revoked at any time, and starts the location updates. */
export function useStartTracking() {
  const { location, crashReporter } = useServices();
  const requestLocationPermission = useLocationPermission({
    explanation: "The customer follows this delivery on the map, so Kawo needs your precise location until it ends.",
  });
  return useMutation({
    mutationFn: async () => {
      if (await requestLocationPermission()) await location.startTracking();
    },
    onError: (error) => crashReporter.captureException(error),
  });
}

/** Sends the rider's location while they have a job, and only then. At launch it resumes or stops a leftover task. */
export function useJobTracking() {
  const { location } = useServices();
  const { mutate: startTracking } = useStartTracking();
  const status = useRiderStatus().data;
  const isStatusKnown = Boolean(status);
  const jobId = status?.job?.id;

  useEffect(() => {
    if (jobId) startTracking();
    else if (isStatusKnown) location.stopTracking();
  }, [isStatusKnown, jobId, location, startTracking]);
}
