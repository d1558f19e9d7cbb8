import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import { STREAM_PATH, type StreamEvents } from '@topoff/core/schemas/stream';
import type { FastifyInstance } from 'fastify';

/** Opens a person's event stream on a loopback port. Closing the app closes it too. */
export async function listen({ app }: { app: FastifyInstance }, person: { token: string }) {
  if (!app.server.listening) {
    await app.listen({ host: '127.0.0.1', port: 0 });
  }
  return listenAt(app.listeningOrigin, person);
}

export async function listenAt(origin: string, { token }: { token: string }) {
  const request = get(origin + STREAM_PATH, {
    headers: { authorization: `Bearer ${token}`, 'accept-encoding': 'gzip' },
  });
  const response: IncomingMessage = (await once(request, 'response'))[0];
  const received: { [Name in keyof StreamEvents]: StreamEvents[Name][] } = {
    heartbeat: [],
    sync: [],
    roster: [],
    push: [],
  };
  const errors: Error[] = [];
  request.on('error', error => errors.push(error));
  let name = '';
  let data = '';
  createInterface(response)
    .on('error', error => errors.push(error))
    .on('line', line => {
      name = /^event: (.+)/.exec(line)?.[1] ?? name;
      data = /^data: (.+)/.exec(line)?.[1] ?? data;
      if (line === '') {
        received[name].push(JSON.parse(data));
      }
    });
  const ended = new Promise(resolve => response.on('close', resolve));
  return { ...received, errors, response, ended, close: () => request.destroy() };
}
