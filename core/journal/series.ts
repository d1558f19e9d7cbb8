import { datesFromTo, daysBetween, laterOf, shiftDate, weekdayOf, WEEKDAYS } from '../dates';
import { invalidField } from '../refusal';
import { MAX_SERIES_DAYS, type Occurrence, type Repeat } from '../schemas/workout';

export const repeatId = (stem: string, date: string) => `${stem}_${date}`;

export function datesOfRepeat(
  from: string,
  { weekdays, until }: Repeat,
  skipDates: readonly string[] = [],
): string[] {
  if (daysBetween(from, until) > MAX_SERIES_DAYS) {
    throw invalidField('repeat.until', 'repeat_too_long', 'A workout can repeat for up to a year.');
  }
  const dates = datesFromTo(from, until).filter(
    date => weekdays.includes(weekdayOf(date)) && !skipDates.includes(date),
  );
  if (dates.length === 0) {
    throw invalidField(
      'repeat.until',
      'repeat_empty',
      'None of those weekdays comes before the end date.',
    );
  }
  return dates;
}

/** How a series runs from the target on, read from its dates. Near its end, from its whole last week. */
export function repeatOf(target: Occurrence, others: readonly Occurrence[]): Repeat {
  const repeats = others.filter(
    ({ id, seriesId }) => seriesId === target.seriesId && id !== target.id,
  );
  const dates = [target, ...repeats].map(({ date }) => date);
  const until = dates.reduce(laterOf);
  const lastWeek = shiftDate(until, -6);
  const held = dates.filter(date => date >= target.date || date >= lastWeek).map(weekdayOf);
  const timesOn = (weekday: number) => held.filter(day => day === weekday).length;
  const most = Math.max(...WEEKDAYS.map(timesOn));
  // One Saturday game that was moved to Sunday doesn't make Sunday a day of the series.
  return { weekdays: WEEKDAYS.filter(weekday => timesOn(weekday) * 2 >= most), until };
}

/**
 * Fits the rest of a series to new weekdays and a new end. Only new weekdays and the days past the
 * old end gain repeats, so one that was canceled by itself stays canceled.
 */
export function reshaped<O extends Occurrence>(
  first: O,
  later: readonly O[],
  repeat: Repeat & { id: string },
): O[] {
  const series = [first, ...later];
  const before = repeatOf(first, later);
  const wasRegular = (date: string) => before.weekdays.includes(weekdayOf(date));
  const kept = series.filter(
    ({ date }) =>
      date <= repeat.until && (repeat.weekdays.includes(weekdayOf(date)) || !wasRegular(date)),
  );
  const taken = new Set(kept.map(({ date }) => date));
  const added = datesOfRepeat(first.date, repeat)
    .filter(date => !taken.has(date) && (date > before.until || !wasRegular(date)))
    .map(date => ({ ...first, id: repeatId(repeat.id, date), date }));
  return [...kept, ...added].sort((a, b) => a.date.localeCompare(b.date));
}
