import { beverageShelves } from '../beverageShelves';

const beverage = (id, labels = {}) => ({ id, contains: [], caffeinated: false, ...labels });
const drunk = (beverageId, day, volumeMl = 200) => ({
  beverageId,
  volumeMl,
  loggedAt: `2027-06-0${day}T12:00:00Z`,
});
const idsOn = shelf => shelf.map(entry => entry.beverage.id);

const BEVERAGES = [
  beverage('water'),
  beverage('milk', { contains: ['milk'] }),
  beverage('juice'),
  beverage('lemonade'),
  beverage('cola', { caffeinated: true }),
];
const LOGS = [drunk('juice', 3, 330), drunk('juice', 1), drunk('water', 2), drunk('cola', 4)];

function shelvesFor(birthDate, allergens = []) {
  return beverageShelves(BEVERAGES, LOGS, { birthDate, allergens, diets: [] }, '2027-06-09');
}

test('the latest drinks lead, each with its last volume', () => {
  const { recent, safe } = shelvesFor('2000-01-01');
  expect(idsOn(recent)).toEqual(['cola', 'juice', 'water']);
  expect(recent[1].volumeMl).toBe(330);
  expect(idsOn(safe)).toEqual(['milk', 'lemonade']);
});

test("an allergen and a minor's caffeine are never offered up front", () => {
  const { recent, flagged } = shelvesFor('2012-01-01', ['milk']);
  expect(idsOn(recent)).toEqual(['juice', 'water']);
  expect(idsOn(flagged)).toEqual(['milk', 'cola']);
});
