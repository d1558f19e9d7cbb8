import {
  MEASURED_DAYS,
  MEASURED_EATERS,
  measureSuggestions,
} from '../../../dev/food/measureSuggestions';
import { datesFromTo, shiftDate } from '../../dates';
import { nutrientsOf } from '../../nutrients';
import { dayWith, MONDAY, workoutsOf } from '../../plan/__tests__/builders';
import { helpingSchema } from '../../schemas/logs';
import { itemsById } from '../catalogItems';
import { menuFor } from '../menu';
import { conflictsOf } from '../restrictions';
import { shoppingList } from '../shoppingList';
import { catalogOf, eaterWith, forAnyone, idsOf, itemWith, realCatalog } from './support';

let catalog;
beforeAll(async () => {
  catalog = await realCatalog();
});

const SCHOOL = {
  wakeTimes: [],
  pins: [{ slot: 'lunch', time: '11:40', weekdays: [1, 2, 3, 4, 5] }],
};

function menusOver(days, { workouts = [], facts = {}, gameTomorrow = false } = {}) {
  return datesFromTo(MONDAY, shiftDate(MONDAY, days - 1)).map(date => {
    const day = dayWith({ date, workouts: workoutsOf(...workouts) }, facts);
    return menuFor(catalog, eaterWith(), { ...day, gameTomorrow });
  });
}

function platesFor(reason, options) {
  const slots = menusOver(16, options)
    .flat()
    .filter(slot => slot.reason === reason);
  expect(slots.length).toBeGreaterThan(10);
  return slots.map(slot => {
    const { kcal, carbG, proteinG, fatG } = nutrientsOf(slot.helpings);
    const packable = idsOf(slot).every(id => itemsById(catalog).get(id).tags.includes('packable'));
    return { carbs: (4 * carbG) / kcal, fat: (9 * fatG) / kcal, proteinG, packable };
  });
}

test.each(Object.entries(MEASURED_EATERS))(
  'eating just the suggestions meets the day: %s',
  (_, eater) => {
    const { hitRate, conflicts } = measureSuggestions(catalog, eater, 20270301);
    expect(hitRate).toBeGreaterThanOrEqual(0.9);
    expect(conflicts).toBe(0);
  },
);

test.each([
  ['ages 8 to 12', 0.2],
  ['three hours of training', 0.28],
])('protein stays near a target that is a small share of the energy: %s', (days, limit) => {
  const eater = MEASURED_EATERS['no restrictions'];
  const { meanProteinOver } = measureSuggestions(catalog, eater, 20270301, MEASURED_DAYS[days]);
  expect(meanProteinOver).toBeGreaterThan(0);
  expect(meanProteinOver).toBeLessThan(limit);
});

test('every slot gets safe food that can be logged as it is', () => {
  forAnyone(({ day, eater }) => {
    const menu = menuFor(catalog, eater, day);
    expect(menu.map(slot => slot.target)).toEqual(day.plan.meals);
    for (const { helpings } of menu) {
      expect([1, 2, 3]).toContain(helpings.length);
      for (const helping of helpings) {
        expect(helpingSchema.parse(helping)).toEqual(helping);
        expect([0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3]).toContain(helping.servings);
        expect(conflictsOf(helping.serving.contains, eater)).toEqual([]);
      }
    }
  });
});

test('no meal comes twice in a day or two days running, and a week is varied', () => {
  const days = menusOver(17, { workouts: ['16:00 60 high'], facts: { routine: SCHOOL } }).map(
    menu => menu.map(slot => idsOf(slot)[0]),
  );
  days.slice(1).forEach((today, at) => expect(new Set([...days[at], ...today]).size).toBe(10));
  expect(new Set(days.slice(0, 7).flat()).size).toBeGreaterThanOrEqual(21);
  expect(new Set(days.slice(0, 7).map(day => day.at(-1))).size).toBeGreaterThanOrEqual(6);
});

