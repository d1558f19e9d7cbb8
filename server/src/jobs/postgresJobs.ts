import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger,
  makeWorkerUtils,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type RunnerOptions,
  type TaskList,
  type WorkerUtils,
} from 'graphile-worker';
import { withDefaultUser } from '../db/connection';
import { PATROL_MS, type Jobs } from './jobs';

const CONCURRENCY = 2;
const RESTART_MS = 1000;

export function createPostgresJobs(url: string): Jobs {
  const connectionString = withDefaultUser(url);
  const taskList: TaskList = {};
  const cronItems: CronItem[] = [];
  const patrols: (() => Promise<void>)[] = [];
  let round: Promise<unknown> | undefined;
  let nextRound: NodeJS.Timeout | undefined;
  let queue: WorkerUtils | undefined;
  let supervision: Promise<void> | undefined;
  let stopping = false;
  let requestStop = () => {};
  const stopRequested = new Promise<'stop'>(resolve => {
    requestStop = () => resolve('stop');
  });

  /** A runner gives up when the database fails it at a bad moment, so another takes over. */
  async function supervise(first: Runner, options: RunnerOptions, onError: (e: unknown) => void) {
    for (let next: Runner | undefined = first; next || !stopping; next = undefined) {
      try {
        const runner = next ?? (await run(options));
        if ((await Promise.race([runner.promise, stopRequested])) === 'stop') {
          return await runner.stop();
        }
      } catch (error) {
        onError(error);
      }
      await sleep(RESTART_MS);
    }
  }

  function keepPatrolling(onError: (error: unknown) => void) {
    nextRound = setTimeout(() => {
      round = Promise.all(patrols.map(perform => perform().catch(onError))).then(
        () => stopping || keepPatrolling(onError),
      );
    }, PATROL_MS);
  }

  return {
    task(name, payloadSchema, perform) {
      taskList[name] = payload => perform(payloadSchema.parse(payload));
      return async (payload, { runAt, key } = {}) => {
        if (!queue) {
          throw new Error(`The job ${name} was queued before the jobs were started.`);
        }
        await queue.addJob(name, payload, { runAt, jobKey: key && `${name}:${key}` });
      };
    },

    hourly(name, perform) {
      taskList[name] = () => perform();
      cronItems.push({ task: name, match: '0 * * * *', options: { jobKey: name } });
    },

    patrol(perform) {
      patrols.push(perform);
    },

    async start(onError) {
      const logger = new Logger(() => (level, message) => {
        if (level === 'error') {
          onError(new Error(message));
        }
      });
      const options: RunnerOptions = {
        connectionString,
        logger,
        taskList,
        parsedCronItems: parseCronItems(cronItems),
        concurrency: CONCURRENCY,
        // One more connection listens for new jobs.
        maxPoolSize: CONCURRENCY + 1,
        noHandleSignals: true,
        // Unbatched, a job whose outcome fails to save is an unhandled rejection that ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      };
      queue = await makeWorkerUtils({ connectionString, logger, maxPoolSize: 1 });
      supervision = supervise(await run(options), options, onError);
      keepPatrolling(onError);
    },

    async stop() {
      stopping = true;
      requestStop();
      clearTimeout(nextRound);
      await Promise.all([supervision, round]);
      await queue?.release();
    },
  };
}
