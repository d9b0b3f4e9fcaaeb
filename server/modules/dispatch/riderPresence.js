import { SECOND_MS } from "@kawo/domain";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { sql } from "kysely";

export const PRESENCE_REFRESH_INTERVAL_MS = 15 * SECOND_MS;
// Riders on a process that was killed stop getting offers after this long.
const PRESENCE_LIFETIME_MS = 40 * SECOND_MS;

export async function markRiderConnected({ database, clock }, userId) {
  await database
    .updateTable("riders")
    .set({ connectedUntil: addMilliseconds(clock.now(), PRESENCE_LIFETIME_MS) })
    .where("userId", "=", userId)
    .execute();
}

export async function markRiderDisconnected({ database }, userId) {
  await database.updateTable("riders").set({ connectedUntil: null }).where("userId", "=", userId).execute();
}

/** Skips locked riders, so that this many-row update cannot deadlock. The next refresh reaches them in time. */
export async function refreshRiderPresence({ database, clock, realtime }) {
  const unlockedRiderIds = database
    .selectFrom("riders")
    .select("userId")
    .where("userId", "=", sql`any(${realtime.listLocalUserIds()})`)
    .forNoKeyUpdate()
    .skipLocked();
  await database
    .updateTable("riders")
    .set({ connectedUntil: addMilliseconds(clock.now(), PRESENCE_LIFETIME_MS) })
    .where("userId", "in", unlockedRiderIds)
    .execute();
}
