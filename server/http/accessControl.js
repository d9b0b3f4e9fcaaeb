import { hash, timingSafeEqual } from "node:crypto";
import { findSessionUser } from "../modules/accounts/sessions.js";
import { RequestError } from "./errors.js";

const USER_RULES = {
  signedIn: { isAllowed: () => true },
  customer: { isAllowed: (user) => user.phone !== null, message: "Add your name and phone number first." },
  vendorStaff: { isAllowed: (user) => user.roles.includes("vendor"), message: "This is for a shop's staff only." },
  vendorOwner: { isAllowed: (user) => user.isVendorOwner, message: "Only the shop's owner can do this." },
  rider: { isAllowed: (user) => user.roles.includes("rider"), message: "This is for approved riders only." },
  support: { isAllowed: (user) => user.roles.includes("support"), message: "This is for Kawo support only." },
};
const ACCESS_RULE_NAMES = ["public", "pbx", ...Object.keys(USER_RULES)];

function hasPbxCredentials(request, pbxSecret) {
  if (!pbxSecret) return false;
  const expectedHeader = `Basic ${Buffer.from(`pbx:${pbxSecret}`).toString("base64")}`;
  const actualHeader = request.headers.authorization ?? "";
  return timingSafeEqual(hash("sha256", actualHeader, "buffer"), hash("sha256", expectedHeader, "buffer"));
}

function checkAccess(request, config) {
  const { access } = request.routeOptions.config;
  if (request.is404 || access === "public") return;
  if (access === "pbx") {
    if (hasPbxCredentials(request, config.pbxSecret)) return;
    throw new RequestError(401, "unauthorized", "Send HTTP basic credentials pbx:PBX_SECRET.");
  }
  if (!request.user) throw new RequestError(401, "unauthorized", "Please sign in again.");
  const rule = USER_RULES[access];
  if (!rule.isAllowed(request.user)) throw new RequestError(403, "forbidden", rule.message);
}

/** Sets `request.user` and enforces each route's `config.access`. A route without a valid rule fails at start-up. */
export function registerAccessControl(app, context) {
  app.decorateRequest("user", null);

  app.addHook("onRoute", (route) => {
    if (!ACCESS_RULE_NAMES.includes(route.config?.access)) {
      throw new Error(`${route.method} ${route.url} needs config.access, one of: ${ACCESS_RULE_NAMES.join(", ")}`);
    }
  });

  app.addHook("onRequest", async (request) => {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization)?.[1];
    if (token) request.user = await findSessionUser(context, token);
  });

  // This runs after the rate limiter, which also counts refused requests, and before the body is read.
  app.addHook("preParsing", async (request) => checkAccess(request, context.config));
}
