import { expect } from '@playwright/test';
import { getProfile } from '@topoff/core/api/profile';
import { datesFromTo, weekdayOf } from '@topoff/core/dates';
import { isDuring, spansOf } from '@topoff/core/plan/schedule';
import { checkScreen } from './support/checkScreen';
import { scheduleOf } from './support/schedule';
import { test, TODAY } from './support/test';
import { fillWorkout } from './support/workoutForm';

test('a swimmer sets up a term with two workout forms and one routine screen', async ({
  api,
  openPhone,
}) => {
  const until = '2027-08-31';
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  await phone.tap('Schedule', 'tab');

  await phone.tap('Add workout');
  await fillWorkout(phone, { start: '05:30', minutes: 90, weekdays: [1, 2, 3, 4, 5, 6], until });
  await expect(phone.text(/^This starts before the wake time, 07:00/)).toBeVisible();
  await phone.tap('Save 72 workouts');
  await phone.tap('Add workout');
  await fillWorkout(phone, {
    start: '15:30',
    minutes: 120,
    intensity: 'High',
    weekdays: [1, 3, 5],
    until,
  });
  await phone.tap('Save 36 workouts');

  await expect(phone.text('Training starts before the wake time on Mon–Sat')).toBeVisible();
  await checkScreen(phone.page, 'schedule-early');
  await phone.tap(/^Set up early mornings/);
  await expect(phone.text('Trains at 05:30, before waking up')).toHaveCount(6);
  await checkScreen(phone.page, 'routine-empty');
  await phone.tap('School lunch');
  await phone.pick('Time', '11:40');
  await phone.tap('Pin it');
  await phone.tap('Use these times');
  await phone.pick('Sunday', '09:00');
  await expect(phone.text('Trains at 05:30')).toHaveCount(6);
  await phone.tap('Save');
  await expect(phone.control('button', 'Up at 04:45')).toBeVisible();
  await expect(phone.text('Set up early mornings')).toHaveCount(0);
  await phone.control('button', 'Next month').scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'schedule-term');

  const schedule = scheduleOf(api, maya);
  await expect.poll(() => schedule.plan(TODAY)).toMatchObject({ wakeTime: '04:45' });
  const workouts = await schedule.workouts();
  expect(workouts).toHaveLength(108);
  for (const date of datesFromTo(TODAY, until)) {
    const { meals, wakeTime } = await schedule.plan(date);
    const pool = spansOf(workouts.filter(workout => workout.date === date));
    expect(
      meals.filter(({ minute }) => isDuring(pool, minute)),
      date,
    ).toEqual([]);
    expect(wakeTime, date).toBe(weekdayOf(date) === 7 ? '09:00' : '04:45');
    const breakfast = meals.find(({ slot }) => slot === 'breakfast');
    expect(breakfast?.time, date).toBe(weekdayOf(date) === 7 ? '09:00' : '07:30');
    expect(meals.at(-1)?.time, date).toBe(weekdayOf(date) === 7 ? '20:00' : '18:30');
    const lunch = meals.find(({ slot }) => slot === 'lunch');
    expect(lunch?.time === '11:40', date).toBe(weekdayOf(date) <= 5);
  }
});

test('pins are changed and removed offline, and a meal has one time a day', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete('Maya Okafor', {
    routine: {
      wakeTimes: [{ weekday: 6, time: '09:00' }],
      pins: [
        { slot: 'lunch', time: '11:40', weekdays: [1, 2, 3, 4, 5] },
        { slot: 'dinner', time: '19:00', weekdays: [1, 2, 3, 4, 5, 6, 7] },
      ],
    },
  });
  const phone = await openPhone(maya, { twelveHour: true });
  await phone.tap('Schedule', 'tab');
  await phone.goOffline();
  await phone.tap(/^My routine/);

  await phone.tap(/^Dinner.*Every day/);
  await phone.tap('Unpin');
  await phone.tap(/^Lunch.*Mon–Fri/);
  await phone.tap('Wednesday', 'checkbox');
  await phone.tap('Pin it');
  await expect(phone.text('Mon, Tue, Thu, Fri')).toBeVisible();

  await phone.tap('Other');
  await phone.tap('Monday', 'checkbox');
  await phone.tap('Wednesday', 'checkbox');
  await phone.tap('Pin it');
  await expect(phone.text('A meal can be pinned to only one time on a weekday.')).toBeVisible();
  await checkScreen(phone.page, 'routine-pin');
  await phone.tap('Monday', 'checkbox');
  await phone.tap('Pin it');
  await phone.tap('Same time every day');
  await checkScreen(phone.page, 'routine-offline');
  await phone.tap('Save');

  await phone.goOnline();
  await expect
    .poll(async () => (await api.call(maya, getProfile, { params: { id: maya.id } })).routine)
    .toEqual({
      wakeTimes: [],
      pins: [
        { slot: 'lunch', time: '11:40', weekdays: [1, 2, 4, 5] },
        { slot: 'lunch', time: '12:00', weekdays: [3] },
      ],
    });
});

test("one date's wake time moves that day alone, and can be taken back", async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const schedule = scheduleOf(api, maya);
  const breakfastOn = async (date: string) => (await schedule.plan(date)).meals[0]?.time;
  const phone = await openPhone(maya);
  await phone.tap('Schedule', 'tab');
  await phone.tap(/June 12/, 'radio');
  await phone.tap('Up at 07:00');
  await phone.pick('Wake time', '05:15');
  await phone.tap('Save');
  await expect.poll(() => breakfastOn('2027-06-12')).toBe('05:15');
  expect(await breakfastOn('2027-06-19')).toBe('07:00');

  await phone.tap('Up at 05:15');
  await expect(phone.control('button', 'Back to the usual 07:00')).toBeVisible();
  await checkScreen(phone.page, 'wake-time');
  await phone.tap('Back to the usual 07:00');
  await expect.poll(() => breakfastOn('2027-06-12')).toBe('07:00');
});

test('Today leads from a weekly early practice to the routine, for every week', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const schedule = scheduleOf(api, maya);
  await schedule.add({ startTime: '06:00', repeat: { weekdays: [3], until: '2027-06-30' } });
  const phone = await openPhone(maya);
  await phone.tap('Change wake time');
  await phone.tap('Use these times');
  await phone.tap('Save');
  await expect.poll(() => schedule.plan('2027-06-30')).toMatchObject({ wakeTime: '05:15' });
});
