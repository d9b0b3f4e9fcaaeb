import { SECOND_MS } from "@kawo/domain";
import { QueryClient } from "@tanstack/react-query";

/** A query's key is its path's segments and its parameters, so a path also names every query below it. */
export function createQueryKey(path, params) {
  const segments = path.split("/").filter(Boolean);
  return params ? [...segments, params] : segments;
}

async function invalidatePath(queryClient, path, predicate) {
  const queryKey = createQueryKey(path);
  // Invalidation alone would keep a first request that is in flight, whose response may predate the change.
  await queryClient.cancelQueries({
    queryKey,
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey, predicate });
}

/** Refetches the queries under `paths`, or those of them that match `predicate`. */
export function invalidatePaths(queryClient, paths, predicate = () => true) {
  return Promise.all(paths.map((path) => invalidatePath(queryClient, path, predicate)));
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Older data is refetched on resume and on reconnect, which covers the socket events missed meanwhile.
        staleTime: 5 * SECOND_MS,
        // A timeout is not retried, because the user has already waited 15 seconds.
        retry: (failureCount, error) => error.code === "unreachable" && failureCount < 2,
      },
      // By default an offline mutation would be queued and sent much later.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
