import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { LiveCatalog } from './services/liveCatalog';
import type { Store } from './store/store';

/** Told after a commit, and never waited for. */
export interface Events {
  athletesChanged(athleteIds: readonly string[]): void;
  accountsChanged(userIds: readonly string[]): void;
}

/** Everything outside the process. An entry point builds these and hands them to the app. */
export interface Ports {
  store: Store;
  clock: Clock;
  events: Events;
  logger: FastifyBaseLogger;
}

/** What routes and services work with. */
export interface Context extends Ports {
  catalog: LiveCatalog;
  /** Multiplies every limit on attempts. */
  limitFactor: number;
}
