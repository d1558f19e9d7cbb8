import { DEFAULT_CATALOG_FOLDER, readCatalog } from '../../../server/src/catalog/readCatalog';
import { scaledServing } from '../scaledServing';
import { servingIn } from '../servingIn';
import { MEAL_STEPS } from '../servingSteps';

test.each([
  ['2 eggs, ½ cup beans and 1 slice cheese', 1.5, '3 eggs, ¾ cup beans and 2 slices cheese'],
  ['2 sweet potatoes and 1½ cups rice', 0.5, '1 sweet potato and ¾ cup rice'],
  ['1 cup mac and cheese and 1 tbsp peas', 2, '2 cups mac and cheese and 2 tbsp peas'],
  ['1 hot dog in a bun, 1 patty and 1 peach', 2, '2 hot dogs in a bun, 2 patties and 2 peaches'],
  ['2 halves, 2 cookies and ¼ cup jam', 0.5, '1 half, 1 cookie and 2 tbsp jam'],
  ['1 egg, 1 banana and 1 tbsp oil', 1.25, '1 egg, 1½ bananas and 4 tsp oil'],
  ['3 eggs, 1 bagel and 1 tbsp jam', 0.5, '2 eggs, ½ bagel and 1½ tsp jam'],
  ['2 tsp oil and 6 tbsp hummus', 1.5, '1 tbsp oil and ½ cup hummus'],
  ['2 tsp oil and 6 tbsp hummus', 3, '2 tbsp oil and 1¼ cups hummus'],
  ['85 g chicken and 240 ml milk', 1.5, '130 g chicken and 360 ml milk'],
  ['1 large slice', 1.5, '1½ large slices'],
  ['1 egg', 1.25, null],
  ['3 oz, cooked', 1.25, '4 oz, cooked'],
  ['100 g', 0.75, '75 g'],
  ['1 bar (45 g)', 2, null],
  ['1/2 cup', 2, null],
  ['1.5 cups', 2, null],
  ['a handful', 2, null],
])('"%s" times %d is %j', (serving, servings, scaled) => {
  expect(scaledServing(serving, servings)).toBe(scaled);
});

test('every recipe scales to amounts that a cook would say', async () => {
  const { items } = await readCatalog(DEFAULT_CATALOG_FOLDER);
  const scaled = items
    .filter(item => item.kind === 'meal')
    .flatMap(meal => [meal.servingDesc, meal.metricDesc ?? meal.servingDesc])
    .flatMap(text => MEAL_STEPS.map(({ servings }) => scaledServing(text, servings)));
  const odd =
    /null|undefined|⅛ cup|\b([35-9]|\d\d) tsp|[¼¾] tb?sp|[⅛¼⅓½⅔¾] (egg|corn tortilla|date)/;
  expect(scaled.filter(text => odd.test(String(text)))).toEqual([]);
});

test('a serving is told in the measures of whoever reads it', () => {
  const serving = {
    servingDesc: '3 oz chicken and 1 cup rice',
    metricDesc: '85 g chicken and 160 g rice',
  };
  expect(servingIn(serving, 'imperial', false)).toBe(serving.servingDesc);
  expect(servingIn(serving, 'metric', false)).toBe(serving.metricDesc);
  expect(servingIn(serving, 'metric', true)).toBe('⅔ cup chicken and 1 cup rice');
  expect(servingIn({ servingDesc: '2 oz' }, 'metric', true)).toBe('2 oz');
});
