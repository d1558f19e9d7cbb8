import fc from 'fast-check';
import { seededDay } from '../../../dev/food/seededDays';
import { DEFAULT_CATALOG_FOLDER, readCatalog } from '../../../server/src/catalog/readCatalog';
import { ALLERGENS, DIETS } from '../../schemas/catalog';

export const realCatalog = () => readCatalog(DEFAULT_CATALOG_FOLDER);

export const eaterWith = (changes = {}) => ({
  birthDate: '2011-01-01',
  allergens: [],
  diets: [],
  ...changes,
});

export const itemWith = (id, changes = {}) => ({
  id,
  kind: 'meal',
  name: id,
  otherNames: [],
  tags: [],
  slots: [],
  servingDesc: '1 plate',
  servingGrams: 100,
  kcal: 500,
  carbG: 60,
  proteinG: 25,
  fatG: 18,
  foodGroups: [],
  contains: [],
  caffeinated: false,
  ingredients: [],
  aisle: null,
  ...changes,
});

export const catalogOf = (...items) => ({ version: 'test', items, beverages: [] });

export const idsOf = ({ helpings }) => helpings.map(helping => helping.mealId);

const anyone = fc
  .tuple(
    seededDay,
    fc.subarray([...ALLERGENS], { maxLength: 4 }),
    fc.subarray([...DIETS], { maxLength: 1 }),
  )
  .map(([{ day, birthDate }, allergens, diets]) => ({
    day,
    eater: { birthDate, allergens, diets },
  }));

export const forAnyone = (check, numRuns = 150) =>
  fc.assert(fc.property(anyone, check), { seed: 52, numRuns });
