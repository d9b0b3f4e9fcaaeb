import { readDatabaseUrl } from "../config.js";
import { connectClient } from "../database/connectClient.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const email = process.argv[2]?.trim().toLowerCase();
  if (!email) throw new Error("Usage: npm run grant:support -- <email>");

  const client = await connectClient(readDatabaseUrl(process.env));
  // Users are keyed by Google's id, so a reassigned address can match two. The newest is its current holder.
  const { rowCount } = await client.query(
    `UPDATE users SET roles = array_append(array_remove(roles, 'support'), 'support'), active_role = 'support'
     WHERE id = (SELECT id FROM users WHERE email = $1 ORDER BY created_at DESC LIMIT 1)`,
    [email],
  );
  await client.end();

  if (rowCount === 0) throw new Error(`No account has the email ${email}. Sign in to the app with it first.`);
  console.log(`${email} now has the support role. It shows the next time the app is opened.`);
});
