import { useApiQuery, usePagedQuery } from "../../api/useApiQuery.js";

export function useEarnings() {
  return useApiQuery("/rider/earnings");
}

export function usePastJobs() {
  return usePagedQuery("/rider/jobs");
}
