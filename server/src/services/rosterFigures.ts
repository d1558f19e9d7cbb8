import { ageOn, type WallClock } from '@topoff/core/dates';
import type { Profile } from '@topoff/core/schemas/profile';
import { digestOf, digestRange, standingAt, type DayDigest } from '@topoff/core/staff/dayDigest';
import { LruMap } from 'toad-cache';
import { wallClockIn } from '../clock';
import type { Context } from '../context';

const CACHED_ATHLETES = 5000;

interface Digested extends Pick<Profile, 'timeZone' | 'birthDate' | 'sport'> {
  rev: number | undefined;
  lastLogAt: string | null;
  digest: DayDigest;
  latest?: { minute: number; figures: Figures };
}

const figuresAt = ({ digest, lastLogAt, sport, birthDate }: Digested, now: WallClock) => ({
  ...standingAt(digest, now.minute),
  lastLogAt,
  sport,
  age: ageOn(birthDate, now.date),
});
type Figures = ReturnType<typeof figuresAt>;

export interface AthleteFigures {
  birthDate: string;
  figures: Figures;
}

/** Looking a zone up is slow, and a roster has few of them. */
function wallClocksAt(now: Date) {
  const byZone = new Map<string, WallClock>();
  return ({ timeZone }: Pick<Profile, 'timeZone'>) => {
    const wallClock = byZone.get(timeZone) ?? wallClockIn(timeZone, now);
    byZone.set(timeZone, wallClock);
    return wallClock;
  };
}

/**
 * Returns the way to get athletes' figures, given the revs that their journals have now. Only a
 * journal that has changed, or whose day has ended, is read again.
 */
export function createFigureReader({ store, clock }: Context) {
  const cache = new LruMap<Digested>(CACHED_ATHLETES);

  async function digest(ids: string[], revs: Map<string, number>, now: Date) {
    const wallClockOf = wallClocksAt(now);
    const athletes = await store.athletes.findMany(ids);
    const [journals, lastLogs] = await Promise.all([
      store.journals.totals(
        athletes.map(({ userId, profile }) => ({
          athleteId: userId,
          ...digestRange(wallClockOf(profile).date),
        })),
      ),
      store.journals.lastLogTimes(ids),
    ]);
    const journalsById = new Map(journals.map(journal => [journal.athleteId, journal]));
    const lastLogsById = new Map(lastLogs.map(log => [log.athleteId, log.lastLogAt]));
    return athletes.flatMap(({ userId: athleteId, profile }): [string, Digested][] => {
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
        digest: digestOf(journal, wallClockOf(profile).date, stamp),
      };
      cache.set(athleteId, digested);
      return [[athleteId, digested]];
    });
  }

  return async (revs: Map<string, number>): Promise<Map<string, AthleteFigures>> => {
    const now = clock.now();
    const wallClockOf = wallClocksAt(now);
    const current: [string, Digested][] = [];
    const staleIds: string[] = [];
    for (const [id, rev] of revs) {
      const kept = cache.get(id);
      if (kept?.rev === rev && kept.digest.plan.date === wallClockOf(kept).date) {
        current.push([id, kept]);
      } else {
        staleIds.push(id);
      }
    }
    const renewed = staleIds.length > 0 ? await digest(staleIds, revs, now) : [];
    return new Map(
      [...current, ...renewed].map(([id, digested]) => {
        const wallClock = wallClockOf(digested);
        if (digested.latest?.minute !== wallClock.minute) {
          digested.latest = { minute: wallClock.minute, figures: figuresAt(digested, wallClock) };
        }
        return [id, { birthDate: digested.birthDate, figures: digested.latest.figures }];
      }),
    );
  };
}
