import { leaveTeam } from '@topoff/core/api/links';
import { sync } from '@topoff/core/api/sync';
import { deleteTeam, getTeam, listTeams, renameTeam } from '@topoff/core/api/teams';
import {
  addTeamWorkout,
  cancelTeamWorkout,
  editTeamWorkout,
  previewTeamWorkout,
  previewTeamWorkoutEdit,
  setExcused,
} from '@topoff/core/api/teamWorkouts';
import { deleteWorkout, listWorkouts } from '@topoff/core/api/workouts';
import { eventually } from '../../test-utils/eventually';
import { journalOf, WORKOUT } from '../../test-utils/journal';
import { accept, teamOf } from '../../test-utils/people';
import { TODAY } from '../../test-utils/stores';
import { listen } from '../../test-utils/streams';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();

/** 9, 16 and 23 June. */
const repeat = { weekdays: [3], until: '2027-06-23' };
const SECOND = 'w_2027-06-16';

async function squad() {
  const owner = await t.signUp('dietitian');
  const athletes = await Promise.all(['Ana', 'Bo', 'Cy'].map(name => t.athlete({}, name)));
  const team = await teamOf(t, owner, athletes);
  const call = (route, { body, query, ...params }: Record<string, any> = {}): Promise<any> =>
    t.call(owner, route, { params: { id: team.id, ...params }, body, query });
  const schedule = (body = {}) => call(addTeamWorkout, { body: { ...WORKOUT, id: 'w', ...body } });
  const leave = one => t.call(one, leaveTeam, { params: { id: one.id, teamId: team.id } });
  return { owner, athletes, ana: athletes[0], bo: athletes[1], team, call, schedule, leave };
}

/** Such as `16 16:00`: the day of the month and the time. */
async function calendarOf(athlete) {
  const query = { from: '2027-06-01', to: '2027-06-30' };
  const { items } = await journalOf(t, athlete).call(listWorkouts, { query });
  return items.map(({ date, startTime }) => `${date.slice(8)} ${startTime}`);
}

test('a team workout reaches all three schedules and plans (check 7)', async () => {
  const { athletes, schedule } = await squad();
  expect((await journalOf(t, athletes[0]).day()).plan.waterGlasses).toBe(8);
  const phone = await listen(t, athletes[0]);
  await schedule();
  await eventually(() => expect(phone.sync).not.toEqual([]));
  for (const athlete of athletes) {
    const { workouts, plan } = await journalOf(t, athlete).day();
    expect(workouts).toMatchObject([{ id: 'w', teamName: 'Sharks' }]);
    expect(plan.waterGlasses).toBe(11);
  }
});

test("a team's next workout is one that has yet to start", async () => {
  const { owner, schedule } = await squad();
  await schedule({ startTime: '00:05', repeat });
  const { items } = await t.call(owner, listTeams);
  expect(items[0].nextWorkout).toMatchObject({ date: '2027-06-16' });
});

test("a clash is listed by name and date before saving, and doesn't stop the others", async () => {
  const { ana, bo, call, schedule } = await squad();
  await journalOf(t, bo).train({ date: '2027-06-16', startTime: '16:30', type: 'Gym' });
  const preview = await call(previewTeamWorkout, { body: { ...WORKOUT, id: 'w', repeat } });
  expect(preview.clashes).toEqual([
    { athleteId: bo.id, displayName: 'Bo', date: '2027-06-16', type: 'Gym', startTime: '16:30' },
  ]);
  expect(await calendarOf(ana)).toEqual([]);
  expect((await schedule({ repeat })).clashes).toEqual(preview.clashes);
  expect(await calendarOf(ana)).toEqual(['09 16:00', '16 16:00', '23 16:00']);
  expect(await calendarOf(bo)).toEqual(['09 16:00', '16 16:30', '23 16:00']);
});

test('a team trains neither in the past nor twice at once', async () => {
  const { call, schedule } = await squad();
  await expect(schedule({ date: '2027-06-08' })).rejects.toMatchObject({ code: 'workout_in_past' });
  await schedule();
  const body = { ...WORKOUT, id: 'again', repeat };
  expect((await call(previewTeamWorkout, { body })).teamClashDates).toEqual([TODAY]);
  await expect(schedule(body)).rejects.toMatchObject({ code: 'workout_clash' });
});

test('an edit or a cancellation reaches this one, or the following too', async () => {
  const { ana, call, schedule } = await squad();
  await schedule({ repeat });
  await call(editTeamWorkout, { itemId: SECOND, body: { startTime: '17:00' } });
  expect(await calendarOf(ana)).toEqual(['09 16:00', '16 17:00', '23 16:00']);
  await call(editTeamWorkout, { itemId: SECOND, body: { date: '2027-06-17', scope: 'following' } });
  expect(await calendarOf(ana)).toEqual(['09 16:00', '17 17:00', '24 16:00']);
  await call(cancelTeamWorkout, { itemId: SECOND, query: { scope: 'following' } });
  await schedule({ repeat });
  expect(await calendarOf(ana)).toEqual(['09 16:00']);
  expect((await call(getTeam)).workouts).toHaveLength(1);
});

