import type { FastifyInstance, InjectOptions } from 'fastify';

export const API_URL = 'https://topoff.test';

export interface WireRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  payload?: string;
}

export interface WireReply {
  statusCode: number;
  body: string;
}

export type Carrier = (request: WireRequest) => Promise<WireReply>;

export const deliverTo = (app: FastifyInstance, request: WireRequest): Promise<WireReply> =>
  app.inject(request as InjectOptions);

export const errorReply = (statusCode: number, code = 'failed'): WireReply => ({
  statusCode,
  body: JSON.stringify({ error: { code, message: 'That failed.' } }),
});

export const networkError = () => new TypeError('Network request failed');

/** As much of fetch as the API client uses. */
export function fetchOver(carry: Carrier): typeof fetch {
  return (address, { method, headers, body, signal } = {}) =>
    new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      const url = String(address).slice(API_URL.length);
      carry({ method, url, headers, payload: body } as WireRequest).then(reply => {
        const json = async () => JSON.parse(reply.body);
        resolve({ ok: reply.statusCode < 300, status: reply.statusCode, json } as Response);
      }, reject);
    });
}
