import { expect } from '@playwright/test';
import { accessFaults, checkScreen } from './support/checkScreen';
import { test } from './support/test';

const DESKTOP = { path: '/', viewport: { width: 1440, height: 900 } };

test.use({ demoData: true });

test('a narrow window shows the app alone', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.athlete(), { path: '/' });
  await expect(phone.control('tab', 'Settings')).toBeVisible();
  await expect(phone.page.locator('iframe')).toHaveCount(0);
  await checkScreen(phone.page, 'preview-narrow');
});

test('airplane mode lasts over a restart, and lets no request out', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.athlete());
  await expect(phone.control('tab', 'Settings')).toBeVisible();

  await phone.goOffline();
  const requests: string[] = [];
  phone.page.on('request', request => requests.push(request.url()));
  await phone.restart();
  expect(await phone.countTaps(() => phone.tap('Settings', 'tab'))).toBe(1);
  expect(requests.filter(url => url.includes('/v1/'))).toEqual([]);

  await Promise.all([phone.page.waitForResponse('**/v1/sync'), phone.goOnline()]);
});

test('one click signs a demo account in, on just the phone that was chosen', async ({
  backend,
  openPhone,
}) => {
  const [{ label }] = (await backend.dev('GET', 'accounts')).items;
  const { page } = await openPhone(null, DESKTOP);
  const [first, second] = ['Phone 1', 'Phone 2'].map(title =>
    page.getByTitle(title).contentFrame(),
  );

  await page.getByText(label, { exact: true }).click();
  await expect(first.getByRole('tab', { name: 'Settings' })).toBeVisible();

  await page.getByRole('switch', { name: 'Second phone' }).check();
  await expect(second.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await page.getByRole('button', { name: `Phone 2: ${label}`, exact: true }).click();
  await expect(second.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('the switches reach the server and the frame', async ({ backend, openPhone }) => {
  const { page } = await openPhone(null, DESKTOP);
  await page.getByRole('switch', { name: 'Fail requests' }).check();
  await page.getByRole('switch', { name: 'Deny push' }).check();
  await expect
    .poll(() => backend.dev('GET', 'faults'))
    .toEqual({ delay: false, fail: true, forbid: false, denyPush: true });

  await page.getByRole('switch', { name: 'Tablet size' }).check();
  expect((await page.getByTitle('Phone 1').boundingBox())?.width).toBeGreaterThan(768);
  expect(await accessFaults(page)).toEqual([]);
});

test('the phone and the server share a clock that a test can move', async ({
  backend,
  clock,
  openPhone,
}) => {
  const phone = await openPhone();
  const hours = async () =>
    [await phone.page.evaluate(() => new Date()), backend.server.context.clock.now()].map(now =>
      now.toISOString().slice(0, 13),
    );
  expect(await hours()).toEqual(['2027-06-09T12', '2027-06-09T12']);

  await clock.advance(25 * 60);
  await phone.restart();
  expect(await hours()).toEqual(['2027-06-10T13', '2027-06-10T13']);
});

test("mail arrives beside the phone, and the server's own pages open", async ({
  api,
  backend,
  openPhone,
}) => {
  const { page } = await openPhone(null, DESKTOP);
  const guardianEmail = 'preview.parent@example.com';
  await api.athlete('Theo', { birthDate: '2016-01-01', guardianEmail });
  const { subject } = await api.mailTo(guardianEmail);
  await expect(page.getByRole('region', { name: 'Mailbox' })).toContainText(subject);
  await page.setViewportSize({ width: 1280, height: 720 });
  await page.getByRole('switch', { name: 'Second phone' }).check();
  const code = page.getByRole('code').first();
  await expect(code).toHaveText(/^\w{6}$/);
  await expect(code).toBeInViewport({ ratio: 1 });

  await page.goto(`${backend.previewUrl}/privacy`);
  await expect(page).toHaveTitle(/privacy/i);
});
