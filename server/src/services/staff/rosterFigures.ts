import { ageOn } from '@topoff/core/dates';
import type { Profile } from '@topoff/core/schemas/profile';
import { digestOf, digestRange, standingAt, type DayDigest } from '@topoff/core/staff/dayDigest';
import { LruMap } from 'toad-cache';
import { wallClockIn } from '../../clock';
import type { Context } from '../../context';

const CACHED_ATHLETES = 5000;
/** Many journals are read in parts, so that PostgreSQL sums one while the last is being digested. */
const READ = { athletes: 40, atOnce: 3 };

interface Digested extends Pick<Profile, 'timeZone' | 'birthDate' | 'sport'> {
  rev: number | undefined;
  lastLogAt: string | null;
  digest: DayDigest;
}

const todayOf = ({ timeZone }: Pick<Profile, 'timeZone'>, now: Date) =>
  wallClockIn(timeZone, now).date;

function figuresAt({ digest, lastLogAt, sport, birthDate, timeZone }: Digested, now: Date) {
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
    const athletes = await store.athletes.findMany(ids);
    const [journals, lastLogs] = await Promise.all([
      store.journals.totals(
        athletes.map(({ userId, profile }) => ({
          athleteId: userId,
          ...digestRange(todayOf(profile, now)),
        })),
      ),
      store.journals.lastLogTimes(ids),
    ]);
    const journalsById = new Map(journals.map(journal => [journal.athleteId, journal]));
    const lastLogsById = new Map(lastLogs.map(log => [log.athleteId, log.lastLogAt]));
    return athletes.flatMap(({ userId: athleteId, profile }): [string, AthleteFigures][] => {
      const journal = journalsById.get(athleteId);
      if (!journal) {
        return [];
      }
      const stamp = { athleteId, computedAt: now.toISOString() };
      const digested = {
        rev: revs.get(athleteId),
        timeZone: profile.timeZone,
        birthDate: profile.birthDate,
        sport: profile.sport,
        lastLogAt: lastLogsById.get(athleteId) ?? null,
        digest: digestOf(journal, todayOf(profile, now), stamp),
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
      if (kept?.rev === rev && kept.digest.plan.date === todayOf(kept, now)) {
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
