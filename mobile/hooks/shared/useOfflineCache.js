import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "react-redux";
import { STORED_OFFLINE } from "../../api/useApiQuery.js";
import { useServices } from "../../context/ServicesContext.js";

function restoreQuery(queryClient, { key, value }) {
  const query = queryClient.getQueryCache().build(queryClient, { ...STORED_OFFLINE, queryKey: JSON.parse(key) });
  // An `updatedAt` of 0 makes the data stale, so it is refetched as soon as there is a connection.
  query.setData(value, { updatedAt: 0, manual: true });
}

/** Restores and saves the queries marked STORED_OFFLINE. Returns true once they are restored. */
export function useOfflineCache(userId) {
  const { offlineCache, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const store = useStore();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    offlineCache
      .readEntries(userId)
      .then((entries) => entries.forEach((entry) => restoreQuery(queryClient, entry)))
      .catch(crashReporter.captureException)
      .finally(() => setIsRestored(true));
  }, [offlineCache, crashReporter, queryClient, userId]);

  useEffect(() => {
    if (!isRestored) return;
    return queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (action?.type !== "success" || !query.meta?.isStoredOffline) return;
      // A response can arrive after sign-out has cleared the cache.
      if (store.getState().session.user?.id !== userId) return;
      offlineCache.writeEntry(userId, query.queryHash, query.state.data).catch(crashReporter.captureException);
    });
  }, [isRestored, offlineCache, crashReporter, queryClient, store, userId]);

  return isRestored;
}
