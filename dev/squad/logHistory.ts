import { datesFromTo, epochMsOf, MS_PER_MINUTE, shiftDate } from '@topoff/core/dates';
import { newDrinkLog, newFoodLog } from '@topoff/core/journal/logs';
import { dayOf, emptyRecord } from '@topoff/core/progress/day';
import type { Day } from '@topoff/core/schemas/day';
import { utcOffsetIn, wallClockIn } from '../../server/src/clock';
import type { Context } from '../../server/src/context';
import { noProfile } from '../../server/src/services/access';
import { athleteOf } from '../../server/src/services/athletes';
import { CAPS } from '../../server/src/services/caps';
import type { Tx } from '../../server/src/services/commit';
import { sha256 } from '../../server/src/services/secrets';
import type { Span } from '../../server/src/store/days';
import type { Repositories } from '../../server/src/store/store';
import { diaristOf, drinksDrunk, mealsEaten } from './appetite';
import { luckOf } from './luck';
import type { Habit } from './squadPeople';

export async function daysIn(
  tx: Repositories,
  { athleteId, from, to }: Span,
  computedAt: string,
): Promise<Day[]> {
  const [journal] = await tx.journals.records([{ athleteId, from, to: shiftDate(to, 1) }]);
  if (!journal) throw noProfile();
  const { bases, days } = journal;
  const recordOn = (date: string) => days.find(day => day.date === date) ?? emptyRecord(date);
  return datesFromTo(from, to).map(date => {
    const gameTomorrow = recordOn(shiftDate(date, 1)).workouts.some(({ game }) => game);
    return dayOf(bases, recordOn(date), { athleteId, computedAt, gameTomorrow });
  });
}

/** By the offset at noon, since clocks change before anyone is up. */
export function startOfDayMs(date: string, timeZone: string): number {
  const noonUtc = new Date(`${date}T12:00:00Z`);
  const noon = epochMsOf({ date, minute: 12 * 60 }, utcOffsetIn(timeZone, noonUtc));
  return epochMsOf({ date, minute: 0 }, utcOffsetIn(timeZone, new Date(noon)));
}

/**
 * Logs an athlete's meals and drinks from a date, or from their last log if that is later, up to
 * now. An id follows from its meal or drink, so that a log which was deleted stays deleted.
 */
export async function logHistory(
  context: Context,
  tx: Tx,
  { id: athleteId, habit }: { id: string; habit: Habit },
  from: string,
) {
  const now = context.clock.now();
  const [athlete] = (await tx.athletes.findMany([athleteId])).map(found => athleteOf(found, now));
  if (athlete?.status !== 'active') return;

  const { catalog, item, beverage } = context.catalog.current();
  const diarist = diaristOf(catalog, athlete, habit, from);
  const today = wallClockIn(athlete.timeZone, now).date;
  const links = athlete.managed ? await tx.links.ofAthletes([athleteId]) : [];
  const actorId = links.find(({ kind }) => kind === 'parent')?.supervisorId ?? athleteId;
  const write = { athleteId, actorId, today, now: now.toISOString() };
  const [outline] = await tx.journals.outlines([athleteId]);
  const since = Math.max(
    startOfDayMs(from, athlete.timeZone),
    outline?.lastLogAt ? Date.parse(outline.lastLogAt) : 0,
  );

  async function logDay(day: Day) {
    const { date } = day;
    const midnight = startOfDayMs(date, diarist.eater.timeZone);
    const minuteAt = (ms: number) => (ms - midnight) / MS_PER_MINUTE;
    const stretch = { after: minuteAt(since), until: minuteAt(now.getTime()) };
    const stamp = (what: string, minute: number) => ({
      id: sha256(`${date} ${what}`),
      date,
      loggedAt: new Date(midnight + minute * MS_PER_MINUTE).toISOString(),
    });

    for (const { helpings, minute, ...place } of mealsEaten(diarist, day, stretch)) {
      const meal = { ...stamp(place.slotKey, minute), ...place };
      for (const [index, helping] of helpings.entries()) {
        const log = newFoodLog({ ...meal, ...helping, id: `${meal.id}-${index}` }, item, write);
        if (!(await tx.logs.add('food', log, CAPS['logs in a day']))) break;
      }
    }
    for (const { minute, ...drink } of drinksDrunk(diarist, day, stretch)) {
      const log = newDrinkLog({ ...stamp(`drink ${minute}`, minute), ...drink }, beverage, write);
      await tx.logs.add('drink', log, CAPS['logs in a day']);
    }
  }

  const span = { athleteId, from: wallClockIn(athlete.timeZone, new Date(since)).date, to: today };
  for (const day of await daysIn(tx, span, write.now)) {
    const forgotten =
      day.date < shiftDate(today, -1) && luckOf(athleteId).happens(day.date, habit.daysOff);
    if (!forgotten) await logDay(day);
  }
  tx.athletesChanged([athleteId]);
}
