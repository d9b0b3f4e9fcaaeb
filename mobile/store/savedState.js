// A change to the saved shape needs a new version and a migration from this one.
const STORAGE_KEY = "kawo.state.v1";

export async function readSavedState(storage) {
  return JSON.parse(await storage.getItem(STORAGE_KEY));
}

/** Saves the state without the session's token, which belongs in the token store. */
export function writeSavedState(storage, { cart, outbox, session: { token, ...session } }) {
  if (!token) return storage.removeItem(STORAGE_KEY);
  return storage.setItem(STORAGE_KEY, JSON.stringify({ cart, outbox, session }));
}
