import { hash, randomBytes } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { prepareQuery } from "../../database/prepareQuery.js";
import { selectUsers } from "./userQueries.js";

const SESSION_LIFETIME_DAYS = 90;

const hashToken = (token) => hash("sha256", token);

/** Returns the new session's token. Only its hash is stored. */
export async function createSession({ database, clock }, userId) {
  const token = randomBytes(32).toString("base64url");
  await database
    .insertInto("sessions")
    .values({ userId, tokenHash: hashToken(token), expiresAt: addDays(clock.now(), SESSION_LIFETIME_DAYS) })
    .execute();
  return token;
}

const fetchSessionUsers = prepareQuery((database, parameter) =>
  selectUsers(database)
    .innerJoin("sessions", "sessions.userId", "users.id")
    .select("sessions.id as sessionId")
    .where("sessions.tokenHash", "=", parameter("tokenHash"))
    .where("sessions.expiresAt", ">", parameter("now")),
);

export async function findSessionUser({ database, clock }, token) {
  const [user] = await fetchSessionUsers(database, { tokenHash: hashToken(token), now: clock.now() });
  return user;
}

/** Deletes the sessions that match a Kysely `where` condition and closes their sockets. */
export async function revokeSessions({ database, realtime }, ...condition) {
  const sessions = await database
    .deleteFrom("sessions")
    .where(...condition)
    .returning("id")
    .execute();
  realtime.disconnectSessions(sessions.map((session) => session.id));
}

export function deleteExpiredSessions(context) {
  return revokeSessions(context, "expiresAt", "<=", context.clock.now());
}
