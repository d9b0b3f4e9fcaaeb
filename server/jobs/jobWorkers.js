import { submitRefund } from "../modules/payments/submitRefund.js";
import { SUBMIT_REFUND_QUEUE } from "./createJobQueue.js";

// With one poll every 2 seconds, this stays under Paystack's 600 requests a minute.
const BATCH_SIZE = 5;

export const JOB_HANDLERS = { [SUBMIT_REFUND_QUEUE]: submitRefund };

/** Runs one job and records its outcome. Recording each one keeps a failure from repeating its whole batch. */
export async function runJob(context, job) {
  try {
    await JOB_HANDLERS[job.name](context, job.data);
    await context.jobQueue.complete(job.name, job.id);
  } catch (error) {
    context.logger.warn({ err: error, queueName: job.name }, "Job failed and will be retried");
    await context.jobQueue.fail(job.name, job.id, { message: error.message });
  }
}

export async function startJobWorkers(context) {
  for (const queueName of Object.keys(JOB_HANDLERS)) {
    await context.jobQueue.work(queueName, { batchSize: BATCH_SIZE }, async (jobs) => {
      await Promise.all(jobs.map((job) => runJob(context, job)));
    });
  }
}
