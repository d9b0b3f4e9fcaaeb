export const API_PORT = 3000;

/** `expoHostname` is the host that serves the bundle, where `npm run dev` also runs the API. */
export function getApiUrl(expoHostname) {
  return process.env.EXPO_PUBLIC_API_URL || `http://${expoHostname}:${API_PORT}`;
}
