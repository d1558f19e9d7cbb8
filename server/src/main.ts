import { buildApp } from './app';
import { systemClock } from './clock';
import type { Ports } from './context';
import { openPostgresStore } from './db/postgresStore';
import { createPostgresJobs } from './jobs/postgresJobs';
import { openPostgresEvents } from './live/postgresEvents';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { runProgram, stopOnSignal } from './program';
import { createStreamPushGateway } from './push/streamPushGateway';
import { readSettings, serverSettings } from './settings';

/** How long requests in flight get to finish after a stop signal. */
const GRACE_MS = 5000;

runProgram(async () => {
  const settings = readSettings(serverSettings, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const store = await openPostgresStore({
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    logger,
  });
  const events = await openPostgresEvents(settings.DATABASE_URL, logger);
  const ports: Ports = {
    store,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    events,
    jobs: createPostgresJobs(settings.DATABASE_URL),
    push: createStreamPushGateway({ store, events, clock: systemClock, logger }),
    receiptKey: settings.RECEIPT_PUBLIC_KEY,
    logger,
  };
  const { app } = await buildApp(ports, {
    trustedProxies: settings.TRUSTED_PROXIES,
    limitFactor: settings.RATE_LIMIT_FACTOR,
  });

  stopOnSignal(async () => {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await app.close();
    await events.close();
    await store.close();
    logger.info('Server stopped');
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
});
