import { createTestApp } from '../../../server/src/test-utils/testApp';
import { runSchedule, type Tally } from './schedule';

/** The in-memory store scans its tables, so it is replaced before it grows slow. */
const SCHEDULES_PER_SERVER = 50;

/** Runs consecutive seeds, and returns how often each kind of event happened. */
export async function simulate(schedules: number, firstSeed = 1): Promise<Tally> {
  const tally: Tally = {};
  const end = firstSeed + schedules;
  for (let seed = firstSeed; seed < end;) {
    const server = await createTestApp({ store: 'memory', limitFactor: Infinity });
    try {
      // Logs carry their own snapshots, and the real catalog would be most of a schedule's cost.
      await server.store.catalog.replace({ version: 'empty', items: [], beverages: [] });
      await server.context.catalog.refresh();
      for (const last = Math.min(end, seed + SCHEDULES_PER_SERVER); seed < last; seed++) {
        await runSchedule(server, seed, tally);
      }
    } catch (cause) {
      throw new Error(`Seed ${seed} failed: ${String(cause)}`, { cause });
    } finally {
      await server.close();
    }
  }
  return tally;
}
