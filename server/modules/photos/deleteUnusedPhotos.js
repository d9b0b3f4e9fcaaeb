import { subHours } from "date-fns/subHours";
import { sql } from "kysely";

const RETENTION_HOURS = 24;

const isUsed = sql`(
  exists (select from items where items.photo_id = photos.id)
  or exists (select from vendors where vendors.logo_id = photos.id)
)`;
const isUnused = sql`not ${isUsed}`;

/** Updates each photo's `unusedSince`, and deletes those that no item or logo has used for RETENTION_HOURS. */
export async function deleteUnusedPhotos({ database, clock }) {
  const now = clock.now();
  const photos = database.updateTable("photos");
  await photos.set({ unusedSince: null }).where("unusedSince", "is not", null).where(isUsed).execute();
  await photos.set({ unusedSince: now }).where("unusedSince", "is", null).where(isUnused).execute();

  const expiredPhotos = database
    .selectFrom("photos")
    .select("id")
    .where("unusedSince", "<=", subHours(now, RETENTION_HOURS))
    .where(isUnused)
    .forUpdate()
    .skipLocked();
  await database.deleteFrom("photos").where("id", "in", expiredPhotos).execute();
}
