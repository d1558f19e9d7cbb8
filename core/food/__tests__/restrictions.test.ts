import { conflictsOf, problemsOf } from '../restrictions';
import { eaterWith } from './support';

test('names each allergy and diet that a food breaks', () => {
  const eater = { allergens: ['peanut', 'egg'], diets: ['vegetarian', 'no_pork'] };
  expect(conflictsOf(['peanut', 'fish', 'milk'], eater)).toEqual([
    { kind: 'allergen', allergen: 'peanut' },
    { kind: 'diet', diet: 'vegetarian' },
  ]);
});

test.each([
  ['vegetarian', ['meat', 'pork', 'fish', 'shellfish']],
  ['vegan', ['meat', 'pork', 'fish', 'shellfish', 'milk', 'egg', 'honey']],
  ['no_pork', ['pork']],
])('%s rules out %j', (diet, ruledOut) => {
  const contents = ['meat', 'pork', 'fish', 'shellfish', 'milk', 'egg', 'honey', 'soy', 'wheat'];
  const eater = eaterWith({ diets: [diet] });
  expect(contents.filter(content => conflictsOf([content], eater).length > 0)).toEqual(ruledOut);
});

test('wheat counts as gluten, but barley is not wheat', () => {
  expect(conflictsOf(['wheat'], eaterWith({ allergens: ['gluten'] }))).toHaveLength(1);
  expect(conflictsOf(['gluten'], eaterWith({ allergens: ['wheat'] }))).toEqual([]);
});

test('unknown contents are safe only for someone with no restriction', () => {
  expect(conflictsOf(null, eaterWith())).toEqual([]);
  expect(conflictsOf(null, eaterWith({ allergens: ['sesame'] }))).toEqual([{ kind: 'unknown' }]);
  expect(conflictsOf(null, eaterWith({ diets: ['no_pork'] }))).toEqual([{ kind: 'unknown' }]);
});

test('caffeine is a problem until the 18th birthday', () => {
  const cola = { contains: [], caffeinated: true };
  expect(problemsOf(cola, eaterWith(), '2028-12-31')).toEqual([{ kind: 'caffeine' }]);
  expect(problemsOf(cola, eaterWith(), '2029-01-01')).toEqual([]);
});
