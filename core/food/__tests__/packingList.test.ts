import { sumBy } from '../../numbers';
import { dayWith, workoutsOf } from '../../plan/__tests__/builders';
import { helpingOf, itemsById } from '../catalogItems';
import { menuFor } from '../menu';
import { packingList } from '../packingList';
import { eaterWith, forAnyone, realCatalog } from './support';

let catalog;
beforeAll(async () => {
  catalog = await realCatalog();
});

const packFor = (day, bottlesMl = []) =>
  packingList(catalog, day, menuFor(catalog, eaterWith(), day), bottlesMl);
const routine = { wakeTimes: [], pins: [{ slot: 'lunch', time: '11:40', weekdays: [1, 7] }] };

test('a Sunday at home needs nothing, even with a pinned lunch', () => {
  expect(packFor(dayWith({ date: '2027-03-07' }, { routine }))).toEqual({
    food: [],
    icePack: false,
    waterMl: 0,
    bottlesMl: [],
    refills: 0,
  });
});

test('a swimmer packs for both practices and school, but eats the dawn snack at home', () => {
  const workouts = workoutsOf('05:30 75 moderate', '15:30 90 high');
  const { food } = packFor(dayWith({ workouts }, { routine, wakeTime: '05:00' }));
  expect(food.map(slot => slot.target.key)).toEqual(['recovery:w1', 'lunch', 'recovery:w2']);
});

test('one bottle is enough when it holds everything', () => {
  const day = dayWith({ workouts: workoutsOf('16:00 60 high') });
  const { waterMl } = packFor(day);
  expect(waterMl).toBeGreaterThan(500);
  expect(packFor(day, [waterMl + 100, 300, waterMl])).toMatchObject({
    bottlesMl: [waterMl],
    refills: 0,
  });
});

test('the bottles and refills hold the water, with no refill to spare', () => {
  forAnyone(({ day }) => {
    const { waterMl, bottlesMl, refills } = packFor(day, [350, 750]);
    const spareMl = sumBy(bottlesMl, ml => ml) + refills * 750 - waterMl;
    expect(spareMl).toBeGreaterThanOrEqual(0);
    expect(spareMl).toBeLessThan(750);
    expect([[], [350], [750], [750, 350]]).toContainEqual(bottlesMl);
  }, 60);
});

test.each([
  ['chicken-and-rice', true],
  ['banana', false],
])('whether a packed %s needs an ice pack: %s', (id, icePack) => {
  const slot = { away: true, helpings: [helpingOf(itemsById(catalog).get(id), 1)] };
  expect(packingList(catalog, dayWith(), [slot], [])).toMatchObject({ icePack });
});
