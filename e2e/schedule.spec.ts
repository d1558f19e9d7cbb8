import { expect } from '@playwright/test';
import { addTeamWorkout } from '@topoff/core/api/teamWorkouts';
import { checkScreen } from './support/checkScreen';
import { scheduleOf, workoutBody } from './support/schedule';
import { test, TODAY } from './support/test';
import { expectDay, expectGlasses } from './support/today';
import { fillWorkout } from './support/workoutForm';

test('check 2: the plan adjusts to a workout', async ({ api, openPhone }) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  await phone.tap('Schedule', 'tab');
  await expect(phone.text('At least 1,877 kcal · 8 glasses of water')).toBeVisible();
  await checkScreen(phone.page, 'schedule-empty');

  await phone.tap('Add a workout');
  await fillWorkout(phone, { start: '16:00', minutes: 60, intensity: 'High' });
  await checkScreen(phone.page, 'workout-form');
  await expect(phone.control('group', 'Energy: from 1,877 to 2,427 kcal')).toBeVisible();
  await expect(phone.control('group', 'Water: from 8 to 11 glasses')).toBeVisible();
  await expect(phone.page.getByTestId('plan-change')).toContainText('Lunchwas 11:0013:00');
  await phone.tap('Save');

  await expect(phone.text('At least 2,427 kcal · 11 glasses of water')).toBeVisible();
  await phone.tap('See the plan');
  await expectGlasses(phone, 0, 11);
  await expect(phone.page.getByTestId('timeline')).toContainText(
    /13:00Lunch.*15:00Energy snack.*16:00Swimming.*17:30Recovery/,
  );
  await expect.poll(() => scheduleOf(api, maya).plan(TODAY)).toMatchObject({ waterGlasses: 11 });
});

test('check 4: a workout dated yesterday is refused, and nothing is saved', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  await phone.tap('Schedule', 'tab');
  await phone.tap('Add workout');
  await fillWorkout(phone, { date: '2027-06-08', minutes: 301 });
  await phone.tap('Save');
  await expect(phone.text('A workout must be from 10 to 300 minutes.')).toBeVisible();

  await fillWorkout(phone, { minutes: 60 });
  await phone.tap('Save');
  await expect(phone.text("A workout can't be in the past. Pick today or later.")).toBeVisible();
  await checkScreen(phone.page, 'workout-past');

  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.control('radio', 'Tuesday, June 8')).toBeVisible();
  await expect(phone.control('radio', /workout/)).toHaveCount(0);
  expect(await scheduleOf(api, maya).workouts()).toEqual([]);
});

test('clashing dates are listed before saving, and can be skipped', async ({ api, openPhone }) => {
  const maya = await api.athlete();
  const schedule = scheduleOf(api, maya);
  await schedule.add({ type: 'Gym', repeat: { weekdays: [5], until: '2027-07-09' } });
  const phone = await openPhone(maya);
  await phone.tap('Schedule', 'tab');
  await phone.tap('Friday, June 11, 1 workout', 'radio');
  await phone.tap('Add workout');

  await expect(phone.control('button', 'Start: 17:00')).toBeVisible();
  await fillWorkout(phone, { start: '16:00' });
  await expect(phone.text('Overlaps another workout')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.text('This overlaps Gym by more than 15 minutes.')).toBeVisible();

  await fillWorkout(phone, { start: '16:30', weekdays: [1, 5], until: '2027-07-16' });
  await expect(phone.text('Overlaps on 5 dates')).toBeVisible();
  await phone.tap('Show all 5');
  await expect(phone.text('Fri, Jul 9 · Gym, 16:00–17:00')).toBeVisible();
  await phone.page.getByTestId('plan-change').scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'workout-clashes');
  await phone.tap('Skip 5 dates and save');

  await expect(phone.text('6 workouts saved, from Mon, Jun 14')).toBeVisible();
  await expect
    .poll(async () => (await schedule.starts()).filter(start => start.endsWith('16:30')))
    .toEqual(
      ['06-14', '06-21', '06-28', '07-05', '07-12', '07-16'].map(day => `2027-${day} 16:30`),
    );
});

