import { createServer } from 'node:http';
import { parseOrRefuse } from '@topoff/core/refusal';
import { instantSchema } from '@topoff/core/schemas/fields';
import { fastify } from 'fastify';
import { z } from 'zod';
import { buildApp } from '../../server/src/app';
import { DEFAULT_CATALOG_FOLDER, readCatalog } from '../../server/src/catalog/readCatalog';
import { systemClock, type Clock } from '../../server/src/clock';
import { openPostgresStore } from '../../server/src/db/postgresStore';
import { sendError } from '../../server/src/http/errors';
import { createLogger } from '../../server/src/logger';
import { createSmtpMailer } from '../../server/src/mail/smtpMailer';
import { mountDemoRoutes } from '../demo/demoRoutes';
import { loadDemoData } from '../demo/loadDemoData';
import { createMemoryStore } from '../memory/memoryStore';
import { createDevClock } from './devClock';
import { createFaultSwitches, faultsSchema } from './faults';
import { startLoopbackSmtp } from './loopbackSmtp';
import { purchaseSchema } from './receipts';
import { createStandInPorts } from './standInPorts';

interface DevServerOptions {
  /** Left out, everything is kept in memory. */
  databaseUrl?: string;
  port: number;
  demoData: boolean;
  clock?: Clock;
  limitFactor?: number;
}

/** The real app on stand-in ports, behind the fault switches, with the preview's /dev routes beside it. */
export async function startDevServer({
  databaseUrl,
  port,
  demoData,
  limitFactor,
  ...options
}: DevServerOptions) {
  const logger = createLogger('warn');
  const clock = createDevClock(options.clock ?? systemClock);
  const switches = createFaultSwitches();
  const store = databaseUrl
    ? await openPostgresStore({ url: databaseUrl, poolSize: 5, logger })
    : createMemoryStore();
  // Unlike production, every start picks up edits to the seed files.
  await store.catalog.replace(await readCatalog(DEFAULT_CATALOG_FOLDER));
  const ports = createStandInPorts({ store, clock, logger });
  const smtp = await startLoopbackSmtp(ports.mailer);
  const mailer = createSmtpMailer(smtp.url);
  const { app, context } = await buildApp({ ...ports, mailer }, { limitFactor });
  await app.ready();
  if (demoData) await loadDemoData(context);

  const serveApi = switches.wrap(app.routing);
  const dev = fastify({
    forceCloseConnections: true,
    serverFactory: serveDev =>
      createServer((request, response) =>
        (request.url?.startsWith('/dev/') ? serveDev : serveApi)(request, response),
      ),
  });
  dev.setErrorHandler(sendError);
  mountDemoRoutes(dev, context);
  dev.get('/dev/mail', async () => ({ items: ports.mailer.received }));
  dev.get('/dev/faults', async () => switches.faults);
  dev.put('/dev/faults', async ({ body }) => {
    const faults = switches.set(parseOrRefuse(faultsSchema.partial(), body));
    ports.push.denyPermission(faults.denyPush);
    return faults;
  });
  dev.post('/dev/receipts', async ({ body }) => ({
    receipt: await ports.issueReceipt(parseOrRefuse(purchaseSchema, body)),
  }));
  dev.put('/dev/clock', async ({ body }) => {
    clock.set(parseOrRefuse(z.object({ now: instantSchema }), body).now);
    return { now: clock.now() };
  });

  const url = await dev.listen({ host: '127.0.0.1', port });
  async function stop() {
    await dev.close();
    await app.close();
    await smtp.stop();
    await store.close();
  }
  return { url, stop, app, ports, context };
}
