import { expect } from '@playwright/test';
import { editFoodLog } from '@topoff/core/api/logs';
import { shiftDate } from '@topoff/core/dates';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { checkScreen } from './support/checkScreen';
import type { Phone } from './support/Phone';
import { eat } from './support/roster';
import { athletesNamed, openTeam, teamOf } from './support/teams';
import { test, TODAY, YESTERDAY } from './support/test';
import { expectDay, journalOf } from './support/today';

async function shareCsv(phone: Phone, delimiter = ',') {
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share CSV file');
  return parse(await readFile(await (await download).path()), {
    bom: true,
    columns: true,
    delimiter,
  });
}

test("a team's week tells unlogged days apart, and its export agrees with it", async ({
  api,
  openPhone,
}) => {
  const dietitian = await api.account('dietitian');
  const members = await athletesNamed(api, [
    'Ana Silva',
    '=1+1',
    'Ben Moreau',
    'Cleo Lindqvist',
    'Dev Patel',
    'Maximiliana Featherstonehaugh',
  ]);
  const [ana, , ...others] = members;
  await teamOf(api, dietitian, await api.team(dietitian, 'Sharks', members)).train();
  const { id: itemId } = await eat(api, ana, 'lunch', 400, YESTERDAY);
  await api.call(ana, editFoodLog, { params: { id: ana.id, itemId }, body: { servings: 1.5 } });
  await journalOf(api, ana).drink('water', 1500, YESTERDAY);
  await eat(api, ana, 'lunch', 1877, '2027-06-01');
  for (const [row, athlete] of others.entries()) {
    for (const daysAgo of [0, 1, 2, 3, 4, 5, 6].filter(day => day !== row + 2)) {
      const date = shiftDate(TODAY, -daysAgo);
      await eat(api, athlete, 'lunch', 1100 + ((row + daysAgo * 3) % 5) * 250, date);
      await journalOf(api, athlete).drink('water', 750 + ((row + daysAgo) % 6) * 250, date);
    }
  }
  const phone = await openPhone(dietitian);
  const cell = (reading: string) => phone.control('button', `Ana Silva, ${reading}`);

  await openTeam(phone, 'Sharks');
  await phone.tap(/^Week at a glance/);
  await expect(cell('Tuesday, June 8: 32% of target, not fully logged')).toHaveText('32');
  await expect(cell('Wednesday, June 9: not logged, training day')).toBeVisible();
  await checkScreen(phone.page, 'week');
  await phone.tap('Previous week');
  await expect(cell('Tuesday, June 1: 100% of target, not fully logged')).toBeVisible();
  await phone.goOffline();
  await phone.tap('Previous week');
  await expect(phone.text("That didn't load")).toBeVisible();
  await checkScreen(phone.page, 'week-offline');
  await phone.goOnline();
  await phone.tap('Next week');
  await phone.tap('Next week');
  await expect(phone.control('button', 'Next week')).toBeDisabled();
  await phone.tap('Water', 'tab');
  await expect(
    phone.control('button', 'Ben Moreau, Tuesday, June 8: 50% of target, which is low'),
  ).toBeVisible();
  await checkScreen(phone.page, 'week-water');
  await cell('Tuesday, June 8: 75% of target').click();
  await expectDay(phone, 'Yesterday, Tue, Jun 8');

  await phone.tap('Export');
  await phone.tap(/^Every log/, 'radio');
  await phone.tap('Decimal commas', 'switch');
  await phone.pick('To', '2027-06-01');
  await phone.tap('Share CSV file');
  await expect(phone.text("The end can't be before the start.")).toBeVisible();
  await phone.tap('This month', 'radio');
  expect(await shareCsv(phone, ';')).toMatchObject([
    { Date: '2027-06-01', 'Energy (kcal)': '1877' },
    { Date: YESTERDAY, Servings: '1,5', 'Energy (kcal)': '600' },
    { Date: YESTERDAY, 'Water (ml)': '1500' },
  ]);

  for (const title of ['Export', 'Ana Silva', 'Week at a glance']) {
    await expect(phone.control('heading', title)).toBeVisible();
    await phone.tap('Back');
  }
  await phone.tap(/^Export/);
  await checkScreen(phone.page, 'export');
  await phone.goOffline();
  await phone.tap('Share CSV file');
  await expect(phone.page.getByRole('alert')).toContainText(/connection|reach|offline/i);
  await checkScreen(phone.page, 'export-offline');
  await phone.goOnline();
  const rows = await shareCsv(phone);
  expect(rows).toHaveLength(members.length * 7);
  expect(rows).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        Athlete: 'Ana Silva',
        Date: YESTERDAY,
        'Energy (kcal)': '600',
        'Energy (%)': '32',
        'Water (%)': '75',
      }),
      expect.objectContaining({ Athlete: "'=1+1", Date: YESTERDAY, 'Energy (kcal)': '' }),
    ]),
  );
});
