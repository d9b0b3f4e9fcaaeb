import { useEffect, useState } from "react";
import { getServerNow } from "../../utils/serverClock.js";
import { useRiderStatus } from "./useRiderStatus.js";

/** Returns the rider's offer until it expires, even when no event arrives to say so. */
export function useOpenOffer() {
  const offer = useRiderStatus().data?.offer;
  const [expiredOfferId, setExpiredOfferId] = useState(null);

  useEffect(() => {
    if (!offer) return;
    const timer = setTimeout(() => setExpiredOfferId(offer.id), new Date(offer.expiresAt) - getServerNow());
    return () => clearTimeout(timer);
  }, [offer]);

  return offer && offer.id !== expiredOfferId ? offer : null;
}
