import { datesFromTo, earlierOf, laterOf } from '../dates';
import { roundUp, sumBy } from '../numbers';
import { glassesIn } from '../progress/intake';
import type { DateRange, DaySummary } from '../schemas/day';
import type { Goal, GoalMetric, GoalProgress } from '../schemas/goal';
import { isMinor } from '../schemas/profile';
import { countedRange, currentPeriod, DAYS_IN, periodsIn, type GoalDates } from './periods';

const VALUE_OF: Record<GoalMetric, (day: DaySummary) => number> = {
  water_glasses: day => glassesIn(day.waterMl),
  protein_g: day => day.eaten?.proteinG ?? 0,
  kcal: day => day.eaten?.kcal ?? 0,
  logged_meals: day => day.mealsLogged,
};

/** The dates whose summaries `goalProgress` needs, which include the rest of a running week. */
export function goalsRange(goals: readonly GoalDates[], today: string): DateRange | null {
  const ranges = goals.map(goal => countedRange(goal, today));
  return ranges.length === 0
    ? null
    : ranges.reduce((a, b) => ({ from: earlierOf(a.from, b.from), to: laterOf(a.to, b.to) }));
}

export function goalProgress(
  goal: Goal,
  summaries: readonly DaySummary[],
  { today, birthDate }: { today: string; birthDate: string },
): GoalProgress {
  const byDate = new Map(summaries.map(day => [day.date, day]));
  // A minor's energy goal is never lower than the plan, even when training is added later.
  const leastOn = (day: DaySummary) =>
    goal.metric === 'kcal' && isMinor(birthDate, day.date) ? day.target.kcal : 0;
  const standingOver = (dates: readonly string[]) => {
    const days = dates.flatMap(date => byDate.get(date) ?? []);
    const asked = roundUp((goal.target * dates.length) / DAYS_IN[goal.period]);
    return {
      value: Math.round(sumBy(days, VALUE_OF[goal.metric])),
      target: Math.max(asked, sumBy(days, leastOn)),
    };
  };

  const periods = today < goal.startDate ? [] : periodsIn(countedRange(goal, today), goal.period);
  const periodsMet = periods
    .map(standingOver)
    .filter(({ value, target }) => value >= target).length;
  const outcome = periodsMet === periods.length ? 'met' : 'expired';
  const { from, to } = currentPeriod(goal, today);
  return {
    ...goal,
    status: goal.endDate !== null && today > goal.endDate ? outcome : 'active',
    current: { from, to, ...standingOver(datesFromTo(from, to)) },
    periodsMet,
    periodsSoFar: periods.length,
  };
}
