import { expect } from '@playwright/test';
import { checkScreen } from './support/checkScreen';
import { openAthlete } from './support/roster';
import { scheduleOf } from './support/schedule';
import { athletesNamed, openTeam, teamOf } from './support/teams';
import { test } from './support/test';
import { fillWorkout } from './support/workoutForm';

const RESHAPE = /^Change days or end date/;

test('offline, a swimmer drops a weekday and extends her term in one edit', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const schedule = scheduleOf(api, maya);
  await schedule.add({ repeat: { weekdays: [2, 3], until: '2027-06-23' } });
  await schedule.add({ type: 'Gym', date: '2027-06-30', startTime: '16:30' });
  const phone = await openPhone(maya);
  await phone.tap('Schedule', 'tab');
  await phone.goOffline();

  await phone.tap(/June 15/, 'radio');
  await phone.tap(/^Swim/);
  await expect(phone.text('Now Tue, Wed, until Jun 23')).toBeVisible();
  await phone.tap(RESHAPE, 'switch');
  await expect(phone.control('radio', 'This and the following')).toBeChecked();
  await phone.tap('Tuesday', 'checkbox');
  await fillWorkout(phone, { until: '2027-07-07' });
  await expect(phone.text('Saving deletes 2 workouts')).toBeVisible();
  await phone.text('Wed, Jun 30 · Gym, 16:30–17:30').scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'series-edit');
  await phone.tap('Skip 1 date and save');
  await expect(phone.control('radio', 'Tuesday, June 22')).toBeVisible();

  await phone.goOnline();
  await expect
    .poll(schedule.starts)
    .toEqual(
      ['06-09 16:00', '06-16 16:00', '06-23 16:00', '06-30 16:30', '07-07 16:00'].map(
        start => `2027-${start}`,
      ),
    );
});

test("from an athlete's schedule, a coach moves and extends a season around a clash", async ({
  api,
  openPhone,
  clock,
}) => {
  const coach = await api.account('coach');
  const [maya, leo] = await athletesNamed(api, ['Maya Okafor', 'Leo Brandt']);
  const team = teamOf(api, coach, await api.team(coach, 'Sharks', [maya, leo]));
  await team.train({ repeat: { weekdays: [3, 5], until: '2027-06-18' } });
  await team.train({ type: 'Gala', game: true, date: '2027-06-16', startTime: '18:00' });
  await scheduleOf(api, maya).add({
    type: 'Gym',
    repeat: { weekdays: [1, 4], until: '2027-06-30' },
  });
  const swims = async (athlete: typeof maya) =>
    (await scheduleOf(api, athlete).workouts())
      .filter(({ type }) => type === 'Swim')
      .map(({ date, startTime }) => `${date.slice(5)} ${startTime}`);
  const phone = await openPhone(coach);
  await openAthlete(phone, 'Maya Okafor');
  await phone.tap('Schedule');
  await expect(phone.text('With the team')).toBeVisible();
  await checkScreen(phone.page, 'schedule-mixed');
  await phone.tap(/^Swim.*Sharks/);
  await phone.tap('Excuse Leo Brandt');
  await expect(phone.text('1 of 2 going')).toBeVisible();

  await phone.tap('Edit workout');
  await phone.tap(RESHAPE, 'switch');
  await phone.tap('Friday', 'checkbox');
  await fillWorkout(phone, { start: '18:00', until: '2027-06-23' });
  await phone.tap('Save 3 workouts');
  await expect(phone.text('Saving skips Jun 16.')).toBeVisible();
  await phone.tap('Skip 1 date and save');
  await expect(phone.text('1 of 2 going')).toBeVisible();
  expect(await swims(maya)).toEqual(['06-09 18:00', '06-16 16:00', '06-23 18:00']);
  expect(await swims(leo)).toEqual(['06-16 16:00', '06-23 18:00']);

  await test.step("the team's calendar keeps the days gone by", async () => {
    await clock.set('2027-06-12T08:00-05:00');
    await phone.restart();
    await openTeam(phone, 'Sharks', 'Schedule');
    await phone.tap('Wednesday, June 9, 1 workout', 'radio');
    await checkScreen(phone.page, 'team-past');
    await phone.tap(/^Swim 18:00/);
    await expect(phone.text('1 of 2 going')).toBeVisible();
    await expect(phone.control('button', 'Edit workout')).toHaveCount(0);
  });
});
