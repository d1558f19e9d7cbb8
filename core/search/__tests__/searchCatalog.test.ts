import fc from 'fast-check';
import { itemWith, realCatalog } from '../../food/__tests__/support';
import { servingOf } from '../../journal/logs';
import { searchBeverages, searchCatalog, searchPantry } from '../searchCatalog';

let catalog;
beforeAll(async () => {
  catalog = await realCatalog();
});

const namesFor = query => searchCatalog(catalog, query).items.map(item => item.name);

test.each([
  ['acai', /^Açaí bowl$/],
  ['BANANAS', /^Banana$/],
  ['bana', /^Banana$/],
  ['rice chicken ', /^Chicken and rice$/],
  ['chicken an', /^Chicken/],
  ['strawberry', /^Strawberries$/],
  ['pb&j', /^Peanut butter and jelly/],
  ['mac n cheese', /^Macaroni and cheese$/],
  ['oj', /^Orange juice$/],
  ['chi', /^Chicken/],
  ['pizza', /^Cheese pizza$/],
  ['chiken nugets', /^Chicken nuggets$/],
  ['appel', /^Apple$/],
  ['cheese burger', /^Cheeseburger$/],
  ['icecream', /ice cream$/],
  ['leftover banana', /^Banana$/],
])('"%s" finds %s first', (query, name) => {
  expect(namesFor(query)[0]).toMatch(name);
});

test('the plain thing comes before what is made from it', () => {
  expect(namesFor('bananas').indexOf('Banana bread')).toBeGreaterThan(0);
});

test('everything is among the first three for its own name, in any word order', () => {
  const backwards = name => name.split(' ').reverse().join(' ');
  const lost = catalog.items.filter(
    ({ name }) => !namesFor(backwards(name)).slice(0, 3).includes(name),
  );
  expect(lost.map(item => item.name)).toEqual([]);
});

test('suggests tags that find something, when the query is blank or finds nothing', () => {
  const { items, suggestedTags } = searchCatalog(catalog, 'zzzzqq');
  expect(items).toEqual([]);
  expect(suggestedTags).toHaveLength(8);
  expect(searchCatalog(catalog, ' ').suggestedTags).toEqual(suggestedTags);
  for (const tag of suggestedTags) {
    const found = searchCatalog(catalog, tag);
    expect(found.items.filter(item => item.tags.includes(tag)).length).toBeGreaterThan(10);
    expect(found.suggestedTags).toEqual([]);
  }
});

test('any text gives at most 25 different items', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ]{1,6}$/));
  fc.assert(
    fc.property(texts, query => {
      const { items } = searchCatalog(catalog, query);
      expect(items.length).toBeLessThanOrEqual(25);
      expect(new Set(items).size).toBe(items.length);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test("includes an athlete's saved foods and puts their frequent ones first", () => {
  const savedFoods = [
    { id: 'mine', kind: 'food', serving: servingOf(itemWith('Nana’s flapjack')) },
  ];
  const first = (query, frequent) =>
    searchPantry({ catalog, savedFoods }, query, frequent).items[0];
  expect(first('nanas flap', [])).toMatchObject({ id: 'mine', kind: 'saved' });
  expect(first('c', ['chicken-and-rice']).id).toBe('chicken-and-rice');
  expect(first('banana', ['chicken-and-rice']).id).toBe('banana');
});

test('finds beverages the same way', () => {
  expect(searchBeverages(catalog, 'watr')[0].id).toBe('water');
  expect(searchBeverages(catalog, '')).toEqual(catalog.beverages);
});

test('a search for food finds beverages too, and one that is also a food only once', () => {
  const found = query => searchPantry({ catalog, savedFoods: [] }, query, []).items;
  expect(found('water')[0]).toMatchObject({ name: 'Water', waterPct: 100 });
  expect(found('oj')).toMatchObject([{ name: 'Orange juice', kind: 'food', waterMl: 216 }]);
});
