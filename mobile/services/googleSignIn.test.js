import { exchangeCodeAsync } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";
import { createGoogleSignIn } from "./googleSignIn.js";

jest.mock("expo-application", () => ({ applicationId: "ng.kawo.app" }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "google-id-token" })),
}));

const googleSignIn = createGoogleSignIn({ clientId: "client-id" });

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (authorizationUrl, redirectUri) => {
    const state = new URL(authorizationUrl).searchParams.get("state");
    return { type: "success", url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}` };
  });
}

test("requests an authorization code with PKCE and the application id's redirect URI", async () => {
  mockRedirect({ code: "authorization-code" });

  await googleSignIn.signIn();

  const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    client_id: "client-id",
    redirect_uri: "ng.kawo.app:/oauthredirect",
    response_type: "code",
    code_challenge_method: "S256",
    scope: "openid email profile",
  });
});

test("exchanges the code together with its verifier", async () => {
  mockRedirect({ code: "authorization-code" });

  await googleSignIn.signIn();

  expect(exchangeCodeAsync.mock.lastCall[0]).toMatchObject({
    code: "authorization-code",
    extraParams: { code_verifier: expect.stringMatching(/^\w{43,128}$/) },
  });
});

test("resolves to the ID token", async () => {
  mockRedirect({ code: "authorization-code" });

  expect(await googleSignIn.signIn()).toBe("google-id-token");
});

test.each(["cancel", "dismiss"])("resolves to null when the browser reports %s", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await googleSignIn.signIn()).toBeNull();
});

test("resolves to null when the user declines on Google's page", async () => {
  mockRedirect({ error: "access_denied" });

  expect(await googleSignIn.signIn()).toBeNull();
});

test("rejects a redirect whose state differs from the request's", async () => {
  mockRedirect({ code: "authorization-code", state: "other-state" });

  await expect(googleSignIn.signIn()).rejects.toMatchObject({ code: "state_mismatch" });
});
