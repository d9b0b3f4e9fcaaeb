import { readDatabaseUrl } from "../config.js";
import { connectClient } from "../database/connectClient.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const email = process.argv[2]?.trim().toLowerCase();
  if (!email) throw new Error("Usage: npm run revoke:support -- <email>");

  const client = await connectClient(readDatabaseUrl(process.env));
  const { rowCount } = await client.query(
    `UPDATE users SET roles = array_remove(roles, 'support'), active_role = 'customer'
     WHERE email = $1 AND 'support' = ANY (roles)`,
    [email],
  );
  await client.end();

  if (rowCount === 0) throw new Error(`No support agent has the email ${email}.`);
  console.log(`${email} no longer has the support role.`);
});
