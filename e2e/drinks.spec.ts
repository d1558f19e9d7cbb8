import { expect } from '@playwright/test';
import { getRoster } from '@topoff/core/api/roster';
import { checkScreen } from './support/checkScreen';
import { SMALL_PHONE_SIZE } from './support/sizes';
import { test, YESTERDAY } from './support/test';
import { expectDay, expectGlasses, GLASS, journalOf } from './support/today';

test('check 3: 500 ml of a drink that is 90% water adds 450 ml', async ({ api, openPhone }) => {
  const maya = await api.athlete();
  const phone = await openPhone(maya);
  await expect(phone.text(/^8 to go/)).toBeVisible();

  await phone.tap('+ Drink');
  await checkScreen(phone.page, 'log-drink');
  await phone.tap('Logged (0)', 'tab');
  await checkScreen(phone.page, 'log-drink-empty');
  await phone.tap('Add a drink', 'tab');
  await phone.tap('1% milk 90% water');
  await phone.tap('500 ml', 'radio');
  await expect(phone.text('Adds 450 ml of water')).toBeVisible();
  await checkScreen(phone.page, 'drink-sheet');
  await phone.tap('Add drink');

  await expectDay(phone, 'Today, Wed, Jun 9');
  await expect(phone.text(/^7 to go/)).toBeVisible();
  await expect.poll(journalOf(api, maya).waterMl).toEqual([450]);
});

test("volumes and their limits are in the athlete's own units, bottles too", async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete('Maya', { units: 'imperial' });
  const phone = await openPhone(maya);

  await phone.tap('+ Drink');
  await phone.tap('Water 100% water');
  await phone.type('Amount', '100');
  await phone.tap('Add drink');
  await expect(phone.text(/1\.7 .* 67\.6 fl oz/)).toBeVisible();
  await phone.type('Amount', '16');
  await phone.tap('Add drink');

  await phone.tap('+ Drink');
  await phone.tap('Water 100% water');
  await expect(phone.control('textbox', 'Amount')).toHaveValue('16');
  await phone.tap('glasses', 'tab');
  await phone.type('Amount', '1,5');
  await phone.tap('Add drink');

  await phone.tap('Set up my bottle');
  await phone.type('Bottle 2', '64');
  await checkScreen(phone.page, 'bottles');
  await phone.tap('Save');
  await phone.tap('Add 64 fl oz of water');
  await expect.poll(journalOf(api, maya).waterMl).toEqual([473, 375, 1893]);
  await expect(phone.text('Goal reached')).toBeVisible();
  await expect(phone.text(/^That's a lot in one hour/)).toBeVisible();
  await phone.tap('Add 64 fl oz of water');
  await expect(phone.text(/^That's twice today's plan/)).toBeVisible();
  await checkScreen(phone.page, 'today-over-drinking');
});

for (const units of ['metric', 'imperial'] as const) {
  test(`on a small phone, a second tap on the last ${units} bottle misses Undo`, async ({
    api,
    openPhone,
  }) => {
    const maya = await api.athlete('Maya', { units, bottlesMl: [1500, 1200, 1000] });
    const journal = journalOf(api, maya);
    await journal.train();
    const phone = await openPhone(maya, { viewport: SMALL_PHONE_SIZE });
    const bottle = phone.control('button', /^Add \d.* of water$/).last();
    const { x, y, width, height } = (await bottle.boundingBox())!;
    const tapItsCorner = () => phone.page.mouse.click(x + width - 8, y + height - 8);

    await tapItsCorner();
    await phone.control('button', 'Undo').click({ trial: true });
    await tapItsCorner();
    await expect.poll(journal.waterMl).toEqual([1000, 1000]);
    await checkScreen(phone.page, `three-bottles-${units}`);
  });
}

test('where Undo lies over a bottle, a double tap on one misses the other', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete('Maya', { bottlesMl: [500] });
  await journalOf(api, maya).train();
  const phone = await openPhone(maya, { viewport: SMALL_PHONE_SIZE });
  const { clock, mouse } = phone.page;
  const bottle = phone.control('button', 'Add 500 ml of water');
  const undo = phone.control('button', 'Undo');
  await expect(bottle).toBeVisible();
  await phone.goOffline();
  await expect(phone.text(/^Offline/)).toBeVisible();
  const { x, y, width, height } = (await bottle.boundingBox())!;
  async function tapThere(glasses: number, thenMs: number) {
    await mouse.click(x + width - 16, y + height / 2);
    await expectGlasses(phone, glasses, 12);
    await clock.runFor(thenMs);
  }

  // Held still, or on a busy machine the second tap would come too late.
  await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 5000);
  await tapThere(2, 200);
  await expect(undo).toBeVisible();
  await tapThere(4, 1000);
  await tapThere(2, 200);
  await tapThere(2, 1000);
  await expect(undo).toBeHidden();
  await expectGlasses(phone, 2, 12);
});

