import type { DayRecord } from '@topoff/core/schemas/day';
import type { SavedFood } from '@topoff/core/schemas/logs';
import type { TestPhone } from '../phone/testPhone';
import type { Thing } from './model';

/** Holds every date that a schedule can reach. */
const RANGE = { from: '2027-06-01', to: '2027-07-31' };

export function thingsOf(days: readonly DayRecord[], savedFoods: readonly SavedFood[]): Thing[] {
  return [
    ...savedFoods.map(food => ({ id: food.id, mark: 'serving' in food ? food.serving.name : '' })),
    ...days.flatMap(({ date, ...day }) => [
      ...day.foodLogs.map(({ id, name }) => ({ id, date, mark: name })),
      ...day.drinkLogs.map(({ id, name }) => ({ id, date, mark: name })),
      ...day.swaps.map(swap => ({ id: `${swap.slotKey} ${date}`, mark: swap.mealId })),
      ...(day.wakeTime ? [{ id: `wake ${date}`, mark: day.wakeTime }] : []),
      ...day.workouts.map(({ id, type, startTime, seriesId }) => ({
        id,
        date,
        mark: type,
        startTime,
        seriesId,
      })),
    ]),
  ];
}

/** What the phone's screens would show, or nothing while it can't show Today. */
export async function screenOf(phone: TestPhone) {
  const session = phone.sessions().store.getState();
  if (session.status !== 'signedIn') return undefined;
  const { journals, userId } = session.account;
  await journals.load(userId, RANGE);
  const file = journals.file(userId);
  const days = journals.recordsIn(userId, RANGE)!;
  return file && { days, savedFoods: file.savedFoods, things: thingsOf(days, file.savedFoods) };
}
