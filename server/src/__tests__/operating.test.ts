import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { STREAM_PATH } from '@topoff/core/schemas/stream';
import { queryOnce, siblingDatabaseUrl } from '../../../dev/server/databases';
import { createReceiptIssuer } from '../../../dev/server/receipts';
import { DEFAULT_CATALOG_FOLDER } from '../catalog/readCatalog';
import { systemClock } from '../clock';
import { openDeployment } from '../test-utils/deployment';
import { eventually } from '../test-utils/eventually';

const ACCOUNT = {
  email: 'sam@example.com',
  password: 'a long password',
  displayName: 'Sam',
  role: 'athlete',
};

let deployment, database, run, servers, sam;

beforeAll(async () => {
  deployment = await openDeployment();
  ({ database, run } = deployment);
  servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  sam = await (await servers[0].ask(null, '/v1/auth/sign-up', ACCOUNT)).json();
});

afterAll(() => deployment.close());

const beveragesOf = async server =>
  (await (await server.ask(sam, '/v1/catalog/beverages')).json()).items.map(item => item.name);

test('two processes that start on one empty database share sessions, a catalog and no demo account', async () => {
  expect(await beveragesOf(servers[1])).toContain('Water');
  expect(await queryOnce(database.url, 'select email from users')).toEqual([
    { email: ACCOUNT.email },
  ]);
});

test('production has no dev routes, and takes a receipt only from the issuer that it was given', async () => {
  const [dev, store] = [createReceiptIssuer(systemClock), createReceiptIssuer(systemClock)];
  const RECEIPT_PUBLIC_KEY = store.publicKey.export({ type: 'spki', format: 'pem' });
  const selling = await deployment.startServer({ RECEIPT_PUBLIC_KEY });
  const purchase = { userId: sam.user.id, productId: 'team_monthly' };
  const redeem = async (server, issuer) =>
    (await server.ask(sam, '/v1/store/receipts', { receipt: await issuer.issue(purchase) })).status;
  expect([await redeem(servers[0], dev), await redeem(selling, dev)]).toEqual([400, 400]);
  expect(await queryOnce(database.url, 'select from entitlements')).toEqual([]);
  expect(await redeem(selling, store)).toBe(200);
  for (const [path, body] of [
    ['/dev/accounts'],
    ['/dev/mail'],
    ['/dev/faults'],
    ['/dev/receipts', purchase],
  ]) {
    expect((await selling.ask(sam, path, body)).status).toBe(404);
  }
  selling.program.child.kill('SIGTERM');
  await selling.program.ended;
});

test('a limit on guesses holds across processes', async () => {
  const guess = async (_, n) =>
    (await servers[n % 2].ask(sam, '/v1/auth/sign-in', { ...ACCOUNT, password: 'guess' })).status;
  const statuses = await Promise.all(Array.from({ length: 12 }, guess));
  expect(statuses.filter(status => status === 429)).toHaveLength(2);
});

test('bad settings and a missing database are explained, with no stack', async () => {
  const [settings, missing] = await Promise.all([
    run('main.ts', [], { SMTP_URL: '', PORT: 'eighty', TRUSTED_PROXIES: 'everyone' }).ended,
    run('main.ts', [], { DATABASE_URL: siblingDatabaseUrl(database.url, 'topoff_missing') }).ended,
  ]);
  expect(settings).toEqual({
    code: 1,
    output: expect.stringMatching(/^SMTP_URL must.*\nPORT must.*\nTRUSTED_PROXIES must.*\n$/m),
  });
  expect(missing).toEqual({
    code: 1,
    output: expect.stringMatching(/^Can't use PostgreSQL at DATABASE_URL: .*topoff_missing.*\n$/m),
  });
});

test('running servers pick up a loaded catalog, and a bad one changes nothing', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'topoff-'));
  const file = join(folder, 'beverages.csv');
  const versions = () => queryOnce(database.url, 'select version from catalog');
  try {
    await cp(DEFAULT_CATALOG_FOLDER, folder, { recursive: true });
    await writeFile(file, (await readFile(file, 'utf8')).replace(',Water,', ',Still water,'));
    expect(await run('admin.ts', ['load-catalog', folder]).ended).toMatchObject({ code: 0 });
    await eventually(async () => expect(await beveragesOf(servers[1])).toContain('Still water'));

    const before = await versions();
    await writeFile(file, 'broken,Broken\n', { flag: 'a' });
    expect(await run('admin.ts', ['load-catalog', folder]).ended).toEqual({
      code: 1,
      output: expect.stringContaining('beverages.csv'),
    });
    expect(await versions()).toEqual(before);
  } finally {
    await rm(folder, { recursive: true });
  }
});

test('an outage answers 503, and the server recovers without a restart', async () => {
  const name = new URL(database.url).pathname.slice(1);
  const administer = (...query) =>
    queryOnce(siblingDatabaseUrl(database.url, 'postgres'), ...query);
  const statuses = () =>
    Promise.all(
      ['/health', '/v1/catalog/beverages'].map(
        async path => (await servers[0].ask(sam, path)).status,
      ),
    );
  await administer(`alter database ${name} allow_connections false`);
  await administer(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'",
    [name],
  );
  expect(await statuses()).toEqual([503, 503]);
  await administer(`alter database ${name} allow_connections true`);
  expect(await statuses()).toEqual([200, 200]);
});

test('a connection lost while a job is being marked as done ends no process', async () => {
  await queryOnce(
    database.url,
    `create sequence cuts;
     create function cut_once() returns trigger language plpgsql as $$ begin
       if nextval('cuts') = 1 then perform pg_terminate_backend(pg_backend_pid()), pg_sleep(1); end if;
       return old;
     end $$;
     create trigger cut before delete on graphile_worker._private_jobs
       for each row execute function cut_once()`,
  );
  for (const job of [1, 2]) {
    await queryOnce(database.url, "select graphile_worker.add_job('removeExpired')");
    const reached = `select from cuts where is_called and last_value >= ${job}`;
    await eventually(async () => expect(await queryOnce(database.url, reached)).toHaveLength(1));
  }
  expect(servers.map(({ program }) => program.child.exitCode)).toEqual([null, null]);
});

test('a signal stops the server with a stream open, and its log holds nothing personal', async () => {
  const [{ program, ask }] = servers;
  const stream = await ask(sam, STREAM_PATH);
  expect(stream.status).toBe(200);
  program.child.kill('SIGTERM');
  await stream.text();
  const { code, output } = await program.ended;
  expect(code).toBe(0);
  [ACCOUNT.email, ACCOUNT.password, sam.token].forEach(secret =>
    expect(output).not.toContain(secret),
  );
});
