import { readDatabaseUrl } from "../config.js";
import { connectDatabase } from "../database/createDatabase.js";
import { createGrantChanges } from "../modules/accounts/changeRoles.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const email = process.argv[2]?.trim().toLowerCase();
  if (!email) throw new Error("Usage: npm run grant:support -- <email>");

  const database = await connectDatabase(readDatabaseUrl(process.env));
  // Users are keyed by Google's id, so a reassigned address can match two. The newest is its current holder.
  const newestUserId = database
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
    .orderBy("createdAt", "desc")
    .limit(1);
  const { numUpdatedRows } = await database
    .updateTable("users")
    .set({ ...createGrantChanges("support"), activeRole: "support" })
    .where("id", "=", newestUserId)
    .executeTakeFirst();
  await database.destroy();

  if (numUpdatedRows === 0n) throw new Error(`No account has the email ${email}. Sign in to the app with it first.`);
  console.log(`${email} now has the support role. It shows the next time the app is opened.`);
});
