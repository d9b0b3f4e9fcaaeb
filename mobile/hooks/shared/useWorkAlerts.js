import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useOpenOffer } from "../rider/useOpenOffer.js";
import { useRiderStatus } from "../rider/useRiderStatus.js";
import { useActiveVendorOrders } from "../vendor/useVendorOrders.js";
import { useUser } from "./useAccount.js";

const KEEP_AWAKE_TAG = "kawo-work";

// The lock is refused while the app has no visible activity, and there is nothing to keep awake then.
function ignoreWakeLockError() {}

/**
 * Sounds the alert while an order or an offer waits for an answer, on whichever screen is open.
 * Keeps the screen on for a vendor or a working rider, because a suspended app hears no events.
 */
export function useWorkAlerts() {
  const { alertSound } = useServices();
  const isVendor = useUser().activeRole === "vendor";
  const vendorOrders = useActiveVendorOrders({ enabled: isVendor }).data?.rows;
  const rider = useRiderStatus().data;
  const offer = useOpenOffer();

  const hasNewOrder = isVendor && vendorOrders?.some((order) => order.status === "placed");
  const isAnswerAwaited = Boolean(hasNewOrder || offer);
  const isWorking = Boolean(isVendor || rider?.online || rider?.job);

  useEffect(() => {
    if (!isAnswerAwaited) return;
    alertSound.start();
    return () => {
      alertSound.stop();
    };
  }, [alertSound, isAnswerAwaited]);

  useEffect(() => {
    if (!isWorking) return;
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreWakeLockError);
    return () => {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreWakeLockError);
    };
  }, [isWorking]);
}
