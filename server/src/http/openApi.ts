import { fastifySwagger } from '@fastify/swagger';
import type { Route } from '@topoff/core/api/route';
import { errorReplySchema } from '@topoff/core/refusal';
import { dateSchema, idSchema } from '@topoff/core/schemas/fields';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export function successStatusOf({ reply, creates }: Route): number {
  if (!reply) {
    return 204;
  }
  return creates ? 201 : 200;
}

/** A contract as Fastify validates and documents it. */
export function schemaOf(route: Route): FastifySchema {
  const params = route.path
    .match(/(?<=:)\w+/g)
    ?.map(name => [name, name === 'date' ? dateSchema : idSchema]);
  return {
    summary: route.summary,
    security: route.action === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params: z.object(Object.fromEntries(params)) }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { [successStatusOf(route)]: route.reply ?? z.undefined(), default: errorReplySchema },
  };
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Topoff', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
