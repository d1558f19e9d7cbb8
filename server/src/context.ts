import type { KeyObject } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Jobs } from './jobs/jobs';
import type { Events } from './live/eventBus';
import type { PushGateway } from './push/pushGateway';
import type { Mailer } from './mail/mailer';
import type { LiveCatalog } from './services/liveCatalog';
import type { Store } from './store/store';

/** Everything outside the process. An entry point builds these and hands them to the app. */
export interface Ports {
  store: Store;
  clock: Clock;
  events: Events;
  jobs: Jobs;
  push: PushGateway;
  /** The public key of whoever signs purchase receipts. With none, no receipt is accepted. */
  receiptKey: KeyObject | undefined;
  mailer: Mailer;
  logger: FastifyBaseLogger;
}

/** What routes and services work with. */
export interface Context extends Ports {
  catalog: LiveCatalog;
  /** Multiplies every limit on attempts. */
  limitFactor: number;
}
