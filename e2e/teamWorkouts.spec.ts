import { expect } from '@playwright/test';
import { checkScreen } from './support/checkScreen';
import { scheduleOf } from './support/schedule';
import { athletesNamed, openTeam, teamOf } from './support/teams';
import { test, TODAY } from './support/test';
import { expectGlasses } from './support/today';
import { fillWorkout } from './support/workoutForm';

test('check 7: a team workout reaches all three schedules, and their plans recompute', async ({
  api,
  openPhone,
}) => {
  test.slow();
  const dietitian = await api.account('dietitian', 'Priya Nair');
  const members = await athletesNamed(api, ['Maya Okafor', 'Leo Brandt', 'Ana Silva']);
  await api.team(dietitian, 'Sharks', members);
  await api.team(dietitian, 'Varsity Cross Country');
  const phone = await openPhone(dietitian, { twelveHour: true });
  const theirPhones = [];
  for (const member of members) {
    const theirs = await openPhone(member);
    await expectGlasses(theirs, 0, 8);
    theirPhones.push(theirs);
  }

  await openTeam(phone, 'Sharks');
  await phone.tap('Add workout');
  await fillWorkout(phone, { type: 'Sprint sets', intensity: 'High' });
  await checkScreen(phone.page, 'team-workout-form');
  await phone.tap('Save');
  await expect(phone.control('button', /^Sprint sets/)).toBeVisible();

  for (const theirs of theirPhones) {
    await expectGlasses(theirs, 0, 11);
    await theirs.tap('Schedule', 'tab');
    await expect(theirs.text('Sprint sets')).toBeVisible();
  }
  for (const member of members) {
    const schedule = scheduleOf(api, member);
    expect(await schedule.starts()).toEqual([`${TODAY} 16:00`]);
    expect(await schedule.plan(TODAY)).toMatchObject({ waterGlasses: 11, carbG: 385 });
  }

  await phone.tap('Overview', 'tab');
  await checkScreen(phone.page, 'team-overview');
  await phone.goOffline();
  await phone.restart();
  await phone.tap('Teams', 'tab');
  await expect(phone.text('Today, 4:00 pm · Sprint sets')).toBeVisible();
  await checkScreen(phone.page, 'teams-offline');
  await phone.tap(/^Varsity/);
  await expect(phone.text("That didn't load")).toBeVisible();
  await checkScreen(phone.page, 'team-error');
});

test('a coach moves one of five weekend games for 22 players in one edit', async ({
  api,
  openPhone,
}) => {
  const coach = await api.account('coach');
  const names = [
    'Ana',
    'Ben',
    'Cleo',
    'Dev',
    'Eli',
    'Fay',
    'Gus',
    'Hana',
    'Ivo',
    'Jade',
    'Kofi',
  ].flatMap(first => [`${first} Lindqvist`, `${first} Moreau`]);
  const players = await athletesNamed(api, names);
  await api.team(coach, 'United', players);
  const phone = await openPhone(coach);
  await openTeam(phone, 'United');

  await phone.tap('Add workout');
  await fillWorkout(phone, { weekdays: [2, 4], until: '2027-07-10' });
  await phone.tap('Save 9 workouts');
  await phone.tap('Add workout');
  await phone.tap('Game', 'radio');
  await fillWorkout(phone, { start: '10:00', minutes: 90, weekdays: [6], until: '2027-07-10' });
  await phone.tap('Save 5 workouts');

  await phone.tap(/^Saturday, June 19/, 'radio');
  await checkScreen(phone.page, 'team-schedule');
  await phone.tap(/^Game/);
  await expect(phone.text('22 of 22 going')).toBeVisible();
  await checkScreen(phone.page, 'team-workout');
  await phone.type('Search members', 'kofi m');
  await expect(phone.control('button', /^Excuse /)).toHaveCount(1);
  await phone.tap('Edit workout');
  await fillWorkout(phone, { date: '2027-06-20', start: '14:00' });
  await phone.tap('Save');
  await expect(phone.control('button', /^Game 14:00/)).toBeVisible();

  for (const player of players) {
    const schedule = scheduleOf(api, player);
    const games = (await schedule.workouts()).filter(({ game }) => game);
    expect(games.map(({ date }) => date.slice(5))).toEqual([
      '06-12',
      '06-20',
      '06-26',
      '07-03',
      '07-10',
    ]);
    expect((await schedule.plan('2027-06-19')).kind).toBe('rest');
    expect((await schedule.plan('2027-06-20')).meals).toContainEqual(
      expect.objectContaining({ slot: 'snack', time: '13:00' }),
    );
  }
});

test('clashes are listed before saving, a member is excused, and later repeats change together', async ({
  api,
  openPhone,
}) => {
  const coach = await api.account('coach');
  const [maya, leo] = await athletesNamed(api, ['Maya Okafor', 'Leo Brandt']);
  const team = await api.team(coach, 'Sharks', [maya, leo]);
  const [mayas, leos] = [scheduleOf(api, maya), scheduleOf(api, leo)];
  await leos.add({ type: 'Judo', repeat: { weekdays: [3], until: '2027-06-16' } });
  await teamOf(api, coach, team).train({ type: 'Time trial', date: '2027-06-23' });
  const practices = async (schedule: typeof mayas) =>
    (await schedule.workouts())
      .filter(({ type }) => type === 'Practice')
      .map(({ date, startTime }) => `${date.slice(5)} ${startTime}`);
  const phone = await openPhone(coach);
  await openTeam(phone, 'Sharks');

  await phone.tap('Add workout');
  await fillWorkout(phone, { date: '2027-06-23' });
  await phone.tap('Save');
  await expect(phone.text(/overlaps Time trial/i)).toBeVisible();
  await fillWorkout(phone, { date: TODAY, weekdays: [3], until: '2027-07-07' });
  await phone.tap('Save 5 workouts');
  await expect(phone.text('Leo Brandt')).toBeVisible();
  await expect(phone.text('Judo at 16:00 on Jun 9, Jun 16')).toBeVisible();
  await expect(phone.text('Saving skips Jun 23.')).toBeVisible();
  await checkScreen(phone.page, 'team-clashes');
  await phone.tap('Change the time');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  expect(await practices(mayas)).toEqual([]);
  await phone.tap('Save 5 workouts');
  await phone.tap('Skip 1 date and save');

  await phone.tap(/^Practice 16:00/);
  expect(await practices(leos)).toEqual(['06-30 16:00', '07-07 16:00']);
  await phone.tap('Excuse Maya Okafor');
  await expect(phone.text('0 of 2 going')).toBeVisible();
  await checkScreen(phone.page, 'team-excused');
  expect((await mayas.plan(TODAY)).kind).toBe('rest');
  await phone.tap('Include Leo Brandt');
  await expect(phone.text('Leo Brandt already has Judo at that time.')).toBeVisible();
  await phone.tap('Include Maya Okafor');
  await expect(phone.text('1 of 2 going')).toBeVisible();

  await phone.tap('Edit workout');
  await phone.tap('This and the following', 'radio');
  await fillWorkout(phone, { start: '18:00' });
  await phone.tap('Save 4 workouts');
  await phone.tap(/^Wednesday, June 30/, 'radio');
  await phone.tap(/^Practice 18:00/);
  await phone.tap('Delete Practice');
  await phone.tap('This and the following', 'radio');
  await checkScreen(phone.page, 'team-cancel');
  await phone.tap('Delete');
  await expect(phone.text('No team workout on this day.')).toBeVisible();
  for (const schedule of [mayas, leos]) {
    expect(await practices(schedule)).toEqual(['06-09 18:00', '06-16 18:00']);
  }
});
