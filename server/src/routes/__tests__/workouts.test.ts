import { deleteWorkout, editWorkout, listWorkouts } from '@topoff/core/api/workouts';
import { MS_PER_DAY } from '@topoff/core/dates';
import { journalOf } from '../../test-utils/journal';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();
const WEDNESDAYS = { id: 'swim', repeat: { weekdays: [3], until: '2027-06-30' } };

let sam;
beforeEach(async () => {
  sam = journalOf(t, await t.athlete());
});

async function schedule() {
  const { items } = await sam.call(listWorkouts, {
    query: { from: '2027-06-01', to: '2027-07-31' },
  });
  return items.map(({ date, startTime }) => `${date.slice(5)} ${startTime}`);
}

test('yesterday is refused and nothing is saved, but earlier today is fine', async () => {
  await expect(sam.train({ date: '2027-06-08' })).rejects.toMatchObject({
    status: 400,
    code: 'workout_in_past',
  });
  await sam.train({ startTime: '06:00' });
  expect(await schedule()).toEqual(['06-09 06:00']);
});

test('an overlap of 15 minutes is allowed and one of 16 is not, across midnight too', async () => {
  await sam.train({ startTime: '23:30' });
  const next = { id: 'next', date: '2027-06-10' };
  await expect(sam.train({ ...next, startTime: '00:14' })).rejects.toMatchObject({
    code: 'workout_clash',
  });
  await sam.train({ ...next, startTime: '00:15' });
  await expect(
    sam.call(editWorkout, { itemId: 'next', body: { startTime: '00:00' } }),
  ).rejects.toMatchObject({ code: 'workout_clash' });
  expect(await schedule()).toEqual(['06-09 23:30', '06-10 00:15']);
});

test('of clashing workouts sent at once, one is saved', async () => {
  const results = await Promise.allSettled(Array.from({ length: 6 }, () => sam.train()));
  expect(results.map(result => result.reason?.code).filter(Boolean)).toEqual(
    Array(5).fill('workout_clash'),
  );
  expect(await schedule()).toEqual(['06-09 16:00']);
});

test('a repeat is edited and canceled one at a time, or from one on', async () => {
  await sam.train(WEDNESDAYS);
  await sam.call(editWorkout, {
    itemId: 'swim_2027-06-23',
    body: { scope: 'following', date: '2027-06-24', startTime: '17:00' },
  });
  await sam.call(deleteWorkout, { itemId: 'swim_2027-06-16' });
  expect(await schedule()).toEqual(['06-09 16:00', '06-24 17:00', '07-01 17:00']);
  await sam.call(deleteWorkout, { itemId: 'swim_2027-06-16', query: { scope: 'following' } });
  expect(await schedule()).toEqual(['06-09 16:00']);
});

test('replays are accepted and change nothing, even once they are past or would clash', async () => {
  const writes = async () => {
    await sam.train(WEDNESDAYS);
    await sam.call(editWorkout, {
      itemId: 'swim_2027-06-09',
      body: { editId: 'a', startTime: '06:00' },
    });
    await sam.call(editWorkout, { itemId: 'swim_2027-06-16', body: { editId: 'b', type: 'Gym' } });
    await sam.call(deleteWorkout, { itemId: 'swim_2027-06-16', query: { scope: 'following' } });
  };
  await writes();
  await sam.call(editWorkout, { itemId: 'swim_2027-06-09', body: { startTime: '08:00' } });
  await sam.train({ date: '2027-06-23' });
  t.clock.advance(3 * MS_PER_DAY);
  await writes();
  expect(await schedule()).toEqual(['06-09 08:00', '06-23 16:00']);
});

test('a delete that overtakes the add still holds', async () => {
  await sam.call(deleteWorkout, { itemId: 'single' });
  await sam.call(deleteWorkout, { itemId: 'swim_2027-06-09' });
  await sam.call(deleteWorkout, { itemId: 'swim_2027-06-23', query: { scope: 'following' } });
  await sam.train({ id: 'single', startTime: '10:00' });
  await sam.train(WEDNESDAYS);
  expect(await schedule()).toEqual(['06-16 16:00']);
});

test('a day holds at most 12 workouts', async () => {
  await Promise.all(Array.from({ length: 12 }, () => sam.train({ durationMin: 10 })));
  await expect(sam.train({ startTime: '20:00' })).rejects.toMatchObject({ code: 'limit_reached' });
});
