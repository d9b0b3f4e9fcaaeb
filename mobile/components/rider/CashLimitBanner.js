import { formatNaira, MAX_RIDER_CASH_KOBO } from "@kawo/domain";
import { Banner } from "../ui/index.js";

const WARNING_THRESHOLD_KOBO = 0.8 * MAX_RIDER_CASH_KOBO;

export function CashLimitBanner({ cashHeldKobo }) {
  if (cashHeldKobo < WARNING_THRESHOLD_KOBO) return null;
  return (
    <Banner
      icon="cash"
      title={`You hold ${formatNaira(cashHeldKobo)} in cash`}
      message={`You get no cash job that would take it over ${formatNaira(MAX_RIDER_CASH_KOBO)}. Ask support how to pay it in.`}
    />
  );
}
