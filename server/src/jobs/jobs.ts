import type { z } from 'zod';

interface JobOptions {
  /** At once if left out. */
  runAt?: Date;
  /** Replaces a waiting job of the same task and key. */
  key?: string;
}

type Enqueue<Payload> = (payload: Payload, options?: JobOptions) => Promise<void>;

export const PATROL_MS = 2000;

/** Work that is done later. A job that throws is tried again, so each must be safe to repeat. */
export interface Jobs {
  /** Declares a task, before `start`, and returns the way to queue it. */
  task<Payload extends object>(
    name: string,
    payloadSchema: z.ZodType<Payload>,
    run: (payload: Payload) => Promise<void>,
  ): Enqueue<Payload>;
  /** Declares work that one of the processes does each hour. */
  hourly(name: string, run: () => Promise<void>): void;
  /** Declares work that every process does each PATROL_MS, outside the queue and its locks. */
  patrol(run: () => Promise<void>): void;
  start(onError: (error: unknown) => void): Promise<void>;
  /** Waits for the jobs that are running. */
  stop(): Promise<void>;
}
