import { configureStore } from "@reduxjs/toolkit";
import { cartSlice } from "./cartSlice.js";
import { writeSavedState } from "./savedState.js";
import { sessionSlice } from "./sessionSlice.js";

/** Redux holds the session and the cart. Server data is in React Query. Thunks receive `services`. */
export function createStore(services) {
  const store = configureStore({
    reducer: { session: sessionSlice.reducer, cart: cartSlice.reducer },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
  store.subscribe(() => writeSavedState(services.settingsStorage, store.getState()));
  return store;
}