test('caffeine and allergens are marked, come last, and are asked about', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete('Maya', { allergens: ['milk'] });
  const journal = journalOf(api, maya);
  await journal.drink('lemonade', 330, YESTERDAY);
  await journal.drink('cola', 330, YESTERDAY);
  const phone = await openPhone(maya);
  const rows = phone.control('button', /% water/);

  await phone.tap('+ Drink');
  await expect(rows.first()).toContainText('Lemonade');
  await expect(rows.nth(1)).toContainText('Water');
  await expect(phone.control('button', /^Cola \d+% water Has caffeine$/)).toBeVisible();
  await phone.type('Search drinks', 'zzzz');
  await expect(phone.text('No drink by that name')).toBeVisible();
  await phone.type('Search drinks', 'OJ ');
  await expect(rows.first()).toContainText('Orange juice');
  await phone.type('Search drinks', 'milk');
  await checkScreen(phone.page, 'log-drink-search');

  await phone.tap(/^Latte/);
  await expect(phone.page.getByRole('dialog')).toContainText(/Contains milk.*Has caffeine/);
  await checkScreen(phone.page, 'drink-sheet-conflict');
  await phone.tap('Log it anyway');
  await expect.poll(journal.waterMl).toEqual([228]);
});

test("yesterday's drink can be changed, deleted and brought back", async ({ api, openPhone }) => {
  const maya = await api.athlete();
  const journal = journalOf(api, maya);
  await journal.drink('milk-1', 500, YESTERDAY);
  const yesterday = () => journal.waterMl(YESTERDAY);
  const phone = await openPhone(maya);

  await phone.tap('Previous day');
  await phone.tap('+ Drink');
  await phone.tap('Logged (1)', 'tab');
  await expect(phone.text('450 ml of 2,000 ml')).toBeVisible();
  await phone.tap(/^1% milk/);
  await checkScreen(phone.page, 'drink-sheet-edit');
  await phone.tap('Change drink');
  await phone.tap('Water 100% water');
  await phone.tap('Save');
  await expect(phone.text('500 ml of 2,000 ml')).toBeVisible();
  await expect.poll(yesterday).toEqual([500]);
  await phone.tap('Undo');
  await expect.poll(yesterday).toEqual([450]);

  await phone.tap('Delete 1% milk, 500 ml');
  await expect(phone.text('No drinks logged')).toBeVisible();
  await expect.poll(yesterday).toEqual([]);
  await phone.tap('Undo');
  await expect.poll(yesterday).toEqual([450]);
  expect(await journal.waterMl()).toEqual([]);
});

test('a glass at 00:30 in Berlin is on that date, for a coach in Chicago too', async ({
  api,
  openPhone,
  clock,
}) => {
  await clock.set('2027-06-12T00:30+02:00');
  const lena = await api.athlete('Lena', { timeZone: 'Europe/Berlin' });
  const coach = await api.account('coach');
  await api.link(coach, lena);
  const phone = await openPhone(lena, { timezoneId: 'Europe/Berlin' });

  await expectDay(phone, 'Today, Sat, Jun 12');
  await phone.tap(GLASS);
  await expect.poll(() => journalOf(api, coach, lena.id).waterMl('2027-06-12')).toEqual([250]);
  expect((await api.call(coach, getRoster)).items).toMatchObject([{ waterPct: 13 }]);
});
