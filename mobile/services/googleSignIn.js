import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

/** Signs in with the authorization code flow and PKCE. `clientId` is this platform's OAuth client. */
export function createGoogleSignIn({ clientId }) {
  // Google requires a single slash after a custom scheme.
  const redirectUri = `${applicationId}:/oauthredirect`;

  return {
    /** Resolves to Google's ID token, or to null if the user cancels. */
    async signIn() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ["openid", "email", "profile"],
        prompt: Prompt.SelectAccount,
      });
      // Without showInRecents, Android closes the page when the user switches apps to read a verification code.
      const result = await request.promptAsync(GOOGLE_ENDPOINTS, { showInRecents: true });
      if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
      if (result.type !== "success") return null;

      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
        GOOGLE_ENDPOINTS,
      );
      if (!idToken) throw new Error("Google's token response contains no id_token");
      return idToken;
    },
  };
}
