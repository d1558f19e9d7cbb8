import { Refusal } from '@topoff/core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { StoreUnavailable } from '../store/store';
import { MAX_BODY_BYTES } from './jsonBody';

/** What Fastify itself turns down before a route runs. */
const BY_FASTIFY_CODE: Record<string, [code: string, message: string]> = {
  FST_ERR_CTP_BODY_TOO_LARGE: [
    'body_too_large',
    `A request can be at most ${MAX_BODY_BYTES / 1024} kB.`,
  ],
  FST_ERR_CTP_INVALID_JSON_BODY: ['invalid_json', "The request's body isn't valid JSON."],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['unsupported_media_type', 'Send the body as application/json.'],
  FST_ERR_BAD_URL: ['invalid_url', "The request's address isn't a valid URL."],
  FST_ERR_MAX_PARAM_LENGTH: ['invalid_url', "An id in the request's address is too long."],
};

function refusalFor(error: Error & Partial<FastifyError>): Refusal {
  const { statusCode = 500, code = '' } = error;
  if (error instanceof Refusal) {
    return error;
  }
  if (statusCode < 500) {
    return new Refusal(statusCode, ...(BY_FASTIFY_CODE[code] ?? ['bad_request', error.message]));
  }
  return error instanceof StoreUnavailable
    ? new Refusal(503, 'unavailable', "Topoff can't reach its database. Try again in a moment.")
    : new Refusal(500, 'server_error', 'Something went wrong on our side. Try again in a moment.');
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields } = refusalFor(error);
  if (status >= 500) {
    request.log.error(
      { err: error, route: `${request.method} ${request.routeOptions.url}` },
      'request failed',
    );
  }
  // Left by a compressed stream that failed before its first byte.
  reply.removeHeader('content-encoding');
  reply.code(status).type('application/json').send({ error: { code, message, fields } });
}

export function refuseUnknownRoute(): never {
  throw new Refusal(404, 'no_such_route', 'There is no such route. /openapi.json lists them all.');
}
