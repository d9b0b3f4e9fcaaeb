import { MIN_PLACE_QUERY_LENGTH } from "@kawo/domain";
import { keepPreviousData } from "@tanstack/react-query";
import { useApiQuery } from "../../api/useApiQuery.js";

/** Suggests places for `query`, those near the optional `point` first. */
export function usePlaceSearch(query, point) {
  return useApiQuery("/places/search", {
    params: { query, ...point },
    enabled: query.length >= MIN_PLACE_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });
}

/** Gets the `area` and a suggested address `line` for `point`, which may be null. */
export function useReverseGeocode(point) {
  return useApiQuery("/places/reverse", { params: { ...point }, enabled: Boolean(point) });
}
