import { sql } from "kysely";
import { readDatabaseUrl } from "../config.js";
import { connectDatabase } from "../database/createDatabase.js";
import { createRevokeChanges } from "../modules/accounts/changeRoles.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const email = process.argv[2]?.trim().toLowerCase();
  if (!email) throw new Error("Usage: npm run revoke:support -- <email>");

  const database = await connectDatabase(readDatabaseUrl(process.env));
  const { numUpdatedRows } = await database
    .updateTable("users")
    .set(createRevokeChanges("support"))
    .where("email", "=", email)
    .where(sql`'support' = any(roles)`)
    .executeTakeFirst();
  await database.destroy();

  if (numUpdatedRows === 0n) throw new Error(`No support agent has the email ${email}.`);
  console.log(`${email} no longer has the support role.`);
});
