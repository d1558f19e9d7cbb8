import { expect } from '@playwright/test';
import { editProfile } from '@topoff/core/api/profile';
import { MINUTES_PER_DAY } from '@topoff/core/dates';
import { PIN_STARTS } from '@topoff/core/plan/routine';
import { checkScreen } from './support/checkScreen';
import { managedChild, sharedText } from './support/links';
import type { Phone } from './support/Phone';
import { test, TOMORROW } from './support/test';
import { journalOf } from './support/today';

const AT_SCHOOL = { routine: { wakeTimes: [], pins: [PIN_STARTS.schoolLunch] } };

const boxes = ({ page }: Phone, checked?: boolean) => page.getByRole('checkbox', { checked });

/** The foods of a shared list that are bought by the piece. */
const piecesIn = (text: string) =>
  new Map([...text.matchAll(/^- (.+): (\d+)$/gm)].map(([, name, count]) => [name, Number(count)]));

test('a swimmer starts her bag at night and finishes it in the morning', async ({
  api,
  openPhone,
  clock,
}) => {
  const maya = await api.athlete('Maya Okafor', { ...AT_SCHOOL, bottlesMl: [750] });
  await journalOf(api, maya).train({ date: TOMORROW });
  const phone = await openPhone(maya, { twelveHour: true });
  await phone.tap('Schedule', 'tab');
  await phone.tap(/^Pack for tomorrow/);
  await expect(phone.text('School · Swim practice at 4:00 pm')).toBeVisible();
  const list = await sharedText(phone, 'Share list');
  expect(list).toMatch(/^Pack for tomorrow · Thursday, June 10\n\n12:00.pm · Lunch\n- /);
  expect(list).toMatch(
    /3:00.pm · Energy snack[^]*6:00.pm · Recovery[^]*bottle: 750 ml, and refill/,
  );
  expect(list).not.toMatch(/· (Breakfast|Dinner)/);

  await boxes(phone).first().click();
  await expect(phone.text(/^1 of \d+ packed$/)).toBeVisible();
  await checkScreen(phone.page, 'packing');

  await clock.advance(MINUTES_PER_DAY);
  await expect(phone.text(/^0 of \d+ packed$/)).toBeVisible();
  await phone.tap('Today', 'tab');
  await expect(boxes(phone, true)).toHaveCount(1);
  for (const box of (await boxes(phone).all()).slice(1)) await box.click();
  await expect(phone.text('All packed')).toBeVisible();
  await checkScreen(phone.page, 'packing-done');

  await clock.advance(2 * MINUTES_PER_DAY);
  await expect(phone.text('Nothing to pack')).toBeVisible();
  await checkScreen(phone.page, 'packing-empty');

  await phone.tap('Set a school lunch');
  await expect(phone.text('Fixed meals')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Add a workout');
  await phone.tap('Save');
  await expect(phone.text(/^0 of \d+ packed$/)).toBeVisible();
});

test('a parent shops for one child and for all, offline', async ({ api, openPhone, clock }) => {
  test.slow();
  const rosa = await api.account('parent', 'Rosa Marsh');
  await api.link(rosa, await api.athlete('Maya', AT_SCHOOL));
  const samId = await managedChild(api, rosa, 'Sam', { allergens: ['peanut'] });
  await journalOf(api, rosa, samId).train({ date: TOMORROW, type: 'Soccer practice' });
  const phone = await openPhone(rosa);
  await phone.tap('Pack for tomorrow');
  await expect(phone.text('Maya: School Sam: Soccer practice at 16:00')).toBeVisible();
  await checkScreen(phone.page, 'packing-family');
  expect(await sharedText(phone, 'Share list')).toMatch(/\nMaya\n[^]*Lunch[^]*\nSam\n[^]*Recovery/);
  await phone.tap('Back');

  await phone.tap('Shopping list');
  await expect(phone.text('Jun 9–Jun 15')).toBeVisible();
  await checkScreen(phone.page, 'shopping');
  await phone.goOffline();
  const all = piecesIn(await sharedText(phone, 'Share list'));
  await phone.tap('Maya', 'radio');
  const mayas = piecesIn(await sharedText(phone, 'Share list'));
  await phone.tap('Sam', 'radio');
  const samsList = await sharedText(phone, 'Share list');
  expect(samsList).toMatch(
    /^Shopping list · Sam · Jun 9–Jun 15\n.* for peanuts\.\n\nFruit and vegetables\n- /,
  );
  expect(samsList).not.toMatch(/^- .*peanut/im);
  const sams = piecesIn(samsList);
  expect(new Set(all.keys())).toEqual(new Set([...mayas.keys(), ...sams.keys()]));
  for (const [name, count] of all) {
    // Each list rounds up by itself.
    expect([count, count + 1]).toContain((mayas.get(name) ?? 0) + (sams.get(name) ?? 0));
  }

  const shared = String([...sams.keys()].find(name => mayas.has(name)));
  await phone.tap(`${shared} ${sams.get(shared)}`, 'checkbox');
  expect(piecesIn(await sharedText(phone, "Share what's left")).size).toBe(sams.size - 1);

  await phone.restart();
  await phone.tap('Shopping list');
  // What was bought for Sam alone isn't enough for both.
  await expect(phone.text(/^0 of \d+ checked off$/)).toBeVisible();
  await phone.tap('Sam', 'radio');
  await expect(boxes(phone, true)).toContainText(shared);
  await phone.tap('Uncheck all');
  await expect(boxes(phone, true)).toHaveCount(0);
  await phone.tap('Undo');

  await clock.advance(MINUTES_PER_DAY);
  await expect(boxes(phone, true)).toContainText('Checked off Wed, Jun 9');
  await checkScreen(phone.page, 'shopping-child');
  await clock.advance(6 * MINUTES_PER_DAY);
  await expect(phone.text(/^0 of \d+ checked off$/)).toBeVisible();
});

test("an athlete's list is in her units, and has no grams in plate view", async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete('Maya Okafor', { units: 'imperial' });
  const phone = await openPhone(maya);
  await phone.tap('Schedule', 'tab');
  await phone.tap(/^Shopping list/);
  const imperial = await sharedText(phone, 'Share list');
  expect(imperial).toMatch(/ oz dry$/m);
  expect(imperial).not.toMatch(/ (g|kg|ml|L)( dry)?$/m);

  const grams = phone.text(/\d k?g( dry)?$/);
  const edit = (body: object) => api.call(maya, editProfile, { params: { id: maya.id }, body });
  await edit({ units: 'metric' });
  await expect(grams.first()).toBeVisible();
  await edit({ plateView: true });
  await expect(grams).toHaveCount(0);
  await expect(boxes(phone).first()).toBeVisible();
});
