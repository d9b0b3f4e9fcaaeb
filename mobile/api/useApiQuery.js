import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useApi } from "../context/ApiContext.js";
import { createQueryKey } from "./queryClient.js";

/** Query options that keep the response on the phone, so that it stays readable offline. */
export const STORED_OFFLINE = { meta: { isStoredOffline: true }, gcTime: Infinity };

/** Gets `path`. The other options are React Query's. */
export function useApiQuery(path, { params, ...options } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey(path, params),
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    ...options,
  });
}

/** Gets the row `id` of the paged list at `listPath`. Until it loads, and offline, it is the list's own copy. */
export function useListedRow(listPath, id, options) {
  const queryClient = useQueryClient();
  function findListedRow() {
    const queries = queryClient.getQueriesData({ queryKey: createQueryKey(listPath) });
    const rows = queries.flatMap(([, data]) => data?.pages?.flatMap((page) => page.rows) ?? []);
    return rows.find((row) => row.id === id);
  }
  return useApiQuery(`${listPath}/${id}`, {
    initialData: findListedRow,
    initialDataUpdatedAt: 0,
    gcTime: 0,
    ...options,
  });
}

function mergePages({ pages }) {
  return { ...pages[0], rows: pages.flatMap((page) => page.rows) };
}

/** Gets a cursor-paged `path`. `data` has the first page's fields, with the `rows` of every loaded page. */
export function usePagedQuery(path, { params, ...options } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: createQueryKey(path, params),
    queryFn: ({ pageParam, signal }) => api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    ...options,
  });
}
