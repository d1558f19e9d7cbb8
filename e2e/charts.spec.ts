import { expect } from '@playwright/test';
import { shiftDate } from '@topoff/core/dates';
import { checkScreen } from './support/checkScreen';
import type { Phone } from './support/Phone';
import { eat, openAthlete, rosterRow } from './support/roster';
import { test } from './support/test';
import { expectDay, journalOf } from './support/today';

const barsOf = (phone: Phone) => phone.page.getByTestId('day-bars').getByRole('button');
const readoutOf = (phone: Phone) => phone.page.getByTestId('chart-readout');

test('averages leave out the days that were not logged', async ({ api, openPhone }) => {
  const maya = await api.athlete();
  await eat(api, maya, 'dinner', 2000, '2027-06-05');
  await eat(api, maya, 'dinner', 2200, '2027-06-07');
  const phone = await openPhone(maya);
  await phone.tap('Progress');
  await expect(readoutOf(phone)).toContainText(
    '2,100 kcalof at least 1,877 kcalOver 2 logged days',
  );
  await expect(barsOf(phone).and(phone.control('button', /: Not logged$/))).toHaveCount(5);
  await checkScreen(phone.page, 'progress');

  await phone.goOffline();
  await phone.tap('Monday, June 7: 2,200 kcal of at least 1,877 kcal');
  await expect(readoutOf(phone)).toContainText('Energy · Mon, Jun 72,200 kcal');
  await phone.tap('Sunday, June 6: Not logged');
  await expect(readoutOf(phone)).toContainText('Sun, Jun 6Not logged');
  await phone.tap('Sunday, June 6: Not logged');
  await phone.tap(/^Protein: /, 'radio');
  await expect(readoutOf(phone)).toContainText('Protein · Daily average105 g');
  await phone.tap('Water: Not logged', 'radio');
  await checkScreen(phone.page, 'progress-empty');
});

test('plate view charts the same days without figures', async ({ api, openPhone }) => {
  const maya = await api.athlete('Maya Okafor', { plateView: true });
  await eat(api, maya, 'breakfast', 1500);
  await journalOf(api, maya).drink('water', 750);
  const phone = await openPhone(maya);
  await phone.tap('Progress');
  await expect(readoutOf(phone)).toContainText('Most of the plan');
  await expect(phone.control('radio', 'Water: 3 glasses of 8 glasses')).toBeVisible();
  expect(await phone.page.locator('body').ariaSnapshot()).not.toMatch(/kcal|\d\sg\b/);
  await checkScreen(phone.page, 'progress-plate');
});

test('the night after a clock change, the week has each day once', async ({
  api,
  openPhone,
  clock,
}) => {
  await clock.set('2027-03-15T00:30-04:00');
  const timeZone = 'America/New_York';
  const phone = await openPhone(await api.athlete('Maya Okafor', { timeZone }), {
    timezoneId: timeZone,
  });
  await phone.tap('Progress');
  await expect(barsOf(phone)).toHaveCount(7);
  const days = await barsOf(phone).evaluateAll(bars =>
    bars.map(bar => bar.ariaLabel?.match(/March (\d+)/)?.[1]),
  );
  expect(days).toEqual(['9', '10', '11', '12', '13', '14', '15']);
});

test("a dietitian in Chicago follows a Berlin athlete on the athlete's own days", async ({
  api,
  openPhone,
  clock,
}) => {
  await clock.set('2027-06-12T00:30+02:00');
  const dietitian = await api.account('dietitian');
  const lena = await api.athlete('Lena Vogel', {
    timeZone: 'Europe/Berlin',
    allergens: ['peanut'],
    diets: ['vegetarian'],
  });
  await api.link(dietitian, lena);
  const journal = journalOf(api, lena);
  for (let back = 1; back < 26; back++) {
    const date = shiftDate('2027-06-12', -back);
    if (back % 2) await journal.train({ date, madeOn: date });
    if (back % 5) await eat(api, lena, 'dinner', 1700 + 600 * (back % 2) + 150 * (back % 4), date);
  }
  await journal.drink('water', 500, '2027-06-12');

  const phone = await openPhone(dietitian);
  await expect(rosterRow(phone, 'Lena Vogel')).toContainText('Water25%');
  await openAthlete(phone, 'Lena Vogel');
  await expectDay(phone, 'Today, Sat, Jun 12');
  await expect(phone.text('Swimming · Age 16')).toBeVisible();
  await expect(phone.text('Allergy: peanuts')).toBeVisible();
  await phone.tap('Previous day');
  await expectDay(phone, 'Yesterday, Fri, Jun 11');
  await expect(phone.text('2,450')).toBeVisible();
  await checkScreen(phone.page, 'athlete-view');

  await phone.tap(/^\d\d:\d\d Dinner/);
  await expect(phone.text('Home cooking')).toBeVisible();
  await expect(phone.page.getByRole('searchbox')).toHaveCount(0);
  await phone.tap('Back');

  await phone.tap('28 days', 'tab');
  await expect(barsOf(phone)).toHaveCount(28);
  await phone.tap(/^Carbs: /, 'radio');
  await checkScreen(phone.page, 'athlete-view-charts');
  await phone.tap(/^Water: /, 'radio');
  await expect(barsOf(phone).last()).toHaveAccessibleName('Saturday, June 12: 500 ml of 2,000 ml');
  await phone.control('button', 'Export').scrollIntoViewIfNeeded();
  await checkScreen(phone.page, 'athlete-view-end');
});
