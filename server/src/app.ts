import { fastifyCompress } from '@fastify/compress';
import { fastify, LogController } from 'fastify';
import type { Context, Ports } from './context';
import { refuseUnknownRoute, sendError } from './http/errors';
import { MAX_BODY_BYTES, parseJsonBodies } from './http/jsonBody';
import { createApi } from './http/mount';
import { serveOpenApi } from './http/openApi';
import { addSecurityHeaders } from './http/securityHeaders';
import { scheduleHousekeeping } from './jobs/housekeeping';
import { ROUTE_GROUPS } from './routes/groups';
import { openLiveCatalog } from './services/liveCatalog';

export interface AppOptions {
  /** Addresses or CIDR ranges whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  limitFactor?: number;
}

const COMPRESS_FROM_BYTES = 32 * 1024;
const RECEIVE_TIMEOUT_MS = 30_000;

/** Builds the server without starting it. Closing `app` leaves the ports to whoever made them. */
export async function buildApp(ports: Ports, { trustedProxies, limitFactor = 1 }: AppOptions = {}) {
  const app = fastify({
    loggerInstance: ports.logger,
    // Those lines would hold addresses, ids and searches.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: trustedProxies,
    frameworkErrors: sendError,
    // Fastify's own 503 isn't in our error format; a request that got in is served instead.
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(refuseUnknownRoute);
  parseJsonBodies(app);
  addSecurityHeaders(app);
  await app.register(fastifyCompress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await serveOpenApi(app);

  const catalog = await openLiveCatalog(ports.store, ports.logger);
  app.addHook('onClose', async () => catalog.stop());
  const context: Context = { ...ports, catalog, limitFactor };
  const api = createApi(app, context);
  for (const mountGroup of ROUTE_GROUPS) {
    await mountGroup(api);
  }
  scheduleHousekeeping(ports);
  app.addHook('onReady', () => ports.jobs.start(err => ports.logger.error({ err }, 'job failed')));
  app.addHook('onClose', () => ports.jobs.stop());
  return { app, context, routes: api.routes };
}
