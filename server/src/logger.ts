import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

/** Leaves the message out: PostgreSQL and mail servers quote the values that they were given. */
function describeError(error: Partial<NodeJS.ErrnoException>): object {
  return {
    type: error.name,
    code: error.code,
    frames: error.stack?.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Log errors under the key `err`, which keeps personal data out of them. */
export const createLogger = (level: LevelWithSilent, destination?: DestinationStream) =>
  pino({ level, serializers: { err: describeError } }, destination);
