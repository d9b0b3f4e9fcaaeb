import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";

const FAULT_DURATION_MS = 3000;

/** SIGKILL also drops the process's sockets and loses the webhooks that are sent to it. */
async function killProcess({ serverProcesses, startProcess }, round) {
  const index = round % serverProcesses.length;
  const exitCode = await serverProcesses[index].stop("SIGKILL");
  if (exitCode !== null) throw new Error(`A server had exited by itself:\n${serverProcesses[index].getOutput()}`);
  serverProcesses[index] = await startProcess(serverProcesses[index].port);
}

async function cutDatabaseConnections({ database }) {
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`.execute(
    database,
  );
}

async function failPaystack({ fakePaystack }, round) {
  const failures = [500, "timeoutAfterProcessing", 429, "timeout"];
  fakePaystack.failRequests({ failure: failures[round % failures.length] });
  await sleep(FAULT_DURATION_MS);
  fakePaystack.clearFailures();
}

/** Applies each kind of fault in turn until `signal` aborts. Resolves with the number of rounds. */
export async function injectFaults(system, signal) {
  let round = 0;
  for (; !signal.aborted; round += 1) {
    for (const applyFault of [killProcess, cutDatabaseConnections, failPaystack]) {
      await sleep(FAULT_DURATION_MS);
      await applyFault(system, round);
    }
  }
  return round;
}
