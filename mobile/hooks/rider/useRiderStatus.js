import { MINUTE_MS } from "@kawo/domain";
import { useApiMutation } from "../../api/useApiMutation.js";
import { STORED_OFFLINE, useApiQuery } from "../../api/useApiQuery.js";
import { useUser } from "../shared/useAccount.js";
import { useCurrentPosition } from "../shared/useCurrentPosition.js";

/** Gets the rider's availability, open offer and active job. It stays empty for a user who is not a rider. */
export function useRiderStatus() {
  const isRider = useUser().roles.includes("rider");
  return useApiQuery("/rider/status", { ...STORED_OFFLINE, enabled: isRider, refetchInterval: MINUTE_MS });
}

export function useRiderMutation(url, options) {
  return useApiMutation({ createRequest: (data) => ({ url, data }), invalidates: ["/rider"], ...options });
}

/** Takes one position fix and goes online there. For an online rider it updates the position. */
export function useGoOnline() {
  const setOnline = useRiderMutation("/rider/online");
  const locateRider = useCurrentPosition({
    explanation: "Kawo needs your precise location to offer you nearby jobs. You stay offline until then.",
    onPosition: setOnline.mutate,
  });
  return { goOnline: () => locateRider.mutate(), isPending: locateRider.isPending || setOnline.isPending };
}
