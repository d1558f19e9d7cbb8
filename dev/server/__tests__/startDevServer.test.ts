import { startDevServer } from '../startDevServer';

let server;
beforeAll(async () => {
  server = await startDevServer({ port: 0, demoData: true });
});
afterAll(() => server.stop());

async function ask(method, path, body?, token?) {
  const response = await fetch(server.url + path, {
    method,
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  return { status: response.status, ...(await response.json()) };
}

test('a demo account signs in, and the switches make the API refuse or fail', async () => {
  const { items } = await ask('GET', '/dev/accounts');
  const { token, user } = await ask(
    'POST',
    '/v1/auth/sign-in',
    items.find(account => account.role === 'athlete'),
  );
  const readProfile = () => ask('GET', `/v1/athletes/${user.id}/profile`, undefined, token);

  await ask('PUT', '/dev/faults', { forbid: true });
  expect(await readProfile()).toMatchObject({ status: 403, error: { code: 'no_link' } });
  expect(await ask('PATCH', '/v1/me', { displayName: 'Noor' }, token)).toMatchObject({
    status: 403,
  });
  await ask('PUT', '/dev/faults', { forbid: false, fail: true });
  expect(await readProfile()).toMatchObject({ status: 503 });
  await ask('PUT', '/dev/faults', { fail: false });
  expect(await readProfile()).toMatchObject({ userId: user.id });
});

test('the clock can be moved', async () => {
  await ask('PUT', '/dev/clock', { now: '2031-05-05T10:00:00Z' });
  expect(server.context.clock.now().toISOString()).toMatch(/^2031-05-05T10:0/);
});
