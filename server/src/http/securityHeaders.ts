import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// Every reply carries these, so those that only obsolete browsers and plug-ins read are left out.
const setHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: "'unsafe-inline'",
      imgSrc: 'data:',
      formAction: "'self'",
      baseUri: "'none'",
      frameAncestors: "'none'",
    },
  },
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xPoweredBy: false,
  xXssProtection: false,
});

/** Not @fastify/helmet, which builds its middleware anew for every request. */
export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, error => done(error as Error | undefined)),
  );
}
