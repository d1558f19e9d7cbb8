import { expect } from '@playwright/test';
import path from 'node:path';
import { saveSideBySide, settle } from '../support/pictures';
import { test } from '../support/test';

// The demo club lives in this computer's zone. Its Thursday afternoon has the most going on.
const afternoon = new Date('2027-06-10T14:10').toISOString();
const timezoneId = Intl.DateTimeFormat().resolvedOptions().timeZone;
test.use({ demoData: true, demoUntil: afternoon, startAt: afternoon, timezoneId });

test('the pictures in docs/screenshots', async ({ backend, openPhone }) => {
  test.slow();
  const open = async name =>
    openPhone(await backend.dev('POST', `accounts/demo-${name}/session`, {}), {
      notifications: 'granted',
    });
  async function shoot(phone, readyText) {
    await expect(phone.text(readyText).first()).toBeVisible();
    await phone.page.mouse.move(0, 0);
    await settle(phone.page);
    return phone.page.screenshot();
  }
  const scrollTo = locator => locator.evaluate(part => part.scrollIntoView());

  const maya = await open('maya');
  const today = await shoot(maya, 'Log it');
  await scrollTo(maya.page.getByTestId('timeline'));
  const timeline = await shoot(maya, 'Dinner');
  await maya.tap(/^\d\d:\d\d Dinner/);
  const meal = await shoot(maya, 'Quick add');
  await maya.tap('Back');
  await maya.tap('Schedule', 'tab');
  const schedule = await shoot(maya, 'See the plan');

  const nina = await open('nina');
  const family = await shoot(nina, /^Log for Leo/);
  await nina.tap(/^Log for Leo/);
  const plate = await shoot(nina, 'Grains');

  const dana = await open('dana');
  const roster = await shoot(dana, 'Energy');
  await dana.type(/^Search/, 'Maya');
  await dana.tap(/^Maya/);
  await scrollTo(dana.control('tab', '28 days'));
  await dana.tap('28 days', 'tab');
  const charts = await shoot(dana, /^Over \d\d logged days/);

  const save = (name, shots) =>
    saveSideBySide(dana.page, shots, path.join(__dirname, `../../docs/screenshots/${name}.png`));
  await save('overview', [today, timeline, meal, roster]);
  await save('more', [schedule, plate, family, charts]);
});