test('an edit or a deletion reaches one repeat, or the following ones too', async ({
  api,
  openPhone,
  clock,
}) => {
  const maya = await api.athlete();
  const schedule = scheduleOf(api, maya);
  await schedule.add({ repeat: { weekdays: [3], until: '2027-07-14' } });
  await schedule.add({ type: 'Gym', date: '2027-07-14', startTime: '17:30' });
  const phone = await openPhone(maya);
  const saved = async () =>
    (await schedule.workouts()).map(w => `${w.date.slice(5)} ${w.startTime} ${w.durationMin}`);
  await phone.tap('Schedule', 'tab');

  await phone.tap(/June 30/, 'radio');
  await phone.tap(/^Swim/);
  await fillWorkout(phone, { minutes: 90 });
  await phone.tap('Save');

  await phone.tap(/June 23/, 'radio');
  await phone.tap(/^Swim/);
  await phone.tap('This and the following', 'radio');
  await fillWorkout(phone, { start: '17:00' });
  await expect(phone.text('Wed, Jul 14 · Gym, 17:30–18:30')).toBeVisible();
  await checkScreen(phone.page, 'workout-edit');
  await phone.tap('Skip 1 date and save');

  await phone.tap(/June 16/, 'radio');
  await phone.tap('Delete Swim');
  await phone.tap('Delete');
  await expect(phone.text('Rest day plan')).toBeVisible();
  const gym = '07-14 17:30 60';
  const june = ['06-09 16:00 60', '06-23 17:00 60', '06-30 17:00 90'];
  await expect.poll(saved).toEqual([...june, '07-07 17:00 60', '07-14 16:00 60', gym]);

  await phone.tap('Next month');
  await phone.tap(/July 7/, 'radio');
  await phone.tap('Delete Swim');
  await phone.tap('This and the following', 'radio');
  await checkScreen(phone.page, 'workout-delete');
  await phone.tap('Delete');
  await expect.poll(saved).toEqual([...june, gym]);

  await test.step('a past workout can only be deleted', async () => {
    await clock.set('2027-06-10T08:00-05:00');
    await phone.tap('Back to today');
    await phone.tap('Wednesday, June 9, 1 workout', 'radio');
    await expect(phone.control('button', 'Delete Swim')).toBeVisible();
    await expect(phone.control('button', /^Swim/)).toHaveCount(0);
  });
});

test('games and team workouts are marked, and plate view shows no figures', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete('Maya Okafor', { plateView: true });
  const coach = await api.account('coach');
  const team = await api.team(coach, 'Harbor Sharks', [maya]);
  const repeat = { weekdays: [1, 3, 6], until: '2027-06-30' };
  const body = workoutBody({ type: 'Squad swim', startTime: '08:00', repeat });
  await api.call(coach, addTeamWorkout, { params: { id: team.id }, body });
  const phone = await openPhone(maya, { twelveHour: true });
  await phone.tap('Schedule', 'tab');
  await phone.tap(/June 12/, 'radio');
  await phone.tap('Add workout');

  await expect(phone.control('radio', 'Squad swim')).toBeVisible();
  await phone.tap('Race', 'radio');
  await expect(phone.control('switch', 'Game or race')).toBeChecked();
  await expect(phone.text('More fuel')).toBeVisible();
  await phone.text('Dinner').scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'workout-preview');
  await expect(phone.text(/kcal/)).toHaveCount(0);
  await phone.tap('Save');

  await expect(phone.control('radio', 'Saturday, June 12, 2 workouts, game day')).toBeChecked();
  await expect(phone.text('Game day plan')).toBeVisible();
  await expect(phone.text('Harbor Sharks')).toBeVisible();
  await expect(phone.text("Only the team's staff can change this.")).toBeVisible();
  await expect(phone.control('button', /Squad swim/)).toHaveCount(0);
  await expect(phone.text(/kcal/)).toHaveCount(0);
  await checkScreen(phone.page, 'schedule-game');

  await phone.tap('See the plan');
  await expectDay(phone, 'Saturday, Sat, Jun 12');
  await expect(phone.text('Game day plan')).toBeVisible();
});

test.describe('the week before the clocks go back', () => {
  test.use({ startAt: '2027-11-03T07:30:00-05:00' });

  test('a repeat made offline survives a restart, and keeps its time', async ({
    api,
    openPhone,
    clock,
  }) => {
    const maya = await api.athlete();
    const phone = await openPhone(maya);
    await phone.tap('Schedule', 'tab');
    await phone.goOffline();
    await phone.tap('Add workout');
    await fillWorkout(phone, { start: '09:00', weekdays: [3, 7], until: '2027-11-14' });
    await phone.tap('Save 4 workouts');
    await expect(phone.text('Not synced yet')).toBeVisible();

    await clock.set('2027-11-10T07:00-06:00');
    await phone.restart();
    await phone.tap('Schedule', 'tab');
    await expect(phone.control('button', /^Swimming.*09:00–10:00.*Not synced yet/)).toBeVisible();
    await checkScreen(phone.page, 'schedule-offline');

    await phone.goOnline();
    await expect(phone.text('Not synced yet')).toHaveCount(0);
    expect(await scheduleOf(api, maya).starts()).toEqual(
      ['03', '07', '10', '14'].map(day => `2027-11-${day} 09:00`),
    );
  });
});

test('a child who waits for a parent can add no workout', async ({ api, openPhone }) => {
  const child = await api.athlete('Leo', {
    birthDate: '2016-01-05',
    guardianEmail: 'mom@example.com',
  });
  const phone = await openPhone(child);
  await phone.tap('Schedule', 'tab');
  await phone.tap('Add workout');
  await expect(phone.control('heading', 'Waiting for parent link')).toBeVisible();
  await expect(phone.control('button', 'Save')).toHaveCount(0);
  await checkScreen(phone.page, 'workout-locked');
});
