import { nanoid } from "@reduxjs/toolkit";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { showToast } from "../components/feedback/ToastHost.js";
import { useApi } from "../context/ApiContext.js";
import { useDialog } from "../context/DialogContext.js";
import { invalidatePaths } from "./queryClient.js";

/**
 * A React Query mutation that sends `createRequest(variables)`, an axios config whose method defaults to POST.
 * A request with no answer prompts for a retry, and a refusal shows the server's message unless its code has an
 * entry in `errorHandlers`. Either way, the queries under the `invalidates` paths are refetched.
 */
export function useApiMutation({ createRequest, invalidates = [], successMessage, onSuccess, errorHandlers = {} }) {
  const api = useApi();
  const dialog = useDialog();
  const queryClient = useQueryClient();
  // A URL keeps its key until the server answers, so that a repeated request cannot be applied twice.
  const idempotencyKeysRef = useRef({});

  async function sendRequest(request) {
    const keysByUrl = idempotencyKeysRef.current;
    keysByUrl[request.url] ??= nanoid();
    try {
      const headers = { "Idempotency-Key": keysByUrl[request.url], ...request.headers };
      const body = await api.request({ method: "POST", ...request, headers });
      delete keysByUrl[request.url];
      return body;
    } catch (error) {
      if (!error.isOutcomeUnknown) delete keysByUrl[request.url];
      else if (await confirmRetry(error)) return sendRequest(request);
      throw error;
    }
  }

  function confirmRetry({ message }) {
    return dialog.confirm({ title: "No answer yet", message, confirmLabel: "Try again", cancelLabel: "Not now" });
  }

  return useMutation({
    mutationFn: (variables) => sendRequest(createRequest(variables)),
    onSuccess: async (body, variables) => {
      await onSuccess?.(body, variables);
      // The mutation stays pending until the screen shows its result.
      await invalidatePaths(queryClient, invalidates);
      if (successMessage) showToast({ title: successMessage });
    },
    onError: (error, variables) => {
      invalidatePaths(queryClient, invalidates);
      if (errorHandlers[error.code]) errorHandlers[error.code](error, variables);
      else if (!error.isOutcomeUnknown) dialog.alert({ title: "That didn't work", message: error.message });
    },
  });
}
