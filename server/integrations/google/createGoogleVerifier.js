import { OAuth2Client } from "google-auth-library";
import * as z from "zod";

const GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs";
const ISSUERS = ["accounts.google.com", "https://accounts.google.com"];
const DOWNLOAD_TIMEOUT_MS = 5000;

/** `clientIds` lists the app's OAuth client id on each platform. Create one verifier: it caches the certificates. */
export function createGoogleVerifier({ clientIds, certificatesUrl = GOOGLE_CERTIFICATES_URL }) {
  // Without an audience, google-auth-library accepts a token issued to any app.
  if (!clientIds?.length) throw new Error("clientIds must contain at least one Google OAuth client id");

  const client = new OAuth2Client({
    endpoints: { oauth2FederatedSignonPemCertsUrl: certificatesUrl },
    transporterOptions: { timeout: DOWNLOAD_TIMEOUT_MS },
  });

  /**
   * Returns `{ authId, email, name }`, or null for an invalid token or an unverified email. Rejects only when the
   * certificates cannot be downloaded.
   */
  async function verifyIdToken(idToken) {
    if (!z.jwt().safeParse(idToken).success) return null;
    // These are the two steps of client.verifyIdToken, whose errors do not distinguish an outage from a bad token.
    const { certs } = await client.getFederatedSignonCertsAsync();
    // A verification error quotes the token or its claims, so it is discarded.
    const ticket = await client.verifySignedJwtWithCertsAsync(idToken, certs, clientIds, ISSUERS).catch(() => null);
    const claims = ticket?.getPayload();
    if (!claims?.sub || !claims.email || claims.email_verified !== true) return null;
    return { authId: claims.sub, email: claims.email, name: claims.name ?? "" };
  }

  return { verifyIdToken };
}
