import { MS_PER_DAY } from '@topoff/core/dates';
import { sha256 } from '../../services/secrets';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp({ store: 'memory' });
const sessionOf = ({ token }) => t.store.access.ofSession(sha256(token), null);

test('expired sessions are removed, and live ones stay', async () => {
  const absent = await t.signUp('coach');
  t.clock.advance(365 * MS_PER_DAY);
  const present = await t.signUp('coach');
  await t.ports.jobs.runRecurring();
  expect(await sessionOf(absent)).toBeUndefined();
  expect(await sessionOf(present)).toBeDefined();
});
