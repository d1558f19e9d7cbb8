import { epochMsOf, MINUTES_PER_DAY, MS_PER_MINUTE, toMinute } from '../dates';
import { groupBy } from '../groupBy';
import { fieldRefusal } from '../refusal';
import type { Occurrence } from '../schemas/workout';

const MAX_OVERLAP_MIN = 15;

export interface Clash {
  planned: Occurrence;
  existing: Occurrence;
}

/** On one wall-clock axis, so that a workout running past midnight meets the next day's. */
function spanOf(occurrence: Occurrence) {
  const start =
    epochMsOf({ date: occurrence.date, minute: toMinute(occurrence.startTime) }, 0) / MS_PER_MINUTE;
  return {
    occurrence,
    start,
    end: start + occurrence.durationMin,
    day: Math.floor(start / MINUTES_PER_DAY),
  };
}

/** Each planned occurrence that overlaps another by over 15 minutes. It replaces any of its own id. */
export function findClashes(
  planned: readonly Occurrence[],
  existing: readonly Occurrence[],
): Clash[] {
  const replaced = new Set(planned.map(occurrence => occurrence.id));
  const others = existing.filter(({ id }) => !replaced.has(id));
  const spansByDay = groupBy(others.map(spanOf), span => span.day);
  return planned.map(spanOf).flatMap(({ occurrence, start, end, day }) => {
    const other = [day - 1, day, day + 1]
      .flatMap(nearby => spansByDay.get(nearby) ?? [])
      .find(span => Math.min(end, span.end) - Math.max(start, span.start) > MAX_OVERLAP_MIN);
    return other ? [{ planned: occurrence, existing: other.occurrence }] : [];
  });
}

export function assertNoClash(
  planned: readonly Occurrence[],
  existing: readonly Occurrence[],
): void {
  const [first, ...rest] = findClashes(planned, existing);
  if (first) {
    const howOften = rest.length > 0 ? `, on ${rest.length + 1} dates` : '';
    const message = `This overlaps ${first.existing.type} by more than ${MAX_OVERLAP_MIN} minutes${howOften}.`;
    throw fieldRefusal(409, 'startTime', 'workout_clash', message);
  }
}
