import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { STREAM_PATH } from '@topoff/core/schemas/stream';
import { SMTPServer } from 'smtp-server';
import { queryOnce, siblingDatabaseUrl } from '../../../dev/server/databases';
import { DEFAULT_CATALOG_FOLDER } from '../catalog/readCatalog';
import { createLogger } from '../logger';
import { eventually } from '../test-utils/eventually';
import { createScratchDatabase } from '../test-utils/scratchDatabase';

const ACCOUNT = {
  email: 'sam@example.com',
  password: 'a long password',
  displayName: 'Sam',
  role: 'athlete',
};

const mailServer = new SMTPServer({ disabledCommands: ['STARTTLS'] });
const programs = [];
let database;
let servers;
let token;

function run(entry, args = [], settings = {}) {
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${mailServer.server.address().port}`,
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_POOL_SIZE: '2',
    ...settings,
  };
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', join(__dirname, '..', entry), ...args],
    { env },
  );
  const program = {
    child,
    output: '',
    ended: once(child, 'close').then(([code]) => ({ code, output: program.output })),
  };
  [child.stdout, child.stderr].forEach(stream =>
    stream.on('data', chunk => (program.output += chunk)),
  );
  programs.push(program);
  return program;
}

async function startServer() {
  const program = run('main.ts');
  const url = await eventually(
    () =>
      /listening at ([^"]+)/.exec(program.output)?.[1] ?? Promise.reject(new Error(program.output)),
  );
  const ask = (path, body?) =>
    fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
  return { program, ask };
}

beforeAll(async () => {
  await once(mailServer.listen(0, '127.0.0.1'), 'listening');
  database = await createScratchDatabase();
  servers = await Promise.all([startServer(), startServer()]);
  ({ token } = await (await servers[0].ask('/v1/auth/sign-up', ACCOUNT)).json());
});

afterAll(async () => {
  programs.forEach(({ child }) => child.kill('SIGKILL'));
  await new Promise(done => mailServer.close(done));
  await database.drop();
});

const beveragesOf = async server =>
  (await (await server.ask('/v1/catalog/beverages')).json()).items.map(item => item.name);

test('two processes that start on one empty database share sessions, a catalog and no demo account', async () => {
  expect(await beveragesOf(servers[1])).toContain('Water');
  expect(await queryOnce(database.url, 'select email from users')).toEqual([
    { email: ACCOUNT.email },
  ]);
});

test('a limit on guesses holds across processes', async () => {
  const guess = async (_, n) =>
    (await servers[n % 2].ask('/v1/auth/sign-in', { ...ACCOUNT, password: 'guess' })).status;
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
      ['/health', '/v1/catalog/beverages'].map(async path => (await servers[0].ask(path)).status),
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

test('a signal stops the server with a stream open, and its log holds nothing personal', async () => {
  const [{ program, ask }] = servers;
  const stream = await ask(STREAM_PATH);
  expect(stream.status).toBe(200);
  program.child.kill('SIGTERM');
  await stream.text();
  const { code, output } = await program.ended;
  expect(code).toBe(0);
  [ACCOUNT.email, ACCOUNT.password, token].forEach(secret => expect(output).not.toContain(secret));
});

test('an error is logged by its type, code and frames, never by what it quotes', () => {
  let line = '';
  const cause = Object.assign(new Error('Key (email)=(sam@example.com)'), { code: '23505' });
  createLogger('error', { write: text => (line += text) }).error(
    { err: new Error('55 kg', { cause }) },
    'failed',
  );
  expect(JSON.parse(line).err).toMatchObject({
    type: 'Error',
    frames: expect.any(Array),
    cause: { code: '23505' },
  });
  expect(line).not.toMatch(/sam@|55 kg/);
});
