import { datesFromTo, shiftDate } from '@topoff/core/dates';
import { goalProgress, goalsRange } from '@topoff/core/goals/goalProgress';
import { dayOf } from '@topoff/core/progress/day';
import { summaryOf } from '@topoff/core/progress/summary';
import type { DateRange, Day, DayPlan, DaySummary } from '@topoff/core/schemas/day';
import type { GoalProgress } from '@topoff/core/schemas/goal';
import { createMemo } from '../memo';
import type { Journals } from './journals';

/**
 * What the server's read routes would answer, worked out from a held journal. Each is undefined
 * until its days are loaded, and keeps its identity until it changes.
 */
export function createViews(journals: Journals) {
  const plans = createMemo<DayPlan>();
  const days = createMemo<Day>();
  const latestDays = createMemo<Day | undefined>();
  const summaries = createMemo<DaySummary>();
  const goalLists = createMemo<GoalProgress[]>();

  function dayNow(athleteId: string, date: string) {
    const bases = journals.file(athleteId)?.bases;
    const record = journals.record(athleteId, date);
    const next = journals.record(athleteId, shiftDate(date, 1));
    if (!bases || !record || !next) {
      return undefined;
    }
    const key = `${athleteId}/${date}`;
    const gameTomorrow = next.workouts.some(workout => workout.game);
    // The real time would make two equal plans differ.
    const stamp = { athleteId, computedAt: `${date}T00:00:00.000Z`, gameTomorrow };
    const planInputs = [bases, record.wakeTime, record.workouts, record.assignment];
    const plan = plans(key, planInputs, () => dayOf(bases, record, stamp).plan);
    return days(key, [record, plan, gameTomorrow], () => ({ ...record, plan, gameTomorrow }));
  }

  // Every hook that shows a day asks for it three times a render.
  const day = (athleteId: string, date: string) =>
    latestDays(`${athleteId}/${date}`, [journals.revision.getState()], () =>
      dayNow(athleteId, date),
    );

  function history(athleteId: string, { from, to }: DateRange) {
    const bases = journals.file(athleteId)?.bases;
    const records = datesFromTo(from, to).map(date => journals.record(athleteId, date));
    if (!bases || !records.every(record => record !== undefined)) {
      return undefined;
    }
    return records.map(record =>
      summaries(`${athleteId}/${record.date}`, [bases, record], () => summaryOf(bases, record)),
    );
  }

  function goals(athleteId: string, today: string) {
    const file = journals.file(athleteId);
    const range = file && goalsRange(file.goals, today);
    const past = range ? history(athleteId, range) : [];
    if (!file || !past) {
      return undefined;
    }
    const { birthDate } = file.athlete;
    return goalLists(athleteId, [file.goals, birthDate, today, ...past], () =>
      file.goals.map(goal => goalProgress(goal, past, { today, birthDate })),
    );
  }

  return { day, history, goals };
}
