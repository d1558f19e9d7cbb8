import type { Cadence, Jobs } from '../../server/src/jobs/jobs';

const EVERY_MS: Record<Cadence, number> = { minute: 60_000, hour: 3_600_000 };
const RETRY_MS = 5000;
/** A longer delay overflows a timer, which then fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

export interface TimerJobs extends Jobs {
  /** Does all recurring work now. */
  runRecurring(): Promise<void>;
}

/** Jobs for the in-memory server. They are lost with the process, as its data is. */
export function createTimerJobs(): TimerJobs {
  const waiting = new Map<string | symbol, NodeJS.Timeout>();
  const running = new Set<Promise<unknown>>();
  const recurring: { name: string; every: Cadence; run: () => Promise<void> }[] = [];
  let report: ((error: unknown) => void) | undefined;

  function schedule(key: string | symbol, at: number, run: () => Promise<void>) {
    const fire = () => {
      waiting.delete(key);
      if (at > Date.now()) {
        return schedule(key, at, run);
      }
      const job = run()
        .catch(error => {
          report?.(error);
          schedule(key, Date.now() + RETRY_MS, run);
        })
        .finally(() => running.delete(job));
      running.add(job);
    };
    clearTimeout(waiting.get(key));
    const delay = Math.min(Math.max(0, at - Date.now()), MAX_DELAY_MS);
    waiting.set(key, setTimeout(fire, delay).unref());
  }

  return {
    task:
      (name, payloadSchema, run) =>
      async (payload, { runAt, key } = {}) =>
        schedule(key ? `${name}:${key}` : Symbol(name), runAt?.getTime() ?? 0, async () =>
          run(payloadSchema.parse(payload)),
        ),

    recurring(name, every, run) {
      recurring.push({ name, every, run });
    },

    async runRecurring() {
      for (const { run } of recurring) {
        await run();
      }
    },

    async start(onError) {
      report = onError;
      for (const { name, every, run } of recurring) {
        const timer = setInterval(() => schedule(name, 0, run), EVERY_MS[every]);
        waiting.set(Symbol(name), timer.unref());
      }
    },

    async stop() {
      await Promise.all(running);
      waiting.forEach(clearTimeout);
      waiting.clear();
    },
  };
}
