import { setTimeout as sleep } from "node:timers/promises";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@kawo/domain";
import { deleteOldIdempotencyKeys } from "../http/idempotency.js";
import { deleteExpiredSessions } from "../modules/accounts/sessions.js";
import { completeDeletionRequests } from "../modules/deletion/completeDeletionRequests.js";
import { expireRiderOffers } from "../modules/dispatch/expireRiderOffers.js";
import { PRESENCE_REFRESH_INTERVAL_MS, refreshRiderPresence } from "../modules/dispatch/riderPresence.js";
import { runDispatchRound } from "../modules/dispatch/runDispatchRound.js";
import { expireLoyaltyPoints } from "../modules/loyalty/expireLoyaltyPoints.js";
import { cancelRiderlessOrders, rejectUnacceptedOrders } from "../modules/orders/expireOrders.js";
import { reportStalledOrders } from "../modules/orders/reportStalledOrders.js";
import { cancelUnpaidOrders } from "../modules/payments/cancelUnpaidOrders.js";
import { verifyOpenDisputes } from "../modules/payments/openDisputes.js";
import { verifyDueAttempts } from "../modules/payments/verifyPayments.js";
import { verifyDueRefunds } from "../modules/payments/verifyRefunds.js";
import { deleteUnusedPhotos } from "../modules/photos/deleteUnusedPhotos.js";
import { deleteOldRiderLocations } from "../modules/tracking/recordRiderLocation.js";
import { refreshDueDeliveries } from "../modules/tracking/refreshDelivery.js";
import { runQueuedJobs } from "./runQueuedJobs.js";

/** Every server process runs every task. Row locks and unique indexes make each effect happen once. */
export const PERIODIC_TASKS = [
  { run: refreshRiderPresence, intervalMs: PRESENCE_REFRESH_INTERVAL_MS },
  { run: verifyDueAttempts, intervalMs: 5 * SECOND_MS },
  { run: verifyDueRefunds, intervalMs: MINUTE_MS },
  { run: verifyOpenDisputes, intervalMs: HOUR_MS },
  { run: cancelUnpaidOrders, intervalMs: SECOND_MS },
  { run: rejectUnacceptedOrders, intervalMs: SECOND_MS },
  { run: reportStalledOrders, intervalMs: 10 * SECOND_MS },
  { run: cancelRiderlessOrders, intervalMs: SECOND_MS },
  { run: refreshDueDeliveries, intervalMs: 2 * SECOND_MS },
  { run: expireRiderOffers, intervalMs: SECOND_MS },
  { run: runDispatchRound, intervalMs: SECOND_MS },
  { run: expireLoyaltyPoints, intervalMs: MINUTE_MS },
  { run: deleteExpiredSessions, intervalMs: MINUTE_MS },
  { run: deleteOldIdempotencyKeys, intervalMs: HOUR_MS },
  { run: deleteOldRiderLocations, intervalMs: HOUR_MS },
  { run: deleteUnusedPhotos, intervalMs: HOUR_MS },
  { run: completeDeletionRequests, intervalMs: MINUTE_MS },
];

function startTask(context, { run, intervalMs }) {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatTask() {
    while (!signal.aborted) {
      await run(context).catch((error) => context.logger.error({ err: error, task: run.name }, "Periodic task failed"));
      await sleep(intervalMs, null, { signal }).catch(() => {});
    }
  }

  const loop = repeatTask();
  return function stopTask() {
    controller.abort();
    return loop;
  };
}

/** Starts the tasks and the job queue's worker. Returns a function that stops them and waits for the running ones. */
export function startPeriodicTasks(context) {
  const tasks = [...PERIODIC_TASKS, { run: runQueuedJobs, intervalMs: 2 * SECOND_MS }];
  const stopFunctions = tasks.map((task) => startTask(context, task));
  return () => Promise.all(stopFunctions.map((stopTask) => stopTask()));
}
