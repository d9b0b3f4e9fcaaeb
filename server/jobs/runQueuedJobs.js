import { submitRefund } from "../modules/payments/submitRefund.js";
import { SUBMIT_REFUND_QUEUE } from "./createJobQueue.js";

// With one run every 2 seconds, this stays under Paystack's 600 requests a minute.
const BATCH_SIZE = 5;

const JOB_HANDLERS = { [SUBMIT_REFUND_QUEUE]: submitRefund };

async function runJob(context, job) {
  try {
    await JOB_HANDLERS[job.name](context, job.data);
    await context.jobQueue.complete(job.name, job.id);
  } catch (error) {
    context.logger.warn({ err: error, queueName: job.name }, "Job failed and will be retried");
    await context.jobQueue.fail(job.name, job.id, { message: error.message });
  }
}

/**
 * Runs one batch of each queue's due jobs. pg-boss 10's own `work` loop does not await the recording of an outcome,
 * so a lost database connection would end the process.
 */
export async function runQueuedJobs(context, fetchOptions = { batchSize: BATCH_SIZE }) {
  for (const queueName of Object.keys(JOB_HANDLERS)) {
    const jobs = await context.jobQueue.fetch(queueName, fetchOptions);
    await Promise.all(jobs.map((job) => runJob(context, job)));
  }
}
