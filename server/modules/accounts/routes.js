import { profileSchema, ROLES } from "@kawo/domain";
import * as z from "zod";
import { noContentResponse } from "../../http/schemas.js";
import { userSchema } from "./schemas.js";
import { revokeSessions } from "./sessions.js";
import { signInWithGoogle } from "./signInWithGoogle.js";
import { switchActiveRole, updateProfile } from "./updateAccount.js";

// For each IP address, which a mobile carrier shares among many customers.
const MAX_SIGN_INS_PER_MINUTE = 3000;

export function registerAccountRoutes(app, context) {
  app.post("/auth/google", {
    config: { access: "public", rateLimit: { max: MAX_SIGN_INS_PER_MINUTE } },
    schema: {
      summary: "Exchange a Google ID token for a session token",
      body: z.object({ idToken: z.string().min(1).max(8192) }),
      response: { 200: z.object({ token: z.string(), user: userSchema }) },
    },
    handler: ({ body }) => signInWithGoogle(context, body),
  });

  app.post("/auth/sign-out", {
    config: { access: "signedIn" },
    schema: { summary: "Revoke the current session", response: noContentResponse },
    handler: async ({ user }, reply) => {
      await revokeSessions(context, "id", "=", user.sessionId);
      reply.status(204);
    },
  });

  app.get("/me", {
    config: { access: "signedIn" },
    schema: { summary: "Get the signed-in user", response: { 200: userSchema } },
    handler: ({ user }) => user,
  });

  app.put("/me", {
    config: { access: "signedIn" },
    schema: { summary: "Set the name and phone number", body: profileSchema, response: { 200: userSchema } },
    handler: ({ user, body }) => updateProfile(context, { ...body, userId: user.id }),
  });

  app.put("/me/active-role", {
    config: { access: "signedIn" },
    schema: { summary: "Switch role", body: z.object({ role: z.enum(ROLES) }), response: { 200: userSchema } },
    handler: ({ user, body }) => switchActiveRole(context, { user, role: body.role }),
  });
}
