import { expect } from '@playwright/test';
import { getSentMessage, listSentMessages } from '@topoff/core/api/messages';
import { seedSquad } from '../dev/squad/seedSquad';
import { checkScreen } from './support/checkScreen';
import { openAthlete, rosterRow } from './support/roster';
import { TABLET_SIZE } from './support/sizes';
import { test, TODAY } from './support/test';

// Every team that trains this afternoon is past its lunch.
test.use({ startAt: `${TODAY}T14:20:00-05:00` });

const namesOf = people => people.map(({ displayName }) => displayName).sort();

async function dietitianOf(size, { api, backend }) {
  const owner = await api.account('dietitian', 'Dana Whitfield');
  await api.entitle(owner);
  const teams = await seedSquad(api, backend.server.context, {
    owner,
    size,
    timeZone: 'America/Chicago',
  });
  return { owner, teams };
}

test("of 300 athletes, those behind before this afternoon's training are messaged in 3 taps", async ({
  api,
  backend,
  openPhone,
}) => {
  const { owner, teams } = await dietitianOf(300, { api, backend });
  const behind = teams
    .filter(({ startTime }) => startTime && startTime > '14:00' && startTime <= '17:00')
    .flatMap(team => team.members.filter(({ habit }) => habit.skipsLunch));
  const phone = await openPhone(owner);
  const rows = phone.page.getByTestId('athlete-row');
  await expect(phone.text('300 athletes')).toBeVisible();
  await checkScreen(phone.page, 'roster');

  await rows.first().hover();
  await phone.page.mouse.wheel(0, 6000);
  await expect(phone.control('searchbox', 'Search athletes')).not.toBeInViewport();
  await checkScreen(phone.page, 'roster-scrolled');
  // A screen on top neither mounts every row nor loses the reader's place.
  const inTheMiddle = () =>
    phone.page.evaluate(
      () =>
        // One of the two may fall between rows.
        [400, 420]
          .map(y => document.elementFromPoint(200, y)?.closest('[data-testid=athlete-row]'))
          .find(Boolean)
          ?.ariaLabel?.split('.')[0],
    );
  await expect.poll(inTheMiddle).toBeDefined();
  const name = await inTheMiddle();
  await openAthlete(phone, name);
  await expect(phone.page.getByTestId('day-bars')).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
  // As when a row is tapped before the list has come to rest.
  await rows.first().evaluate(row => {
    for (let box = row; box; box = box.parentElement) box.dispatchEvent(new Event('scroll'));
    return new Promise(resolve => setTimeout(resolve, 400));
  });
  await phone.tap('Back');
  await expect.poll(inTheMiddle).toBe(name);
  expect(await rows.count()).toBeLessThan(40);

  const taps = await phone.countTaps(async () => {
    await phone.tap(`Behind before training · ${behind.length}`, 'checkbox');
    await expect(rows).toHaveCount(behind.length);
    await checkScreen(phone.page, 'roster-filtered');
    await phone.tap(`Message ${behind.length}`);
    await phone.tap('Send');
  });
  expect(taps).toBe(3);
  await expect(phone.text(/^Sent to /)).toBeVisible();
  const [{ id }] = (await api.call(owner, listSentMessages, { query: {} })).items;
  const { recipients } = await api.call(owner, getSentMessage, { params: { id } });
  expect(namesOf(recipients)).toEqual(namesOf(behind));
});

test('on a tablet, athletes are found, selected and opened beside the roster', async ({
  api,
  backend,
  openPhone,
}) => {
  const { owner } = await dietitianOf(60, { api, backend });
  const phone = await openPhone(owner, { viewport: TABLET_SIZE });
  await expect(phone.text('Choose an athlete')).toBeVisible();
  await openAthlete(phone, 'Amara Abbott');
  await expect(phone.control('heading', 'Amara Abbott')).toBeVisible();
  await expect(phone.control('button', 'Assign meal plan')).toBeVisible();
  await expect(rosterRow(phone, 'Amara Abbott')).toBeInViewport();
  await expect(phone.page.getByTestId('lead-card')).toBeVisible();
  await checkScreen(phone.page, 'roster-tablet');

  await phone.type('Search athletes', 'JENSEN jose ');
  await expect(phone.page.getByTestId('athlete-row')).toHaveCount(1);
  await openAthlete(phone, 'José Jensen');
  await expect(phone.control('heading', 'José Jensen')).toBeVisible();
  await phone.tap('Select');
  await rosterRow(phone, 'José Jensen', 'checkbox').click();

  await phone.tap('Team: All teams');
  await checkScreen(phone.page, 'roster-teams');
  await phone.tap('Soccer', 'radio');
  await expect(phone.text('Nobody here')).toBeVisible();
  await phone.tap('Clear search');
  await phone.tap('Select all 30');
  await expect(phone.text('31 selected')).toBeVisible();
  await checkScreen(phone.page, 'roster-selecting');
  await phone.tap('Message 31');
  await expect(phone.control('button', /^To: .* and 30 others$/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Clear');
  await expect(phone.control('button', 'Assign meals')).toBeDisabled();
  await phone.tap('Done');
  await phone.type('Search athletes', 'nobody');
  await checkScreen(phone.page, 'roster-nobody');
  await phone.tap('Show everyone');
  await expect(phone.text('60 athletes')).toBeVisible();
});
