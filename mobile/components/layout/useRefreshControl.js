import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl } from "react-native";
import { colors } from "../../constants/theme.js";

/** Returns a pull-to-refresh control that spins for the user's own pull, and not for background refetches. */
export function useRefreshControl(query) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    // Offline, a refetch would stay pending until the connection returns.
    if (onlineManager.isOnline()) await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQuery}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
