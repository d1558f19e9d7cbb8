import { toMinute } from '@topoff/core/dates';
import type { MealSlot } from '@topoff/core/schemas/day';
import type { Occurrence } from '@topoff/core/schemas/workout';
import { formatDuration } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';

/** Why a meal is at its time. Undefined for one at its usual time. */
export function placementText(
  { placement, minute, workoutId }: MealSlot,
  workouts: readonly Occurrence[],
): string | undefined {
  const workout = workouts.find(({ id }) => id === workoutId);
  if (workout && placement === 'after_workout') {
    return t('today.placements.after', { workout: workout.type });
  }
  if (workout && placement === 'before_workout' && minute < toMinute(workout.startTime)) {
    const gap = formatDuration(toMinute(workout.startTime) - minute);
    return t('today.placements.before', { gap, workout: workout.type });
  }
  return placement === 'usual' ? undefined : t(`today.placements.${placement}`);
}
