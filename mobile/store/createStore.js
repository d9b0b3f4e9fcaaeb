import { configureStore } from "@reduxjs/toolkit";
import { cartSlice } from "./cartSlice.js";
import { outboxSlice } from "./outboxSlice.js";
import { writeSavedState } from "./savedState.js";
import { sessionSlice } from "./sessionSlice.js";

/** Redux holds the session, the cart and the outbox. Server data is in React Query. Thunks receive `services`. */
export function createStore(services) {
  const store = configureStore({
    reducer: { session: sessionSlice.reducer, cart: cartSlice.reducer, outbox: outboxSlice.reducer },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
  store.subscribe(() => writeSavedState(services.settingsStorage, store.getState()));
  return store;
}
