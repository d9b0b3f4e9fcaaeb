import { RequestError } from "../../http/errors.js";
import { createSession } from "./sessions.js";
import { getUser } from "./userQueries.js";

async function verifyIdToken({ googleVerifier, logger }, idToken) {
  try {
    return await googleVerifier.verifyIdToken(idToken);
  } catch (error) {
    logger.warn({ err: error }, "Google ID token verification is unavailable");
    throw new RequestError(503, "google_unavailable", "We can't reach Google right now. Please try again.");
  }
}

/** Creates the user on first sign-in, and returns `{ token, user }`. */
export async function signInWithGoogle(context, { idToken }) {
  const identity = await verifyIdToken(context, idToken);
  if (!identity) throw new RequestError(401, "invalid_id_token", "Google couldn't confirm that sign-in. Try again.");

  const email = identity.email.toLowerCase();
  const { id } = await context.database
    .insertInto("users")
    .values({ authId: identity.authId, email, name: identity.name ?? "", createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column("authId").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();

  return { token: await createSession(context, id), user: await getUser(context, id) };
}
