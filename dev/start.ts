import { reasonOf, runProgram } from '../server/src/program';
import { OperatorError } from '../server/src/settings';
import { createDatabaseIfMissing } from './server/databases';
import { serveDev } from './server/serveDev';

const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost:5432/topoff_dev';

runProgram(async () => {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new OperatorError(
      [
        `Can't use PostgreSQL at DATABASE_URL: ${reasonOf(error)}.`,
        'Start PostgreSQL and give a role that may create databases (the README shows how):',
        '  DATABASE_URL=postgres://user:password@localhost:5432/topoff_dev npm run dev',
        'Or try Topoff with no database:',
        '  npm run dev:memory',
      ].join('\n'),
    );
  }
  await serveDev(databaseUrl);
});