test('a member loses a workout that moves onto their own, and regains it when it moves off', async () => {
  const { bo, call, schedule } = await squad();
  await schedule();
  await journalOf(t, bo).train({ date: '2027-06-20', startTime: '16:10' });
  const move = { itemId: 'w', body: { date: '2027-06-20' } };
  expect((await call(previewTeamWorkoutEdit, move)).clashes).toMatchObject([{ displayName: 'Bo' }]);
  await call(editTeamWorkout, move);
  expect(await calendarOf(bo)).toEqual(['20 16:10']);
  await call(editTeamWorkout, { itemId: 'w', body: { startTime: '08:00' } });
  expect(await calendarOf(bo)).toEqual(['20 08:00', '20 16:10']);
});

test('an excuse holds through edits, and can be undone once the time is free', async () => {
  const { bo, call, schedule } = await squad();
  await schedule();
  const excuse = excused => call(setExcused, { itemId: 'w', athleteId: bo.id, body: { excused } });
  expect((await excuse(true)).members.map(m => m.status)).toEqual(['going', 'excused', 'going']);
  await call(editTeamWorkout, { itemId: 'w', body: { startTime: '16:15' } });
  expect(await calendarOf(bo)).toEqual([]);
  const own = await journalOf(t, bo).train();
  await expect(excuse(false)).rejects.toMatchObject({
    message: 'Bo already has Swim at that time.',
  });
  await journalOf(t, bo).call(deleteWorkout, { itemId: own.id });
  await excuse(false);
  expect(await calendarOf(bo)).toEqual(['09 16:15']);
});

test('a joiner gets the future workouts, and a leaver keeps only those that have begun', async () => {
  const { ana, team, schedule, leave } = await squad();
  await schedule({ repeat });
  t.clock.set('2027-06-16T22:00:00.000Z');
  const joiner = await t.athlete();
  await accept(t, joiner, team.code);
  expect(await calendarOf(joiner)).toEqual(['16 16:00', '23 16:00']);
  await leave(ana);
  expect(await calendarOf(ana)).toEqual(['09 16:00', '16 16:00']);
  await accept(t, ana, team.code);
  expect(await calendarOf(ana)).toHaveLength(3);
});

test("phones follow a team's new name, and keep its past workouts when it ends", async () => {
  const { ana, call, schedule } = await squad();
  await schedule({ repeat, startTime: '06:00' });
  const { journals: cursors } = await t.call(ana, sync, { body: { cursors: [] } });
  const synced = async () =>
    (await t.call(ana, sync, { body: { cursors } })).journals[0].days.flatMap(day => day.workouts);
  await call(renameTeam, { body: { name: 'Rays' } });
  expect((await synced()).map(workout => workout.teamName)).toEqual(['Rays', 'Rays', 'Rays']);
  await call(deleteTeam);
  expect(await synced()).toMatchObject([{ date: TODAY, teamId: null }]);
});

test("an id reaches neither a member's own workout nor another team's", async () => {
  const { owner, bo, call, schedule } = await squad();
  await journalOf(t, bo).train({ id: 'w', date: '2027-06-28', startTime: '07:00' });
  await schedule();
  const params = { id: (await teamOf(t, owner, [], 'Other')).id, itemId: 'w' };
  await expect(t.call(owner, editTeamWorkout, { params, body: {} })).rejects.toMatchObject({
    status: 404,
  });
  await call(editTeamWorkout, { itemId: 'w', body: { date: '2027-06-28' } });
  await call(cancelTeamWorkout, { itemId: 'w' });
  expect(await calendarOf(bo)).toEqual(['28 07:00']);
});

test('scheduling while one joins, one leaves and one adds a clash leaves each right', async () => {
  for (let round = 0; round < 3; round++) {
    const { ana, bo, team, schedule, leave } = await squad();
    const joiner = await t.athlete();
    await Promise.all([
      schedule(),
      accept(t, joiner, team.code),
      leave(ana),
      Promise.allSettled([journalOf(t, bo).train()]),
    ]);
    const calendars = await Promise.all([joiner, ana, bo].map(calendarOf));
    expect(calendars).toEqual([['09 16:00'], [], ['09 16:00']]);
  }
});

test('the repeats that an edit drops are not in the way of those that it adds', async () => {
  const { ana, call, schedule } = await squad();
  await schedule({ repeat });
  const longer = { ...repeat, id: 'more', until: '2027-06-30' };
  const body = { date: '2027-06-15', scope: 'following', repeat: longer };
  expect((await call(editTeamWorkout, { itemId: SECOND, body })).clashes).toEqual([]);
  expect(await calendarOf(ana)).toEqual(['09 16:00', '16 16:00', '23 16:00', '30 16:00']);
});
