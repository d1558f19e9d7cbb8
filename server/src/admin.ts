import type { Command } from './admin/command';
import { grant } from './admin/grant';
import { loadCatalog } from './admin/loadCatalog';
import { resyncPhones } from './admin/resyncPhones';
import { openPostgresStore } from './db/postgresStore';
import { createLogger } from './logger';
import { runProgram } from './program';
import { databaseSettings, OperatorError, readSettings } from './settings';

const COMMANDS = new Map<string, Command>([
  ['grant', grant],
  ['load-catalog', loadCatalog],
  ['resync-phones', resyncPhones],
]);

runProgram(async () => {
  const [name = '', ...args] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command) {
    const lines = [...COMMANDS].map(
      ([each, { usage, summary }]) => `  ${`${each} ${usage}`.padEnd(28)}${summary}`,
    );
    throw new OperatorError(['Usage: npm run admin -- <command>', ...lines].join('\n'));
  }
  const url = readSettings(databaseSettings, process.env).DATABASE_URL;
  const store = await openPostgresStore({ url, poolSize: 1, logger: createLogger('warn') });
  try {
    console.log(await command.run(args, { store, url }));
  } finally {
    await store.close();
  }
});
