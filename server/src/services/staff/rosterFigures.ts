import { ageOn, type WallClock } from '@topoff/core/dates';
import { oncePer } from '@topoff/core/oncePer';
import { digestOf, digestRange, standingAt, type DayDigest } from '@topoff/core/staff/dayDigest';
import { LruMap } from 'toad-cache';
import { wallClockIn } from '../../clock';
import type { Context } from '../../context';
import type { JournalState } from '../../store/follows';
import type { JournalOutline } from '../../store/journals';

const CACHED_ATHLETES = 5000;
/** Many journals are read in parts, so that PostgreSQL sums one while the last is being digested. */
const READ = { athletes: 40, atOnce: 3 };

interface Wanted {
  athleteId: string;
  rev: number;
  wallClock: WallClock;
}

interface Digested {
  rev: number;
  outline: JournalOutline;
  digest: DayDigest;
}

/** Those who share a time zone share its clock. */
const rangeAt = oncePer(({ date }: WallClock) => digestRange(date));

const byAthlete = <Item extends { athleteId: string }>(items: readonly Item[]) =>
  new Map(items.map(item => [item.athleteId, item]));

function figuresAt({ digest, outline }: Digested, { date, minute }: WallClock) {
  const { lastLogAt, sport, birthDate } = outline;
  const figures = { lastLogAt, sport, age: ageOn(birthDate, date), ...standingAt(digest, minute) };
  return { birthDate, figures };
}
export type AthleteFigures = ReturnType<typeof figuresAt>;

/**
 * Returns the way to get athletes' figures, given the state that their journals have now. Only a
 * journal that has changed, or whose day has ended, is read again.
 */
export function createFigureReader({ store, clock }: Context) {
  const cache = new LruMap<Digested>(CACHED_ATHLETES);

  async function renew(stale: Wanted[], computedAt: string, figures: Map<string, AthleteFigures>) {
    const spans = stale.map(({ athleteId, wallClock }) => ({ athleteId, ...rangeAt(wallClock) }));
    const [journals, outlines] = await Promise.all([
      store.journals.totals(spans).then(byAthlete),
      store.journals.outlines(stale.map(one => one.athleteId)).then(byAthlete),
    ]);
    for (const { athleteId, rev, wallClock } of stale) {
      const [journal, outline] = [journals.get(athleteId), outlines.get(athleteId)];
      if (journal && outline) {
        const digest = digestOf(journal, wallClock.date, { athleteId, computedAt });
        const digested = { rev, outline, digest };
        cache.set(athleteId, digested);
        figures.set(athleteId, figuresAt(digested, wallClock));
      }
    }
  }

  return async (journals: readonly JournalState[]): Promise<Map<string, AthleteFigures>> => {
    const now = clock.now();
    const figures = new Map<string, AthleteFigures>();
    const stale: Wanted[] = [];
    for (const { athleteId, rev, timeZone } of byAthlete(journals).values()) {
      const wallClock = wallClockIn(timeZone, now);
      const kept = cache.get(athleteId);
      if (kept?.rev === rev && kept.digest.plan.date === wallClock.date) {
        figures.set(athleteId, figuresAt(kept, wallClock));
      } else {
        stale.push({ athleteId, rev, wallClock });
      }
    }
    async function renewStale() {
      while (stale.length > 0) {
        await renew(stale.splice(0, READ.athletes), now.toISOString(), figures);
      }
    }
    await Promise.all(Array.from({ length: READ.atOnce }, renewStale));
    return figures;
  };
}