test("a week's meals share their ingredients, and need no substitutes", () => {
  const menus = menusOver(28, { workouts: ['16:00 60 high'], facts: { routine: SCHOOL } });
  for (const start of [0, 7, 14, 21]) {
    const toBuy = shoppingList(catalog, menus.slice(start, start + 7).flat())
      .filter(({ aisle }) => aisle !== 'staples')
      .flatMap(({ items }) => items.map(item => item.name));
    expect(toBuy.length).toBeLessThanOrEqual(50);
    expect(toBuy).not.toContain('Gluten-free pasta');
  }
});

test('the snack before training is light and the meal after it has protein', () => {
  const training = { workouts: ['16:00 60 high'] };
  for (const { carbs, fat } of platesFor('quick_energy', training)) {
    expect(carbs).toBeGreaterThan(0.62);
    expect(fat).toBeLessThan(0.27);
  }
  platesFor('rebuild', training).forEach(plate => expect(plate.proteinG).toBeGreaterThan(10));
});

test('dinner before a game is rich in carbs', () => {
  platesFor('game_tomorrow', { gameTomorrow: true }).forEach(plate =>
    expect(plate.carbs).toBeGreaterThan(0.53),
  );
});

test('food between close games is light and travels', () => {
  const games = { workouts: ['09:00 60 high game', '13:00 60 high game'] };
  for (const { fat, packable } of platesFor('between_games', games)) {
    expect(fat).toBeLessThan(0.3);
    expect(packable).toBe(true);
  }
  const lunch = menusOver(1, games)[0].find(slot => slot.target.key === 'lunch');
  expect(lunch.reason).toBe('between_games');
  expect(nutrientsOf(lunch.helpings).kcal).toBeLessThan(0.85 * lunch.target.kcal);
});

test('a school lunch can be packed', () => {
  platesFor('packed_meal', { facts: { routine: SCHOOL } }).forEach(plate =>
    expect(plate.packable).toBe(true),
  );
});

test("a small child's week is not fatty, grown-up or mostly half servings", () => {
  const child = { birthDate: '2018-01-01', heightCm: 134, weightKg: 29 };
  const week = datesFromTo(MONDAY, shiftDate(MONDAY, 6)).flatMap(date =>
    menuFor(catalog, eaterWith(child), dayWith({ date }, child)),
  );
  const { kcal, fatG } = nutrientsOf(week.flatMap(slot => slot.helpings));
  const liked = week.filter(slot =>
    itemsById(catalog).get(idsOf(slot)[0]).tags.includes('kid-friendly'),
  );
  expect((9 * fatG) / kcal).toBeLessThan(0.42);
  expect(liked.length / week.length).toBeGreaterThan(0.7);
  expect(week.filter(slot => slot.helpings[0].servings === 0.5).length / week.length).toBeLessThan(
    0.35,
  );
});

test('a minor gets nothing rather than caffeine', () => {
  const only = catalogOf(itemWith('mocha-oats', { slots: ['breakfast'], caffeinated: true }));
  expect(idsOf(menuFor(only, eaterWith(), dayWith())[0])).toEqual([]);
  expect(idsOf(menuFor(only, eaterWith({ birthDate: '2000-01-01' }), dayWith())[0])).toEqual([
    'mocha-oats',
  ]);
});

test('rice is never the side for pasta, however well it would fit', () => {
  const grains = [{ group: 'grains', amount: 1, unit: 'cup' }];
  const vegetables = { group: 'vegetables', amount: 1, unit: 'cup' };
  const side = { kind: 'food', slots: ['dinner'], kcal: 140, carbG: 30, proteinG: 3, fatG: 0 };
  const pasta = itemWith('pasta', {
    slots: ['dinner'],
    foodGroups: [...grains, vegetables],
    kcal: 360,
    carbG: 30,
    proteinG: 20,
  });
  const dinnerWith = food => idsOf(menuFor(catalogOf(pasta, food), eaterWith(), dayWith()).at(-1));
  expect(dinnerWith(itemWith('rice', { ...side, foodGroups: grains }))).toEqual(['pasta']);
  expect(dinnerWith(itemWith('mango', { ...side, tags: ['fruit'] }))).toEqual(['pasta', 'mango']);
});
