import { expect } from '@playwright/test';
import { sync } from '@topoff/core/api/sync';
import { STREAM_PATH } from '@topoff/core/schemas/stream';
import { coachAndAthlete, message } from './support/messages';
import type { Phone } from './support/Phone';
import { openAthlete, rosterRow } from './support/roster';
import { test } from './support/test';
import { expectGlasses, journalOf } from './support/today';

const onlyASync = { paths: [sync.path], small: true };

/** The paths that the app asks for, from a step until it has synced and drawn its first screen. */
async function requestsOf({ page, control }: Phone, landmark: RegExp, step: () => unknown) {
  const paths = new Set<string>();
  page.on('request', request => paths.add(new URL(request.url()).pathname));
  const [reply] = await Promise.all([page.waitForResponse(`**${sync.path}`), step()]);
  await expect(control('button', landmark)).toBeVisible();
  await page.evaluate(() => new Promise(resolve => requestIdleCallback(() => resolve(null))));
  return {
    paths: [...paths].filter(path => path.startsWith('/v1/') && path !== STREAM_PATH),
    small: (await reply.body()).length < 2000,
  };
}

test('with nothing changed, a start and a resume only sync, and a change still arrives', async ({
  api,
  openPhone,
  clock,
}) => {
  const { coach, maya } = await coachAndAthlete(api);
  const dana = await api.account('parent');
  await api.link(dana, maya);

  const phones: Phone[] = [];
  for (const [person, landmark] of [
    [maya, /^Log it/],
    [dana, /^Maya Okafor/],
  ] as const) {
    const phone = await openPhone(person);
    const resume = () => requestsOf(phone, landmark, () => clock.advance(2));
    await expect(phone.control('button', landmark)).toBeVisible();
    // The first opening has to finish filling the phone.
    await expect.poll(resume).toEqual(onlyASync);

    expect(await requestsOf(phone, landmark, () => phone.restart())).toEqual(onlyASync);
    expect(await resume()).toEqual(onlyASync);
    await phone.goOffline();
    phones.push(phone);
  }

  await message(api, coach, maya);
  for (const phone of phones) {
    await phone.restart();
    await phone.goOnline();
    await expect(phone.control('tab', /Messages/)).toContainText('1');
  }
});

test('a coach only syncs too, with every tab open, and still sees what was missed', async ({
  api,
  openPhone,
  clock,
}) => {
  const { coach, maya } = await coachAndAthlete(api);
  const phone = await openPhone(coach);
  await openAthlete(phone, 'Maya Okafor');
  await expectGlasses(phone, 0);
  await phone.tap('Back');
  for (const tab of ['Teams', 'Messages', 'Settings', 'Roster']) await phone.tap(tab, 'tab');

  const resume = () => requestsOf(phone, /^Maya Okafor/, () => clock.advance(0));
  await expect.poll(resume).toEqual(onlyASync);
  expect(await requestsOf(phone, /^Maya Okafor/, () => phone.restart())).toEqual(onlyASync);

  await phone.goOffline();
  await journalOf(api, maya).drink('water', 500);
  await phone.goOnline();
  await expect(rosterRow(phone, 'Maya Okafor')).toContainText('Water25%');
  await openAthlete(phone, 'Maya Okafor');
  await expectGlasses(phone, 2);
});
