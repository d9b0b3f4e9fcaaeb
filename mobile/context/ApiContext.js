import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { createApiClient } from "../api/createApiClient.js";
import { createQueryClient } from "../api/queryClient.js";
import { endSession } from "../store/sessionThunks.js";
import { useServices } from "./ServicesContext.js";

const ApiContext = createContext(null);

/** Provides the API client and the query cache of one session. `token` is null while signed out. */
export function ApiProvider({ token, children }) {
  const { apiUrl } = useServices();
  const dispatch = useDispatch();
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(() => createApiClient({ apiUrl, token, onUnauthorized: () => dispatch(endSession(token)) }));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

export function useApi() {
  return useContext(ApiContext);
}
