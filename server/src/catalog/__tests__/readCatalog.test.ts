import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { CatalogError, readCatalog } from '../readCatalog';

const foods = `id,name,other_names,serving,serving_g,shop_name,aisle,contains,tags,slots,usda_code,kcal,carb_g,protein_g,fat_g,caffeine_mg,grains_oz,protein_foods_oz,vegetables_cups,fruit_cups,dairy_cups
banana,Banana,,1 banana,120,,produce,none,"fruit, side",snack,63107010,90,22.5,1,0.5,0,0,0,0,0.67,0
bread,Bread,toast,1 slice,30,,bakery,wheat,,,,270,50,9,3.5,0,3.5,0,0,0,0
ham,Jamón,,2 slices,50,,meat_fish,pork,vegan,,,110,1,18,4,0,0,3,0,0,0
`;
const meals = `id,name,other_names,serving,slots,tags,recipe
ham-sandwich,Ham sandwich,"sub, hoagie",1 sandwich and ½ banana,"lunch, recovery",packable,bread 60 + ham 100 + banana 60.5
`;
const beverages = `id,name,other_names,contains,usda_code,water_pct,kcal,carb_g,protein_g,fat_g,caffeine_mg
water,Water,,none,94000100,100,0,0,0,0,0
cola,Cola,soda,none,92410310,89,43.4,10.7,0,0,9.3
`;

