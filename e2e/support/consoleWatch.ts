import type { BrowserContext } from '@playwright/test';

const KNOWN = [
  // From react-native-modal.
  /^BackHandler is not supported on web/,
  // Chromium logs every refusal and dropped stream, although the app handles them.
  /^Failed to load resource: (.* status of (4\d\d|50[23])|net::ERR_INCOMPLETE_CHUNKED_ENCODING)/,
];

export function createConsoleWatch() {
  const errors: string[] = [];
  const expected = [...KNOWN];
  return {
    allow: (pattern: RegExp) => expected.push(pattern),
    unexpected: () => errors.filter(error => !expected.some(pattern => pattern.test(error))),
    watch(context: BrowserContext) {
      context.on('console', message => message.type() === 'error' && errors.push(message.text()));
      context.on('weberror', failure =>
        errors.push(failure.error().stack || String(failure.error())),
      );
    },
  };
}
export type ConsoleWatch = ReturnType<typeof createConsoleWatch>;
