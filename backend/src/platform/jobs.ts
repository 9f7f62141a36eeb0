// What a background job is, and what domains may ask of the queue.
import type { Db } from "./database";

export interface JobOptions {
  /** What a `key` means; these are pg-boss's queue policies. */
  policy?: "standard" | "key_strict_fifo" | "short" | "stately" | "exclusive" | "singleton";
  /** How often the job is tried. The default is for ever. */
  attempts?: number;
  /** The first wait after a failure, which then doubles, with jitter. */
  retryDelaySeconds?: number;
  maxRetryDelaySeconds?: number;
  /** How many run at once in each worker process. */
  concurrency?: number;
  timeoutSeconds?: number;
}

export interface JobRequest {
  name: string;
  data: object;
  key?: string;
  delaySeconds?: number;
}

export interface Job<Data extends object> {
  name: string;
  options: JobOptions;
  request(data: Data, when?: Pick<JobRequest, "key" | "delaySeconds">): JobRequest;
}

export type JobHandler<Data> = (
  data: Data,
  progress: { attempt: number; isLastAttempt: boolean },
) => Promise<unknown>;

export interface Jobs {
  /** Inserts the jobs as part of the caller's transaction. */
  enqueue(tx: Db, requests: JobRequest[]): Promise<void>;
  /** A handler that throws is tried again. It may also be run twice after a crash. */
  handle<Data extends object>(job: Job<Data>, handler: JobHandler<Data>): void;
  schedule(job: Job<object>, cron: string): void;
  runAtStart(job: Job<object>): void;
}

export function defineJob<Data extends object = object>(
  name: string,
  options: JobOptions = {},
): Job<Data> {
  return { name, options, request: (data, when) => ({ name, data, ...when }) };
}
