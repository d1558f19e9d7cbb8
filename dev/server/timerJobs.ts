import { MS_PER_HOUR } from '@topoff/core/dates';
import type { Clock } from '../../server/src/clock';
import { PATROL_MS, type Jobs } from '../../server/src/jobs/jobs';

const TICK_MS = 25;
const RETRY_MS = 5000;

type Work = () => Promise<void>;

interface TimerJobs extends Jobs {
  /** Does all recurring work now. */
  runRecurring(): Promise<void>;
}

/** Jobs that need no database and follow a clock that can be set. They are lost with the process. */
export function createTimerJobs(clock: Clock): TimerJobs {
  const waiting = new Map<string | symbol, { runAt: Date; run: Work }>();
  const running = new Set<Promise<void>>();
  const recurring: { everyMs: number; run: Work }[] = [];
  let timers: NodeJS.Timeout[] = [];

  const queue = (run: Work, runAt = new Date(0), key?: string) =>
    waiting.set(key ?? Symbol(), { runAt, run });

  function runDue(onError: (error: unknown) => void) {
    for (const [key, { runAt, run }] of waiting) {
      if (runAt <= clock.now()) {
        waiting.delete(key);
        const job = run()
          .catch(error => {
            onError(error);
            setTimeout(() => queue(run), RETRY_MS).unref();
          })
          .finally(() => running.delete(job));
        running.add(job);
      }
    }
  }

  return {
    task:
      (name, payloadSchema, run) =>
      async (payload, { runAt, key } = {}) => {
        queue(async () => run(payloadSchema.parse(payload)), runAt, key && `${name}:${key}`);
      },

    hourly(_name, run) {
      recurring.push({ everyMs: MS_PER_HOUR, run });
    },

    patrol(run) {
      recurring.push({ everyMs: PATROL_MS, run });
    },

    async runRecurring() {
      for (const { run } of recurring) {
        await run();
      }
    },

    async start(onError) {
      timers = [
        setInterval(() => runDue(onError), TICK_MS),
        ...recurring.map(({ everyMs, run }) => setInterval(() => queue(run), everyMs)),
      ].map(timer => timer.unref());
    },

    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(running);
    },
  };
}
