import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Executor } from '../database/database';

export interface Job<Payload> {
  name: string;
  /** Payloads are stored and logged, so they hold identifiers and no health values. */
  payloadSchema: z.ZodType<Payload>;
}

export interface JobHandler {
  name: string;
  /** A rejection makes the worker retry with exponential backoff, so this must be idempotent. */
  run: (payload: unknown) => Promise<void>;
}

export function createJobHandler<Payload>(
  job: Job<Payload>,
  handlePayload: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name: job.name, run: (payload) => handlePayload(job.payloadSchema.parse(payload)) };
}

/** The job runs only if `transaction` commits, and no earlier than `delayMs` from now. */
export async function enqueueJob<Payload extends { userId: string }>(
  transaction: Executor,
  job: Job<Payload>,
  payload: Payload,
  delayMs = 0,
): Promise<void> {
  await transaction.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)},
      flags := array[${payload.userId}],
      run_at := now() + ${delayMs} * interval '1 millisecond'
    )
  `);
}

/** Removes the queued jobs of a user, whose ID is their flag. A running job is left to finish. */
export async function removeUserJobs(transaction: Executor, userId: string): Promise<void> {
  await transaction.execute(sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where flags ? ${userId})
    )
  `);
}
