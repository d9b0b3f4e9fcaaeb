import { useApiMutation } from "../../api/useApiMutation.js";
import { usePagedQuery } from "../../api/useApiQuery.js";

export function usePromotions({ isEnded }) {
  return usePagedQuery("/vendor/promotions", { params: { isEnded } });
}

export function useCreatePromotion() {
  return useApiMutation({
    createRequest: (data) => ({ url: "/vendor/promotions", data }),
    invalidates: ["/vendor/promotions"],
    successMessage: "Promotion created",
  });
}

/** `action` is "pause", "resume" or "end". */
export function usePromotionAction(promotionId, action) {
  return useApiMutation({
    createRequest: () => ({ url: `/vendor/promotions/${promotionId}/${action}` }),
    invalidates: ["/vendor/promotions"],
  });
}
