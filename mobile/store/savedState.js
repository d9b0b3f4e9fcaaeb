// A change to the saved shape needs a new version and a migration from this one.
const STORAGE_KEY = "kawo.state.v1";

export async function readSavedState(storage) {
  return JSON.parse(await storage.getItem(STORAGE_KEY));
}

/** Saves the cart and the session without its token, which belongs in the token store. */
export function writeSavedState(storage, { cart, session: { token, ...session } }) {
  return token ? storage.setItem(STORAGE_KEY, JSON.stringify({ cart, session })) : storage.removeItem(STORAGE_KEY);
}
