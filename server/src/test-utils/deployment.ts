import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join, parse } from 'node:path';
import { startLoopbackSmtp } from '../../../dev/server/loopbackSmtp';
import { createMailbox } from '../../../dev/server/mailbox';
import { systemClock } from '../clock';
import { eventually } from './eventually';
import { createScratchDatabase } from './scratchDatabase';

const SERVER_FOLDER = join(__dirname, '../..');

/** Builds the server's entry points and runs them as real processes, on loopback and a scratch database. */
export async function openDeployment() {
  execFileSync(process.execPath, [join(SERVER_FOLDER, 'esbuild.config.js')]);
  const database = await createScratchDatabase();
  const smtp = await startLoopbackSmtp(createMailbox(systemClock));
  const programs = [];

  function run(entry: string, args: string[] = [], settings = {}) {
    const env = {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_POOL_SIZE: '2',
      ...settings,
    };
    const child = spawn(
      process.execPath,
      ['--enable-source-maps', join(SERVER_FOLDER, 'build', `${parse(entry).name}.js`), ...args],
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

  async function startServer(settings = {}) {
    const program = run('main.ts', [], settings);
    const url = await eventually(
      () =>
        /listening at ([^"]+)/.exec(program.output)?.[1] ??
        Promise.reject(new Error(program.output)),
    );
    const ask = (
      sender: { token: string } | null,
      path: string,
      body?: object,
      method = body ? 'POST' : 'GET',
    ) =>
      fetch(url + path, {
        method,
        headers: {
          'content-type': 'application/json',
          ...(sender && { authorization: `Bearer ${sender.token}` }),
        },
        body: JSON.stringify(body),
      });

    /** Resolves to the reply, or rejects unless the request succeeded. */
    async function call(...request: Parameters<typeof ask>) {
      const response = await ask(...request);
      const text = await response.text();
      if (!response.ok) {
        throw Object.assign(new Error(`${request[1]}: ${text}`), { status: response.status });
      }
      return text && JSON.parse(text);
    }

    return { program, url, ask, call };
  }

  async function close() {
    programs.forEach(({ child }) => child.kill('SIGKILL'));
    await smtp.stop();
    await database.drop();
  }

  return { database, run, startServer, close };
}
