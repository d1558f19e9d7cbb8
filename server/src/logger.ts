import { pino, type DestinationStream, type LevelWithSilent, type LoggerOptions } from 'pino';

/** Leaves the message out: PostgreSQL and mail servers quote the values that they were given. */
function describeError(error: Partial<NodeJS.ErrnoException>): object {
  return {
    type: error.name,
    code: error.code,
    frames: error.stack?.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

const hooks: LoggerOptions['hooks'] = {
  // Fastify and pino both fall back on an error's message as the line's own.
  logMethod(args, log) {
    const [details, message] = args;
    const err: Error | undefined = details instanceof Error ? details : Object(details).err;
    const quotesError = err && (message === undefined || message === err.message);
    log.apply(this, quotesError ? [details, 'failed'] : args);
  },
};

/** Log errors under the key `err`, which keeps personal data out of them. */
export const createLogger = (level: LevelWithSilent, destination?: DestinationStream) =>
  pino({ level, hooks, serializers: { err: describeError } }, destination);
