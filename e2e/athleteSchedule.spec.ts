import { expect } from '@playwright/test';
import { addTeamWorkout } from '@topoff/core/api/teamWorkouts';
import { checkScreen } from './support/checkScreen';
import { openAthlete } from './support/roster';
import { scheduleOf, workoutBody } from './support/schedule';
import { test, TODAY } from './support/test';
import { expectDay } from './support/today';
import { fillWorkout } from './support/workoutForm';

test("a parent adds a child's workout offline, and sets the routine", async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const parent = await api.account('parent');
  await api.link(parent, maya);
  const phone = await openPhone(parent);
  await openAthlete(phone, 'Maya Okafor');
  await phone.goOffline();
  await phone.tap('Add workout');
  await fillWorkout(phone, { type: 'Bike ride', date: '2027-06-12', start: '10:00' });
  await phone.tap('Save');

  await phone.tap('Schedule');
  await phone.tap(/^Routine.+/);
  await phone.tap('Family dinner');
  await phone.tap('Pin it');
  await phone.tap('Save');
  await phone.tap('Saturday, June 12, 1 workout', 'radio');
  await expect(phone.control('button', /^Bike ride.*Not synced yet/)).toBeVisible();

  await phone.goOnline();
  const schedule = scheduleOf(api, maya);
  await expect.poll(schedule.workouts).toMatchObject([{ type: 'Bike ride', createdBy: parent.id }]);
  await expect
    .poll(async () => (await schedule.plan(TODAY)).meals.at(-1))
    .toMatchObject({ slot: 'dinner', time: '18:30' });
  await phone.tap('See the plan');
  await expectDay(phone, 'Saturday, Sat, Jun 12');
});

test("a coach's workout is saved once after a failure, and reaches the athlete's open phone", async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const coach = await api.account('coach');
  const team = await api.team(coach, 'Harbor Sharks', [maya]);
  await api.call(coach, addTeamWorkout, {
    params: { id: team.id },
    body: workoutBody({ type: 'Squad swim' }),
  });
  const mayas = await openPhone(maya);
  await mayas.tap('Schedule', 'tab');
  const phone = await openPhone(coach);
  await openAthlete(phone, 'Maya Okafor');
  await phone.tap('Schedule');
  await expect(phone.control('button', /^Squad swim.*Harbor Sharks/)).toBeVisible();
  await expect(phone.control('button', /Pack for|Shopping|Routine|Up at/)).toHaveCount(0);
  await checkScreen(phone.page, 'athlete-schedule');

  await phone.tap('Add workout');
  await fillWorkout(phone, { start: '16:00' });
  await expect(phone.text('Wed, Jun 9 · Squad swim, 16:00–17:00')).toBeVisible();
  await phone.tap('Strength', 'radio');
  await fillWorkout(phone, { start: '16:45' });
  await expect(phone.control('group', 'Water: from 11 to 13 glasses')).toBeVisible();
  await phone.goOffline();
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.goOnline();
  await phone.tap('Save');

  await expect(phone.control('button', /^Strength.*16:45/)).toBeVisible();
  await expect(mayas.control('button', /^Strength.*16:45/)).toBeVisible();
  expect(await scheduleOf(api, maya).starts()).toEqual([`${TODAY} 16:00`, `${TODAY} 16:45`]);

  await test.step('offline, a day that was never read says so', async () => {
    await phone.goOffline();
    await phone.tap('Previous month');
    await expect(phone.control('button', 'Try again')).toBeVisible();
    await checkScreen(phone.page, 'athlete-schedule-offline');
  });
});
