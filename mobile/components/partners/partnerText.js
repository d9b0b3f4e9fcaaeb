import { CATEGORY_APPEARANCE, VEHICLE_APPEARANCE } from "../../constants/labels.js";
import { joinDetails } from "../../utils/format.js";

export const PARTNER_STATUS_BADGES = {
  pending: { label: "In review", tone: "warning" },
  active: { label: "Active", tone: "success" },
  suspended: { label: "Suspended", tone: "danger" },
  rejected: { label: "Not approved", tone: "danger" },
  closed: { label: "Closed", tone: "neutral" },
};

export const APPLICATION_TITLES = { vendor: "Apply as a vendor", rider: "Apply as a rider" };

/** Returns the `label`, `icon` and `tone` of a vendor's category or a rider's vehicle. */
export function getPartnerAppearance({ type, category, vehicle }) {
  return type === "vendor" ? CATEGORY_APPEARANCE[category] : VEHICLE_APPEARANCE[vehicle];
}

/** "Restaurant · Yaba" or "Bike · KJA 482 QL" */
export function describePartner(partner) {
  return joinDetails(getPartnerAppearance(partner).label, partner.area, partner.plateNumber);
}
