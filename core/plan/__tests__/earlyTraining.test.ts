import { earlyTrainingNeeds, routineWith } from '../routine';

const NOTHING = { wakeTimes: [], pins: [] };
const swim = (day, startTime, seriesId = 'term') => ({
  id: `${day} ${startTime}`,
  date: `2027-03-0${day}`,
  startTime,
  durationMin: 90,
  seriesId,
});
const needsOf = (workouts, routine = NOTHING) =>
  earlyTrainingNeeds({ wakeTime: '07:00', routine }, workouts);

test('early training needs a wake time before it, breakfast after it and an evening dinner, once', () => {
  const week = [swim(1, '15:30'), swim(1, '05:30'), swim(2, '05:30'), swim(6, '08:00')];
  const routine = { wakeTimes: [{ weekday: 2, time: '06:00' }], pins: [] };
  const needs = needsOf(week, routine);
  expect(needs).toEqual({
    wakeTimes: [1, 2].map(weekday => ({ weekday, time: '04:45' })),
    pins: [
      { slot: 'breakfast', time: '07:30', weekdays: [1, 2] },
      { slot: 'dinner', time: '18:30', weekdays: [1, 2] },
      { slot: 'breakfast', time: '10:00', weekdays: [6] },
    ],
  });
  expect(needsOf(week, routineWith(routine, needs))).toEqual(NOTHING);
});

test('one early race, or training that leaves time for breakfast, needs nothing', () => {
  expect(needsOf([swim(6, '05:30', null), swim(7, '08:30')])).toEqual(NOTHING);
});
