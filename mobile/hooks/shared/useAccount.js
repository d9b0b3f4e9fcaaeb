import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { createQueryKey } from "../../api/queryClient.js";
import { useApiMutation } from "../../api/useApiMutation.js";
import { useApiQuery } from "../../api/useApiQuery.js";
import { useApi } from "../../context/ApiContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { userUpdated } from "../../store/sessionSlice.js";
import { endSession, startSession } from "../../store/sessionThunks.js";

export function useUser() {
  return useSelector((state) => state.session.user);
}

/** Keeps the session's user equal to the server's, so that a change of roles needs no new sign-in. */
export function useUserRefresh() {
  const dispatch = useDispatch();
  const { data: user } = useApiQuery("/me");
  useEffect(() => {
    if (user) dispatch(userUpdated(user));
  }, [dispatch, user]);
}

export function useSignIn() {
  const api = useApi();
  const dispatch = useDispatch();
  const { googleSignIn } = useServices();
  return useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.signIn().catch((cause) => {
        throw new Error("Google sign-in didn't finish. Please try again.", { cause });
      });
      if (idToken) await dispatch(startSession(await api.post("/auth/google", { idToken })));
    },
  });
}

/** Signs out of the phone at once. Revoking the session on the server needs a connection, and may fail. */
export function useSignOut() {
  const api = useApi();
  const dispatch = useDispatch();
  const token = useSelector((state) => state.session.token);
  return () => Promise.allSettled([api.post("/auth/sign-out"), dispatch(endSession(token))]);
}

function useUserMutation(url) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  return useApiMutation({
    createRequest: (data) => ({ method: "PUT", url, data }),
    onSuccess: async (user) => {
      const queryKey = createQueryKey("/me");
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData(queryKey, user);
      dispatch(userUpdated(user));
    },
  });
}

export function useUpdateProfile() {
  return useUserMutation("/me");
}

export function useSwitchRole() {
  return useUserMutation("/me/active-role");
}
