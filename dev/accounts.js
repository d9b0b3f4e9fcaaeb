const TEST_TOKEN_PREFIX = "test-login:";

export const TEST_ACCOUNTS = [
  { email: "amaka@kawo.test", name: "Amaka Obi", description: "Customer in Yaba" },
  { email: "bisi@kawo.test", name: "Bisi Adeyemi", description: "Owner of Iya Bisi Kitchen" },
  { email: "tunde@kawo.test", name: "Tunde Afolabi", description: "Rider" },
  { email: "zainab@kawo.test", name: "Zainab Bello", description: "Support agent" },
];

/** Creates the ID token that `fakeGoogleVerifier` accepts in place of Google's. */
export function createTestIdToken({ email, name = "" }) {
  return TEST_TOKEN_PREFIX + JSON.stringify({ email, name });
}

export function getTestAuthId(email) {
  return `test-${email}`;
}

export const fakeGoogleVerifier = {
  async verifyIdToken(idToken) {
    if (!idToken.startsWith(TEST_TOKEN_PREFIX)) return null;
    const { email, name } = JSON.parse(idToken.slice(TEST_TOKEN_PREFIX.length));
    return { authId: getTestAuthId(email), email, name };
  },
};
