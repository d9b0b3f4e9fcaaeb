import { formatNaira } from "@kawo/domain";
import { formatDayInSentence, formatTime } from "./format.js";

export function formatRating({ rating }) {
  return rating === null ? "New" : rating.toFixed(1);
}

export function formatDeliveryFee({ deliveryFeeKobo }) {
  return deliveryFeeKobo === 0 ? "Free delivery" : `${formatNaira(deliveryFeeKobo)} delivery`;
}

/** "opens tomorrow at 8:00 am" */
export function formatNextOpening(opensAt) {
  return `opens ${formatDayInSentence(opensAt)} at ${formatTime(opensAt)}`;
}

export function formatOpeningStatus({ isOpen, opensAt, closesAt }) {
  if (isOpen) return closesAt ? `Open until ${formatTime(closesAt)}` : "Open 24 hours";
  return opensAt ? `Closed, ${formatNextOpening(opensAt)}` : "Closed for now";
}
