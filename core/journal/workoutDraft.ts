import { shiftDate } from '../dates';
import { planDay } from '../plan/planDay';
import { Refusal } from '../refusal';
import type { DateRange, Day, DayPlan } from '../schemas/day';
import type { PlanFacts } from '../schemas/profile';
import type { Occurrence, WorkoutDraft, WorkoutPatch } from '../schemas/workout';
import { editedOccurrences, newOccurrences, type CalendarEdit } from './occurrences';

interface Subject {
  /** From which new occurrences take theirs. */
  id: string;
  /** The workout being changed, if any, and those that may be its repeats. */
  target?: Occurrence;
  others?: readonly Occurrence[];
}

/** What saving a draft would do to the calendar, earliest first. Nothing, if it would be refused. */
export function draftOccurrences(
  draft: WorkoutDraft | undefined,
  today: string,
  { id, target, others = [] }: Subject,
): CalendarEdit<Occurrence> {
  const nothing = { saved: [], dropped: [] };
  if (!draft) {
    return nothing;
  }
  try {
    return target
      ? editedOccurrences(target, others, patchOf(target, draft, id), today)
      : {
          ...nothing,
          saved: newOccurrences({ ...draft.details, repeat: draft.repeat, id }, today),
        };
  } catch (error) {
    if (error instanceof Refusal) {
      return nothing;
    }
    throw error;
  }
}

/** Only the details that differ, so that editing a series leaves each repeat's others as they are. */
export function patchOf(
  target: Occurrence,
  { details, repeat, scope }: WorkoutDraft,
  id: string,
): WorkoutPatch {
  const before: Record<string, unknown> = target;
  const changed = Object.entries(details).filter(([key, value]) => before[key] !== value);
  return { ...Object.fromEntries(changed), scope, repeat: repeat && { ...repeat, id } };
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
