// The entry of a child process that runs the dev server. See startServerProcess.js.
import { createDevServer } from "@kawo/dev/createDevServer.js";
import { readServerConfig } from "../config.js";
import { createDatabase } from "../database/createDatabase.js";
import { runServer } from "../runServer.js";

const config = readServerConfig(process.env);
const server = await createDevServer({
  config: { ...config, publicApiUrl: `http://${config.host}:${config.port}` },
  database: createDatabase(config.databaseUrl),
  // A benchmark makes no payments and starts no fake Paystack.
  fakePaystack: { url: process.env.FAKE_PAYSTACK_URL, secretKey: process.env.FAKE_PAYSTACK_SECRET_KEY ?? "" },
});
await runServer(server);
