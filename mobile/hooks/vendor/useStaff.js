import { useApiMutation } from "../../api/useApiMutation.js";
import { useApiQuery } from "../../api/useApiQuery.js";

export function useStaff() {
  return useApiQuery("/vendor/staff");
}

export function useAddStaffMember() {
  return useApiMutation({ createRequest: (data) => ({ url: "/vendor/staff", data }), invalidates: ["/vendor/staff"] });
}

export function useRemoveStaffMember(userId) {
  return useApiMutation({
    createRequest: () => ({ method: "DELETE", url: `/vendor/staff/${userId}` }),
    invalidates: ["/vendor/staff"],
  });
}

export function useLeaveStore() {
  return useApiMutation({
    createRequest: () => ({ url: "/vendor/staff/leave" }),
    invalidates: ["/me"],
    successMessage: "You left the shop",
  });
}
