import { Refusal } from '@topoff/core/refusal';
import type { FastifyInstance } from 'fastify';

export const JSON_TYPE = 'application/json; charset=utf-8';
export const MAX_BODY_BYTES = 256 * 1024;
const MAX_DEPTH = 16;

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return levels === 0 || Object.values(value).some(child => nestsDeeperThan(levels - 1, child));
}

/** Fastify's own parser, with a limit on nesting, and taking an empty body as none. */
export function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') {
        return done(null, undefined);
      }
      parse(request, text, (error, body) =>
        nestsDeeperThan(MAX_DEPTH, body)
          ? done(
              new Refusal(
                400,
                'body_too_deep',
                `A request can nest at most ${MAX_DEPTH} levels deep.`,
              ),
            )
          : done(error, body),
      );
    },
  );
}
