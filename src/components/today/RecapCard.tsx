import { spansOf } from '@topoff/core/plan/schedule';
import { dealMeals } from '@topoff/core/progress/day';
import { intakeOf, progressOf } from '@topoff/core/progress/intake';
import type { Day, MealSlot } from '@topoff/core/schemas/day';
import type { ReactNode } from 'react';
import { formatTime } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';
import { LeadCard } from '../LeadCard';

interface Props {
  day: Day;
  today: string;
  readOnly: boolean;
  /** Counts as logged, for a card that waits unseen until it is. */
  awaitedMeal?: MealSlot;
  /** The buttons. */
  children?: ReactNode;
}

function lookAhead(day: Day) {
  const workouts = spansOf(day.workouts).map(({ workout, start }) =>
    t('today.recap.workout', { type: workout.type, time: formatTime(start) }),
  );
  return {
    eyebrow: t('today.recap.eyebrows.coming'),
    title: workouts.join(', ') || t('today.recap.rest'),
    message: t('today.recap.comingMessage'),
  };
}

function lookBack(day: Day, today: string, awaitedMeal?: MealSlot) {
  const planned = day.plan.meals.length;
  const logged = dealMeals(day).filter(
    ({ meal, logs }) => logs.length > 0 || meal === awaitedMeal,
  ).length;
  const eyebrow = t(`today.recap.eyebrows.${day.date === today ? 'today' : 'past'}`);
  if (logged === planned) {
    const { glassesRemaining } = progressOf(day.plan, intakeOf(day));
    const done = glassesRemaining > 0 ? 'meals' : 'all';
    return { eyebrow, title: t(`today.recap.${done}`), message: t(`today.recap.${done}Message`) };
  }
  const title = logged > 0 ? t('today.recap.some', { logged, planned }) : t('today.recap.none');
  return { eyebrow, title, message: t('today.recap.someMessage') };
}

/** Leads a day that has no next meal: one that is over, or still to come. */
export function RecapCard({ day, today, readOnly, awaitedMeal, children }: Props) {
  const { message, ...words } =
    day.date > today ? lookAhead(day) : lookBack(day, today, awaitedMeal);
  return (
    <LeadCard grow testID="recap" {...words} message={readOnly ? undefined : message}>
      {children}
    </LeadCard>
  );
}
