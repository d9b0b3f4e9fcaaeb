import { createSlice } from "@reduxjs/toolkit";

const SIGNED_OUT_STATE = { isRestored: true, token: null, user: null, selectedAddressId: null, dismissedNotices: [] };

export const sessionSlice = createSlice({
  name: "session",
  initialState: { ...SIGNED_OUT_STATE, isRestored: false },
  reducers: {
    sessionStarted: (state, { payload: { token, session } }) => ({ ...SIGNED_OUT_STATE, ...session, token }),
    sessionEnded: () => SIGNED_OUT_STATE,
    userUpdated(state, { payload: user }) {
      if (state.user?.id === user.id) state.user = user;
    },
    addressSelected(state, { payload: addressId }) {
      state.selectedAddressId = addressId;
    },
    noticeDismissed(state, { payload: noticeName }) {
      if (!state.dismissedNotices.includes(noticeName)) state.dismissedNotices.push(noticeName);
    },
  },
});

export const { sessionStarted, sessionEnded, userUpdated, addressSelected, noticeDismissed } = sessionSlice.actions;
