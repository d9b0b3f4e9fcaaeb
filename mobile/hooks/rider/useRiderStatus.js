import { MINUTE_MS, SECOND_MS } from "@kawo/domain";
import { useApiMutation } from "../../api/useApiMutation.js";
import { STORED_OFFLINE, useApiQuery } from "../../api/useApiQuery.js";
import { useUser } from "../shared/useAccount.js";
import { useCurrentPosition } from "../shared/useCurrentPosition.js";

/** A failed refetch may be hiding a job that was just accepted. */
function getRefetchInterval({ state }) {
  return state.error ? 3 * SECOND_MS : MINUTE_MS;
}

/** Gets the rider's availability, open offer and active job. It stays empty for a user who is not a rider. */
export function useRiderStatus() {
  const isRider = useUser().roles.includes("rider");
  return useApiQuery("/rider/status", { ...STORED_OFFLINE, enabled: isRider, refetchInterval: getRefetchInterval });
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
