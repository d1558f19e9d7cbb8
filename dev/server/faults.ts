import type { RequestListener, ServerResponse } from 'node:http';
import { Refusal } from '@topoff/core/refusal';
import { z } from 'zod';

const DELAY_MS = 3000;

export const faultsSchema = z.object({
  delay: z.boolean(),
  fail: z.boolean(),
  forbid: z.boolean(),
  denyPush: z.boolean(),
});
export type Faults = z.infer<typeof faultsSchema>;

function refusalFor(faults: Faults, url: string): Refusal | undefined {
  if (faults.fail) {
    return new Refusal(503, 'unavailable', 'The dev server is set to fail.');
  }
  if (faults.forbid && /^\/v1\/(?!auth\/)/.test(url)) {
    const code = url.startsWith('/v1/athletes/') ? 'no_link' : 'not_allowed';
    return new Refusal(403, code, 'The dev server is set to answer 403.');
  }
}

/** Switches that make a server misbehave, without the server knowing. */
export function createFaultSwitches() {
  const faults: Faults = { delay: false, fail: false, forbid: false, denyPush: false };
  const underWay = new Set<ServerResponse>();

  function set(changes: Partial<Faults>): Faults {
    if (changes.fail) {
      underWay.forEach(response => response.destroy());
    }
    return Object.assign(faults, changes);
  }

  const wrap =
    (serve: RequestListener): RequestListener =>
    (request, response) => {
      function answer() {
        const refusal = refusalFor(faults, request.url ?? '');
        if (refusal) {
          response.writeHead(refusal.status, { 'content-type': 'application/json' });
          response.end(JSON.stringify({ error: { code: refusal.code, message: refusal.message } }));
        } else if (!response.destroyed) {
          underWay.add(response.once('close', () => underWay.delete(response)));
          serve(request, response);
        }
      }
      return faults.delay ? setTimeout(answer, DELAY_MS) : answer();
    };

  return { faults, set, wrap };
}
