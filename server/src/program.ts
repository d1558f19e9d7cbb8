import { DatabaseError } from 'pg';
import { CatalogError } from './catalog/readCatalog';
import { OperatorError } from './settings';
import { StoreUnavailable } from './store/store';

const INSUFFICIENT_PRIVILEGE = '42501';

/** A refused connection to a host with several addresses has a code but no message. */
export const reasonOf = (error: unknown) =>
  error instanceof Error ? error.message || ('code' in error && error.code) : error;

function explained(error: unknown): unknown {
  if (error instanceof StoreUnavailable) {
    return `Can't use PostgreSQL at DATABASE_URL: ${reasonOf(error.cause)}.`;
  }
  if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
    return `The role in DATABASE_URL must own the database and its tables: ${error.message}.`;
  }
  if (
    error instanceof Error &&
    'syscall' in error &&
    ['listen', 'getaddrinfo'].includes(String(error.syscall))
  ) {
    return `Can't serve at that host and port: ${error.message}.`;
  }
  return error instanceof OperatorError || error instanceof CatalogError ? error.message : error;
}

/** Runs an entry point. What its user can fix is told in words, and only a bug with a stack. */
export function runProgram(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(explained(error));
    process.exit(1);
  });
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm passes on a Ctrl-C that the terminal has already sent, so one may come twice.
    process.on(signal, () => runProgram(() => (stopping ??= stop())));
  }
}
