import { openAuthSessionAsync } from "expo-web-browser";

const RETURN_URL = "kawo://payment-return";
const BROWSER_OPTIONS = {
  // iOS: omits the system's "wants to use paystack.com to sign in" dialog.
  preferEphemeralSession: true,
  // Android: keeps the checkout open while the customer makes a transfer in their bank's app.
  showInRecents: true,
};

export function createPaymentSheet() {
  let pendingSession = null;

  return {
    /** Resolves when the sheet closes for any reason. Only the server knows whether the customer paid. */
    async open(authorizationUrl) {
      // expo-web-browser rejects a concurrent session, so a second call waits for the first.
      pendingSession ??= openAuthSessionAsync(authorizationUrl, RETURN_URL, BROWSER_OPTIONS);
      try {
        await pendingSession;
      } finally {
        pendingSession = null;
      }
    },
  };
}
