import { datesFromTo, daysBetween, shiftDate } from '../dates';
import { basisOn } from '../journal/bases';
import { sumBy } from '../numbers';
import { dayTargets } from '../plan/dayTargets';
import type { Effort } from '../plan/schedule';
import { TOO_MUCH_WATER_FACTOR } from '../progress/overDrinking';
import { invalidField } from '../refusal';
import type { DateRange } from '../schemas/day';
import type { Range } from '../schemas/fields';
import { MAX_GOAL_DAYS, type GoalInput, type GoalMetric } from '../schemas/goal';
import { ADULT_AGE, isMinor, type PlanBasis } from '../schemas/profile';
import { DAYS_IN } from './periods';

type NewGoal = Omit<GoalInput, 'id'>;

export interface GoalContext {
  today: string;
  bases: readonly PlanBasis[];
  /** Those in `firstWeekOf` the goal. */
  workouts: readonly (Effort & { date: string })[];
}

const MAX_KCAL_FACTOR = 2;
const ADULT_MIN_KCAL_A_DAY = 1200;
const MAX_PROTEIN_G_PER_KG = 3;
const MEALS_ON_A_REST_DAY = 5;

const UNIT: Record<GoalMetric, string> = {
  water_glasses: 'glasses',
  protein_g: 'g of protein',
  kcal: 'kcal',
  logged_meals: 'meals',
};

/** The days whose plans a new goal is checked against. */
export const firstWeekOf = ({ startDate }: Pick<NewGoal, 'startDate'>): DateRange => ({
  from: startDate,
  to: shiftDate(startDate, DAYS_IN.weekly - 1),
});

const isForMinor = ({ bases, today }: GoalContext) =>
  isMinor(basisOn(bases, today).birthDate, today);

/** The targets allowed for this athlete, and what the plan itself asks over the goal's first period. */
export function goalLimits(
  goal: Pick<NewGoal, 'metric' | 'period' | 'startDate'>,
  context: GoalContext,
): Range & { planned: number } {
  const { from, to } = firstWeekOf(goal);
  const week = datesFromTo(from, to).map(date => {
    const facts = basisOn(context.bases, date);
    const workouts = context.workouts.filter(workout => workout.date === date);
    // The first workout's recovery meal takes the place of the refuel.
    const meals = MEALS_ON_A_REST_DAY + Math.max(0, workouts.length - 1);
    return { ...dayTargets(facts, date, workouts), weightKg: facts.weightKg, meals };
  });
  const days = week.slice(0, DAYS_IN[goal.period]);
  const total = (field: keyof (typeof days)[number]) => sumBy(days, day => day[field]);

  switch (goal.metric) {
    case 'water_glasses': {
      // A daily goal also applies on the week's lightest day.
      const lightest = Math.min(...week.map(day => day.waterGlasses));
      const planned = goal.period === 'daily' ? lightest : total('waterGlasses');
      return { planned, min: 1, max: planned * TOO_MUCH_WATER_FACTOR - 1 };
    }
    case 'protein_g':
      return {
        planned: total('proteinG'),
        min: 1,
        max: Math.round(total('weightKg') * MAX_PROTEIN_G_PER_KG),
      };
    case 'kcal': {
      const planned = total('kcal');
      const adultMin = Math.min(planned, ADULT_MIN_KCAL_A_DAY * days.length);
      return {
        planned,
        min: isForMinor(context) ? planned : adultMin,
        max: planned * MAX_KCAL_FACTOR,
      };
    }
    case 'logged_meals':
      return { planned: total('meals'), min: 1, max: total('meals') };
  }
}

function assertGoalDates({ startDate, endDate }: NewGoal, today: string): void {
  if (Math.abs(daysBetween(today, startDate)) > MAX_GOAL_DAYS) {
    throw invalidField(
      'startDate',
      'goal_start_too_far',
      'A goal must start within a year of today.',
    );
  }
  if (endDate && endDate < startDate) {
    throw invalidField('endDate', 'goal_ends_before_start', "The end can't be before the start.");
  }
  if (endDate && daysBetween(startDate, endDate) > MAX_GOAL_DAYS) {
    throw invalidField(
      'endDate',
      'goal_too_long',
      'Pick an end within a year of the start, or no end.',
    );
  }
}

export function assertGoalAllowed(goal: NewGoal, context: GoalContext): void {
  assertGoalDates(goal, context.today);
  const { metric, target } = goal;
  const { min, max, planned } = goalLimits(goal, context);
  const unit = `${UNIT[metric]} a ${goal.period === 'daily' ? 'day' : 'week'}`;
  if (metric === 'kcal' && target < min && isForMinor(context)) {
    throw invalidField(
      'target',
      'weight_change_goal',
      `Under ${ADULT_AGE}, an energy goal can't be below the plan, which is ${planned} ${unit}.`,
    );
  }
  if (metric === 'water_glasses' && target > max) {
    throw invalidField(
      'target',
      'over_drinking_goal',
      `The plan can be as low as ${planned} ${unit}, and drinking twice that can be unsafe. Pick ${max} or fewer.`,
    );
  }
  if (target < min || target > max) {
    throw invalidField(
      'target',
      'goal_out_of_range',
      `For this athlete, pick from ${min} to ${max} ${unit}.`,
    );
  }
}
