import type { Session } from '@topoff/core/schemas/user';
import type { DemoAccount } from '../../demo/accounts';
import type { Faults } from '../../server/faults';

interface Mail {
  to: string;
  subject: string;
  text: string;
  at: string;
}

async function call<Reply>(method: string, path: string, body?: object): Promise<Reply> {
  const response = await fetch(path, {
    method,
    ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
  });
  if (!response.ok) throw new Error(`The server answered ${response.status} to ${method} ${path}.`);
  return response.json();
}

export const devApi = {
  accounts: () => call<{ items: DemoAccount[] }>('GET', '/dev/accounts'),
  mail: () => call<{ items: Mail[] }>('GET', '/dev/mail'),
  faults: () => call<Faults>('GET', '/dev/faults'),
  setFaults: (faults: Faults) => call<Faults>('PUT', '/dev/faults', faults),
  signIn: ({ id }: DemoAccount) => call<Session>('POST', `/dev/accounts/${id}/session`),
};
