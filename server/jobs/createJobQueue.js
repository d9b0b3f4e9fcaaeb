import { CompiledQuery } from "kysely";
import PgBoss from "pg-boss";

export const SUBMIT_REFUND_QUEUE = "submit-refund";

// A job must eventually succeed, so it is retried every 30 seconds for a year.
const JOB_OPTIONS = { retryLimit: 1_000_000, retryDelay: 30, expireInSeconds: 60, retentionDays: 365 };

export async function createJobQueue(databaseUrl, logger) {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: 2,
    schedule: false,
    maintenanceIntervalSeconds: 30,
  });
  jobQueue.on("error", (error) => logger.warn({ err: error }, "Job queue failed"));
  await jobQueue.start();
  await jobQueue.createQueue(SUBMIT_REFUND_QUEUE);
  return jobQueue;
}

/** Enqueues inside `transaction`, so a rollback discards the job. */
export async function enqueueJob(transaction, queueName, data) {
  const executeSql = (text, values) => transaction.database.executeQuery(CompiledQuery.raw(text, values));
  await transaction.jobQueue.send(queueName, data, { ...JOB_OPTIONS, db: { executeSql } });
}
