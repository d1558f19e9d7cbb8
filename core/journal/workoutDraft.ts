import { shiftDate } from '../dates';
import { planDay } from '../plan/planDay';
import { Refusal } from '../refusal';
import type { DateRange, Day, DayPlan } from '../schemas/day';
import type { PlanFacts } from '../schemas/profile';
import type { Occurrence, WorkoutDraft } from '../schemas/workout';
import { editedOccurrences, newOccurrences } from './occurrences';

/** A new workout's id, or the one being changed with the others that may be its later repeats. */
type Subject = { id: string } | { target: Occurrence; others: readonly Occurrence[] };

/** What saving a draft would put on the calendar, earliest first. Nothing, if it would be refused. */
export function draftOccurrences(
  { details, repeat, scope }: WorkoutDraft,
  today: string,
  subject: Subject,
): Occurrence[] {
  try {
    const planned =
      'id' in subject
        ? newOccurrences({ ...details, repeat, id: subject.id }, today)
        : editedOccurrences(
            subject.target,
            subject.others,
            { ...changesTo(subject.target, details), scope },
            today,
          );
    return planned.sort((a, b) => a.date.localeCompare(b.date));
  } catch (error) {
    if (error instanceof Refusal) {
      return [];
    }
    throw error;
  }
}

/** Only what differs, so that editing a series leaves each repeat's other details as they are. */
export function changesTo(
  target: Occurrence,
  details: WorkoutDraft['details'],
): Partial<WorkoutDraft['details']> {
  const before: Record<string, unknown> = target;
  return Object.fromEntries(
    Object.entries(details).filter(([key, value]) => before[key] !== value),
  );
}

/** The dates on which another workout could clash with these, which come earliest first. */
export function rangeAround(planned: readonly Occurrence[], today: string): DateRange {
  return {
    from: shiftDate(planned[0]?.date ?? today, -1),
    to: shiftDate(planned.at(-1)?.date ?? today, 1),
  };
}

/** A day's plan as it would be once the planned occurrences are saved. */
export function planWith(facts: PlanFacts, day: Day, planned: readonly Occurrence[]): DayPlan {
  const workouts = [
    ...day.workouts.filter(({ id }) => !planned.some(other => other.id === id)),
    ...planned.filter(({ date }) => date === day.date),
  ];
  return planDay(facts, { ...day, workouts }, day.plan);
}
