import { createTestIdToken } from "../accounts.js";
import { AccountPicker } from "./overlays/AccountPicker.js";
import { showOverlay } from "./overlays/OverlayHost.js";

export const fakeGoogleSignIn = {
  async signIn() {
    const account = await showOverlay(AccountPicker);
    return account ? createTestIdToken(account) : null;
  },
};
