import { useApiMutation } from "../../api/useApiMutation.js";
import { usePagedQuery } from "../../api/useApiQuery.js";

/** Gets the balance and the vouchers, with the history as `rows`. */
export function useRewards() {
  return usePagedQuery("/rewards");
}

export function useRedeemReward() {
  return useApiMutation({
    createRequest: (rewardId) => ({ url: "/rewards/redeem", data: { rewardId } }),
    invalidates: ["/rewards"],
    successMessage: "Your voucher is ready to use",
  });
}
