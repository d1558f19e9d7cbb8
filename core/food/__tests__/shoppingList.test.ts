import { helpingOf, itemsById, shopNameOf } from '../catalogItems';
import { menuFor } from '../menu';
import { shopAmountOf } from '../shopAmounts';
import { shoppingList } from '../shoppingList';
import { catalogOf, forAnyone, idsOf, itemWith, realCatalog } from './support';

const foodOf = (id, servingDesc, servingGrams, more = {}) =>
  itemWith(id, { kind: 'food', aisle: 'pantry', servingDesc, servingGrams, ...more });

const grains = [{ group: 'grains', amount: 1, unit: 'cup' }];

test.each([
  ['1 banana', 126, {}, 315, { unit: 'piece', count: 3 }],
  ['½ avocado', 75, {}, 152, { unit: 'piece', count: 1 }],
  ['2 slices', 56, {}, 168, { unit: 'slice', count: 6 }],
  ['1 tsp', 4, {}, 20, { unit: 'tbsp', count: 2 }],
  ['2 tbsp', 32, {}, 320, { unit: 'g', grams: 350, dry: false }],
  ['1 cup', 244, { tags: ['drink'] }, 1100, { unit: 'ml', ml: 1250 }],
  [
    '1 cup cooked',
    158,
    { kcal: 204, foodGroups: grains },
    790,
    { unit: 'g', grams: 300, dry: true },
  ],
  ['3 oz cooked', 85, { aisle: 'meat_fish' }, 300, { unit: 'g', grams: 400, dry: false }],
  ['a handful', 30, {}, 60, { unit: 'g', grams: 100, dry: false }],
])(
  'a food served as "%s" is bought in a usable amount',
  (serving, servingGrams, more, eaten, amount) => {
    expect(
      shopAmountOf([{ food: foodOf('food', serving, servingGrams, more), grams: eaten }]),
    ).toEqual(amount);
  },
);

test('sums recipes and sides before rounding, by aisle', () => {
  const banana = foodOf('banana', '1 banana', 120, { aisle: 'produce' });
  const bread = foodOf('bread', '1 slice', 30, { aisle: 'bakery' });
  const toast = itemWith('toast', {
    ingredients: [
      { foodId: 'bread', grams: 60 },
      { foodId: 'banana', grams: 60 },
    ],
  });
  const slots = [
    { helpings: [helpingOf(toast, 1.5), helpingOf(banana, 1)] },
    { helpings: [helpingOf(toast, 0.5)] },
  ];
  expect(shoppingList(catalogOf(toast, banana, bread), slots)).toEqual([
    {
      aisle: 'produce',
      items: [{ name: 'banana', contains: [], amount: { unit: 'piece', count: 2 } }],
    },
    {
      aisle: 'bakery',
      items: [{ name: 'bread', contains: [], amount: { unit: 'slice', count: 4 } }],
    },
  ]);
});

test('lists every food on a real menu exactly once', async () => {
  const catalog = await realCatalog();
  forAnyone(({ day, eater }) => {
    const menu = menuFor(catalog, eater, day);
    const needed = menu.flatMap(idsOf).flatMap(id => {
      const { kind, ingredients } = itemsById(catalog).get(id);
      return kind === 'food' ? id : ingredients.map(part => part.foodId);
    });
    const names = needed.map(id => shopNameOf(itemsById(catalog).get(id)));
    const listed = shoppingList(catalog, menu).flatMap(aisle => aisle.items.map(item => item.name));
    expect(listed.sort()).toEqual([...new Set(names)].sort());
  }, 60);
});

test('oats and cooked oatmeal are one line, by dry weight', async () => {
  const catalog = await realCatalog();
  const helpings = ['oats', 'plain-oatmeal'].map(id => helpingOf(itemsById(catalog).get(id), 3));
  expect(shoppingList(catalog, [{ helpings }])).toMatchObject([
    { aisle: 'staples', items: [{ name: 'Rolled oats', amount: { grams: 250, dry: true } }] },
  ]);
});
