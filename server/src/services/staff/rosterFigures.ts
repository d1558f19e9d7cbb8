import { ageOn } from '@topoff/core/dates';
import { digestOf, digestRange, standingAt, type DayDigest } from '@topoff/core/staff/dayDigest';
import { LruMap } from 'toad-cache';
import { wallClockIn } from '../../clock';
import type { Context } from '../../context';
import type { JournalOutline } from '../../store/journals';

const CACHED_ATHLETES = 5000;
/** Many journals are read in parts, so that PostgreSQL sums one while the last is being digested. */
const READ = { athletes: 40, atOnce: 3 };

interface Digested {
  rev: number | undefined;
  outline: JournalOutline;
  digest: DayDigest;
}

const todayOf = ({ timeZone }: JournalOutline, now: Date) => wallClockIn(timeZone, now).date;

function figuresAt({ digest, outline }: Digested, now: Date) {
  const { lastLogAt, sport, birthDate, timeZone } = outline;
  const { date, minute } = wallClockIn(timeZone, now);
  const figures = { lastLogAt, sport, age: ageOn(birthDate, date), ...standingAt(digest, minute) };
  return { birthDate, figures };
}
export type AthleteFigures = ReturnType<typeof figuresAt>;

/**
 * Returns the way to get athletes' figures, given the revs that their journals have now. Only a
 * journal that has changed, or whose day has ended, is read again.
 */
export function createFigureReader({ store, clock }: Context) {
  const cache = new LruMap<Digested>(CACHED_ATHLETES);

  async function digest(ids: string[], revs: Map<string, number>, now: Date) {
    const outlines = await store.journals.outlines(ids);
    const journals = await store.journals.totals(
      outlines.map(one => ({ athleteId: one.athleteId, ...digestRange(todayOf(one, now)) })),
    );
    const journalsById = new Map(journals.map(journal => [journal.athleteId, journal]));
    const computedAt = now.toISOString();
    return outlines.flatMap((outline): [string, AthleteFigures][] => {
      const { athleteId } = outline;
      const journal = journalsById.get(athleteId);
      if (!journal) {
        return [];
      }
      const digested = {
        rev: revs.get(athleteId),
        outline,
        digest: digestOf(journal, todayOf(outline, now), { athleteId, computedAt }),
      };
      cache.set(athleteId, digested);
      return [[athleteId, figuresAt(digested, now)]];
    });
  }

  return async (revs: Map<string, number>): Promise<Map<string, AthleteFigures>> => {
    const now = clock.now();
    const figures = new Map<string, AthleteFigures>();
    const staleIds: string[] = [];
    for (const [id, rev] of revs) {
      const kept = cache.get(id);
      if (kept?.rev === rev && kept.digest.plan.date === todayOf(kept.outline, now)) {
        figures.set(id, figuresAt(kept, now));
      } else {
        staleIds.push(id);
      }
    }
    async function renewStale() {
      while (staleIds.length > 0) {
        const renewed = await digest(staleIds.splice(0, READ.athletes), revs, now);
        renewed.forEach(entry => figures.set(...entry));
      }
    }
    await Promise.all(Array.from({ length: READ.atOnce }, renewStale));
    return figures;
  };
}
