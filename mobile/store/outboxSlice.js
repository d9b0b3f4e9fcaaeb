import { createSlice } from "@reduxjs/toolkit";
import { sessionEnded, sessionStarted } from "./sessionSlice.js";

/** A message keeps its `clientId`, the Idempotency-Key, so retrying one that did arrive stores it once. */
function restoreMessages(savedMessages = []) {
  return savedMessages
    .filter((message) => message.status !== "sent")
    .map((message) => ({ ...message, status: "failed", errorMessage: "The app was closed first." }));
}

/** The ticket messages that the server has not listed yet. Each has a `status` of "sending", "sent" or "failed". */
export const outboxSlice = createSlice({
  name: "outbox",
  initialState: [],
  reducers: {
    messageAdded: (messages, { payload: message }) => [...messages, message],
    messageUpdated: (messages, { payload: changes }) =>
      messages.map((message) => (message.clientId === changes.clientId ? { ...message, ...changes } : message)),
    messageRemoved: (messages, { payload: clientId }) => messages.filter((message) => message.clientId !== clientId),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (messages, { payload }) => restoreMessages(payload.outbox));
    builder.addCase(sessionEnded, () => []);
  },
});

export const { messageAdded, messageUpdated, messageRemoved } = outboxSlice.actions;
