import type { Ports } from '../../server/src/context';

/** The ports of the dev server and of route tests. */
export function createStandInPorts(base: Pick<Ports, 'store' | 'clock' | 'logger'>) {
  return {
    ...base,
    events: { athletesChanged() {}, accountsChanged() {} },
  } satisfies Ports;
}
