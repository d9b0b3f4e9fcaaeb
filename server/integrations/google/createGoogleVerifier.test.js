import { generateKeyPairSync, sign } from "node:crypto";
import { inspect } from "node:util";
import Fastify from "fastify";
import { expect, onTestFinished, test, vi } from "vitest";
import { createGoogleVerifier } from "./createGoogleVerifier.js";

const KEY_ID = "key-1";
const NOW_SECONDS = Math.floor(Date.now() / 1000);
const VALID_CLAIMS = {
  iss: "https://accounts.google.com",
  aud: "android-client",
  sub: "108234567890123456789",
  email: "amaka@example.com",
  email_verified: true,
  name: "Amaka Obi",
  iat: NOW_SECONDS,
  exp: NOW_SECONDS + 3600,
};

const googleKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString("base64url");
}

function createIdToken(claims = {}, privateKey = googleKeys.privateKey) {
  const content = `${encodeSegment({ alg: "RS256", kid: KEY_ID })}.${encodeSegment({ ...VALID_CLAIMS, ...claims })}`;
  return `${content}.${sign("sha256", Buffer.from(content), privateKey).toString("base64url")}`;
}

function sendCertificates(request, reply) {
  reply.header("cache-control", "public, max-age=3600");
  reply.send({ [KEY_ID]: googleKeys.publicKey.export({ type: "spki", format: "pem" }) });
}

async function createTestVerifier(certificatesHandler = sendCertificates) {
  const app = Fastify({ forceCloseConnections: true });
  app.get("/", certificatesHandler);
  onTestFinished(() => app.close());
  const certificatesUrl = await app.listen({ host: "127.0.0.1", port: 0 });
  return createGoogleVerifier({ clientIds: ["android-client", "ios-client"], certificatesUrl });
}

test.each(["android-client", "ios-client"])("returns the identity in a token issued to %s", async (aud) => {
  const verifier = await createTestVerifier();

  expect(await verifier.verifyIdToken(createIdToken({ aud }))).toEqual({
    authId: "108234567890123456789",
    email: "amaka@example.com",
    name: "Amaka Obi",
  });
});

test("returns an empty name when the token has none", async () => {
  const verifier = await createTestVerifier();

  expect(await verifier.verifyIdToken(createIdToken({ name: undefined }))).toMatchObject({ name: "" });
});

test.each([
  ["another app's audience", { aud: "other-client" }],
  ["another issuer", { iss: "https://issuer.example" }],
  ["a past expiry", { iat: NOW_SECONDS - 7200, exp: NOW_SECONDS - 3600 }],
  ["an unverified email", { email_verified: false }],
  ["no email", { email: undefined }],
  ["no subject", { sub: undefined }],
])("returns null for a token with %s", async (description, claims) => {
  const verifier = await createTestVerifier();

  expect(await verifier.verifyIdToken(createIdToken(claims))).toBeNull();
});

test.each([
  ["signed with another key", createIdToken({}, generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey)],
  ["unsigned", `${encodeSegment({ alg: "none", kid: KEY_ID })}.${encodeSegment(VALID_CLAIMS)}.`],
  ["malformed", "a.b.c"],
  ["undefined", undefined],
])("returns null when the token is %s", async (description, idToken) => {
  const verifier = await createTestVerifier();

  expect(await verifier.verifyIdToken(idToken)).toBeNull();
});

test("downloads the certificates once within max-age", async () => {
  const certificatesHandler = vi.fn(sendCertificates);
  const verifier = await createTestVerifier(certificatesHandler);

  await verifier.verifyIdToken(createIdToken());
  await verifier.verifyIdToken(createIdToken());

  expect(certificatesHandler).toHaveBeenCalledTimes(1);
});

test.each([
  ["answers 503", (request, reply) => reply.code(503).send()],
  ["times out", () => {}],
])("rejects when the certificate server %s", async (description, certificatesHandler) => {
  const verifier = await createTestVerifier(certificatesHandler);

  await expect(verifier.verifyIdToken(createIdToken())).rejects.toThrow("Failed to retrieve verification certificates");
});

test("keeps the token out of a download error", async () => {
  const verifier = await createTestVerifier((request, reply) => reply.code(404).send());
  const idToken = createIdToken();

  await expect(verifier.verifyIdToken(idToken)).rejects.toSatisfy((error) => !inspect(error).includes(idToken));
});

test.each([[undefined], [[]]])("throws when clientIds is %j", (clientIds) => {
  expect(() => createGoogleVerifier({ clientIds })).toThrow("clientIds must contain");
});
