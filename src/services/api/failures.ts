import { Refusal } from '@topoff/core/refusal';

export const unreachable = () => new Refusal(503, 'unreachable', 'No reply from the server.');

export const hasCode = (error: unknown, code: string) =>
  error instanceof Refusal && error.code === code;

// A 401 refuses the session, not the request, which may succeed after the next sign-in.
const WORTH_REPEATING = [401, 408, 429];

/** Whether the same request would only be refused again. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && !WORTH_REPEATING.includes(error.status);
