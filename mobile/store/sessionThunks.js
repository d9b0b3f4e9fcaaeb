import { readSavedState } from "./savedState.js";
import { sessionEnded, sessionStarted } from "./sessionSlice.js";

/** Restores the last session from the phone alone, so that the app opens with no network. */
export function restoreSession() {
  return async (dispatch, getState, { tokenStore, settingsStorage, crashReporter }) => {
    try {
      const [token, savedState] = await Promise.all([tokenStore.getToken(), readSavedState(settingsStorage)]);
      dispatch(token && savedState ? sessionStarted({ ...savedState, token }) : sessionEnded());
    } catch (error) {
      crashReporter.captureException(error);
      dispatch(sessionEnded());
    }
  };
}

export function startSession({ token, user }) {
  return async (dispatch, getState, { tokenStore }) => {
    await tokenStore.setToken(token);
    dispatch(sessionStarted({ token, session: { user } }));
  };
}

/** Erases what the session of `token` left on the phone. A late call for an earlier session does nothing. */
export function endSession(token) {
  return async (dispatch, getState, { tokenStore, offlineCache, location }) => {
    if (getState().session.token !== token) return;
    dispatch(sessionEnded());
    await Promise.all([tokenStore.clearToken(), offlineCache.clear(), location.stopTracking()]);
  };
}
