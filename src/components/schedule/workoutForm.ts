import { MINUTES_PER_DAY, shiftDate, toTime, weekdayOf } from '@topoff/core/dates';
import { spansOf, type PlannedWorkout } from '@topoff/core/plan/schedule';
import {
  workoutDetailsSchema,
  workoutFormSchema,
  type WorkoutDetails,
  type WorkoutDraft,
  type WorkoutFormValues,
} from '@topoff/core/schemas/workout';
import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { t } from '../../i18n/i18n';

export type WorkoutForm = UseFormReturn<WorkoutFormValues, unknown, WorkoutDraft>;
export type TypeChoice = Pick<WorkoutDetails, 'type' | 'game'>;

const MAX_CHOICES = 8;
const TERM_DAYS = 12 * 7;
const USUAL_START = 16 * 60;
const HOUR = 60;

/** So that a form doesn't open on a warning. */
function firstFreeHour(booked: readonly PlannedWorkout[]): number {
  const spans = spansOf(booked);
  for (let hour = USUAL_START; hour < MINUTES_PER_DAY; hour += HOUR) {
    if (spans.every(({ start, end }) => end <= hour || start >= hour + HOUR)) return hour;
  }
  return USUAL_START;
}

export const newWorkoutOn = (
  date: string,
  type: string,
  booked: readonly PlannedWorkout[] = [],
): WorkoutDetails => ({
  date,
  type,
  startTime: toTime(firstFreeHour(booked)),
  durationMin: HOUR,
  intensity: 'moderate',
  game: false,
});

export const weeklyFrom = (date: string) => ({
  weekdays: [weekdayOf(date)],
  until: shiftDate(date, TERM_DAYS - 1),
});

export const formValuesOf = (workout: WorkoutDetails): WorkoutFormValues => ({
  ...workoutDetailsSchema.parse(workout),
  scope: 'one',
  repeats: false,
  repeat: weeklyFrom(workout.date),
});

/** What the form would save now. Undefined while a field is wrong. */
export function useWorkoutDraft({ control }: WorkoutForm): WorkoutDraft | undefined {
  const values = useWatch({ control });
  return useMemo(() => workoutFormSchema.safeParse(values).data, [values]);
}

/** The given types, then the ones that every sport has, each once. */
export function typeChoices(known: readonly TypeChoice[]): TypeChoice[] {
  const common = (['strength', 'run', 'game', 'race', 'stretching'] as const).map(key => ({
    type: t(`schedule.form.choices.${key}`),
    game: key === 'game' || key === 'race',
  }));
  const byName = new Map<string, TypeChoice>();
  for (const { type, game } of [...known, ...common]) {
    if (!byName.has(type.toLowerCase())) byName.set(type.toLowerCase(), { type, game });
  }
  return [...byName.values()].slice(0, MAX_CHOICES);
}