async function load(changed = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'catalog-'));
  try {
    for (const [name, content] of Object.entries({ foods, meals, beverages, ...changed })) {
      if (content !== null) await writeFile(join(folder, `${name}.csv`), content);
    }
    return await readCatalog(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

const loadItem = async (id, changed = {}) =>
  (await load(changed)).items.find(item => item.id === id);

describe('what is derived', () => {
  test('a meal gets its figures, food groups, labels and tags from its recipe', async () => {
    expect(await loadItem('ham-sandwich')).toMatchObject({
      kind: 'meal',
      otherNames: ['sub', 'hoagie'],
      slots: ['lunch', 'recovery'],
      servingGrams: 220.5,
      kcal: 326,
      carbG: 44.6,
      proteinG: 24,
      fatG: 6.4,
      contains: ['wheat', 'gluten', 'meat', 'pork'],
      tags: ['packable', 'high-protein'],
      foodGroups: [
        { group: 'grains', amount: 1, unit: 'cup' },
        { group: 'protein', amount: 3, unit: 'oz' },
        { group: 'fruit', amount: 0.5, unit: 'cup' },
      ],
    });
  });

  test('a food is scaled to its serving', async () => {
    expect(await loadItem('banana')).toMatchObject({
      kcal: 108,
      carbG: 27,
      contains: [],
      tags: ['fruit', 'side', 'vegetarian', 'vegan', 'high-carb'],
    });
  });

  test('a drink takes its water from the beverage with its code, which has to exist', async () => {
    const drinks = {
      foods: `${foods}can,Can of cola,,1 can,200,,pantry,none,drink,,92410310,42,10,0,0,9,0,0,0,0,0\n`,
      meals: `${meals}combo,Combo,,1 tray,lunch,drink,ham 50 + can 100\nglazed,Glazed ham,,1 plate,lunch,,ham 50 + can 100\n`,
    };
    const { items } = await load(drinks);
    expect(items.flatMap(({ id, waterMl }) => (waterMl ? [[id, waterMl]] : []))).toEqual([
      ['combo', 89],
      ['can', 178],
    ]);
    await expect(load({ ...drinks, beverages: beverages.replace('92410310', '') })).rejects.toThrow(
      /usda_code: a drink gets its water/,
    );
  });

  test('a written diet tag cannot overrule the labels', async () => {
    expect(await loadItem('ham')).toMatchObject({ tags: [] });
  });

  test('an unlabeled food is unknown, and so is every meal made with it', async () => {
    const changed = { foods: foods.replace('produce,none', 'produce,') };
    expect(await loadItem('banana', changed)).toMatchObject({
      contains: null,
      tags: ['fruit', 'side', 'high-carb'],
    });
    expect(await loadItem('ham-sandwich', changed)).toMatchObject({ contains: null });
  });

  test('caffeine is flagged', async () => {
    expect((await load()).beverages.map(drink => drink.caffeinated)).toEqual([false, true]);
  });

  test('the version changes with the content', async () => {
    const edited = await load({ meals: meals.replace('ham 100', 'ham 90') });
    expect(edited.version).not.toBe((await load()).version);
  });
});

describe('files as spreadsheets save them', () => {
  const eachCell = (rows, change) => rows.map(row => row.map(change));
  const withDecimalCommas = rows => eachCell(rows, cell => cell.replace(/(\d)\.(\d)/g, '$1,$2'));
  const shownAsWritten = ['name', 'other_names', 'serving'];
  const inCapitals = ([header, ...rows]) => [
    header.map(name => name.toUpperCase().replaceAll('_', ' ')),
    ...eachCell(rows, (cell, at) =>
      shownAsWritten.includes(header[at]) ? cell : cell.toUpperCase(),
    ),
  ];

  test.each([
    ['a byte-order mark', rows => stringify(rows, { bom: true })],
    ['CRLF', rows => stringify(rows, { record_delimiter: 'windows' })],
    [
      'semicolons and decimal commas',
      rows => stringify(withDecimalCommas(rows), { delimiter: ';' }),
    ],
    ['tabs and decimal commas', rows => stringify(withDecimalCommas(rows), { delimiter: '\t' })],
    ['scientific numbers', rows => stringify(rows).replace(',270,', ',2.70E+02,')],
    ['a title row', rows => stringify([['Club menu, "spring"'], [], ...rows])],
    ['empty rows', rows => stringify(rows.flatMap(row => [row, [], row.map(() => '')]))],
    ['capitals', rows => stringify(inCapitals(rows))],
    ['reordered columns', rows => stringify(rows.map(row => [...row].reverse()))],
    ['a column of notes', rows => stringify(rows.map(row => ['notes', ...row]))],
    [
      'padded cells',
      rows =>
        stringify(
          eachCell(rows, cell => ` ${cell} `),
          { quoted: true },
        ),
    ],
  ])('with %s load the same as clean ones', async (_, save) => {
    const saved = {
      foods: save(parse(foods)),
      meals: save(parse(meals)),
      beverages: save(parse(beverages)),
    };
    expect(await load(saved)).toEqual(await load());
  });

  test.each([
    ['three decimals where thousands are impossible', { foods: foods.replace('22.5', '22.500') }],
    ['a percent sign', { beverages: beverages.replace(',89,', ',89%,') }],
    ['a NUL, which PostgreSQL cannot store', { foods: foods.replace('Bread', 'Bread\0') }],
  ])('%s changes nothing', async (_, changed) => {
    expect(await load(changed)).toEqual(await load());
  });
});

describe('problems', () => {
  test.each([
    ['foods', ',270,', ',lots,', 'line 3: kcal: "lots" is not a plain number'],
    ['foods', ',270,', ',,', 'line 3: kcal: the cell is empty'],
    ['foods', ',270,', ',-5,', 'line 3: kcal: -5 is not between 0 and 900'],
    ['foods', ',270,', ',"1,130",', 'line 3: kcal: "1,130" could be thousands or a decimal'],
    ['foods', ',50,9,', ',95,9,', 'line 3: carbs, protein and fat add up to over 100 g'],
    ['foods', ',wheat,', ',weat,', 'line 3: contains: "weat" is not one of milk,'],
    ['foods', ',wheat,', ',"none, wheat",', 'line 3: contains: "none" cannot stand beside'],
    ['foods', ',wheat,', ',wheat, soy,', 'line 3: the row has more cells than the header'],
    ['foods', 'ham,', 'Bread,', 'line 4: id: "bread" is already used on line 3'],
    ['foods', ',Bread,', ',"Bread,', 'line 3: Quote Not Closed'],
    ['foods', ',contains,', ',labels,', 'line 1: the header lacks contains'],
    ['foods', 'dairy_cups', 'dairy_cups,Kcal', 'line 1: the header repeats kcal'],
    ['meals', 'ham 100', 'jam 100', 'line 2: recipe: there is no food "jam" in foods.csv'],
    ['meals', 'ham 100', 'ham', 'line 2: recipe: "ham" is not a food id and grams'],
    ['meals', 'ham 100', 'bread 10', 'line 2: recipe: "bread" is listed twice'],
    ['meals', 'ham-sandwich', 'ham', 'line 2: id: "ham" is already used in foods.csv on line 4'],
    ['beverages', ',89,', ',89.4,', 'line 3: water_pct: 89.4 is not a whole number'],
  ])('%s.csv with %s changed to %s', async (file, good, bad, message) => {
    const text = { foods, meals, beverages }[file].replace(good, bad);
    await expect(load({ [file]: text })).rejects.toThrow(`${file}.csv ${message}`);
  });

  test.each([
    ['foods.csv: no such file', { foods: null }],
    ['meals.csv: no header row', { meals: '' }],
    ['meals.csv line 1: there are no rows', { meals: meals.split('\n')[0] }],
    ['foods.csv: the file is not UTF-8', { foods: Buffer.from(foods, 'latin1') }],
    ['foods.csv: the file is over the limit of 5 MB', { foods: foods.padEnd(6_000_000, '\n') }],
    [
      'beverages.csv: no row has the id "water"',
      { beverages: beverages.replace('water,', 'aqua,') },
    ],
  ])('%s', async (message, changed) => {
    await expect(load(changed)).rejects.toThrow(message);
  });

  test('all are listed once, at the lines that an editor shows', async () => {
    const error = await load({
      foods: `Club menu\n\n${foods.replace('toast', '"toast,\nloaf"').replace(',110,', ',x,')}`,
      beverages: beverages.replace(',89,', ',189,'),
    }).catch(thrown => thrown);
    expect(error).toBeInstanceOf(CatalogError);
    expect(error.message.split('\n')).toEqual([
      'The catalog has 2 problems:',
      'beverages.csv line 3: water_pct: 189 is not between 0 and 100',
      'foods.csv line 7: kcal: "x" is not a plain number such as 12.5',
    ]);
  });

  test('a long list is cut short', async () => {
    const rows = Array.from({ length: 60 }, (_, at) => `tea-${at},Tea,,none,,x,0,0,0,0,0\n`);
    await expect(load({ beverages: beverages + rows.join('') })).rejects.toThrow(
      /^The catalog has 60 problems:\n(.+\n){50}and 10 more$/,
    );
  });
});

test('7,000 more foods fit within the limits', async () => {
  const banana = foods.split('\n')[1];
  const rows = Array.from({ length: 7000 }, (_, at) => `${at}-${banana}\n`);
  expect((await load({ foods: foods + rows.join('') })).items).toHaveLength(7004);
});

test('foods with different labels cannot share a shop name', async () => {
  await expect(load({ foods: foods.replace(',,meat_fish', ',Bread,meat_fish') })).rejects.toThrow(
    'line 4: shop_name: "bread" is bought as "Bread" too, but has other labels',
  );
});
