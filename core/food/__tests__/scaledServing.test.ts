import { DEFAULT_CATALOG_FOLDER, readCatalog } from '../../../server/src/catalog/readCatalog';
import { scaledServing } from '../scaledServing';

test.each([
  ['2 eggs, ½ cup beans and 1 slice cheese', 1.5, '3 eggs, ¾ cup beans and 1½ slices cheese'],
  ['2 sweet potatoes and 1½ cups rice', 0.5, '1 sweet potato and ¾ cup rice'],
  ['1 cup mac and cheese and 1 tbsp peas', 2, '2 cups mac and cheese and 2 tbsp peas'],
  ['1 hot dog in a bun, 1 patty and 1 peach', 2, '2 hot dogs in a bun, 2 patties and 2 peaches'],
  ['2 halves, 2 cookies and ¼ cup jam', 0.5, '1 half, 1 cookie and ⅛ cup jam'],
  ['3 oz, cooked', 1.25, '4 oz, cooked'],
  ['100 g', 0.75, '75 g'],
  ['1 bar (45 g)', 2, null],
  ['1/2 cup', 2, null],
  ['1.5 cups', 2, null],
  ['a handful', 2, null],
])('"%s" times %d is %j', (serving, servings, scaled) => {
  expect(scaledServing(serving, servings)).toBe(scaled);
});

test('every serving in the catalog scales, and keeps its words on the way back', async () => {
  const { items } = await readCatalog(DEFAULT_CATALOG_FOLDER);
  const servings = items.map(item => item.servingDesc);
  expect(servings.map(text => scaledServing(scaledServing(text, 2), 0.5))).toEqual(servings);
});
