import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { ensureSampleTiles } from "@kawo/dev/roads/sampleTiles.js";

const DEV_ENTRY_PATH = path.join(import.meta.dirname, "serverProcessMain.js");

async function findFreePort() {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

async function isHealthy(url) {
  const response = await fetch(`${url}/health`).catch(() => null);
  return Boolean(response?.ok);
}

/**
 * Starts a server in a child process and waits until it is healthy. Returns `{ url, port, pid, getOutput, stop }`,
 * where `stop(signal)` resolves with the exit code.
 */
export async function startServerProcess({ databaseUrl, fakePaystack, port, environment, entryPath = DEV_ENTRY_PATH }) {
  const serverPort = port ?? (await findFreePort());
  const url = `http://127.0.0.1:${serverPort}`;
  const child = spawn(process.execPath, [entryPath], {
    env: {
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      PORT: serverPort,
      ROAD_TILES_DIRECTORY: await ensureSampleTiles(),
      FAKE_PAYSTACK_URL: fakePaystack?.url,
      FAKE_PAYSTACK_SECRET_KEY: fakePaystack?.secretKey,
      ...environment,
    },
  });
  const exit = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) throw new Error(`The server exited with status ${child.exitCode}:\n${output}`);
    await sleep(100);
  }

  return {
    url,
    port: serverPort,
    pid: child.pid,
    getOutput: () => output,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
