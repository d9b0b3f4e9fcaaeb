import { getOpeningStatus } from "@kawo/domain";

/** Returns `{ isOpen, closesAt, opensAt }`. A vendor that is not active is closed whatever its hours say. */
export function getVendorAvailability({ status, isOpenOverride, openingHours }, now) {
  return getOpeningStatus({ openingHours, isOpenOverride: isOpenOverride && status === "active" }, now);
}
