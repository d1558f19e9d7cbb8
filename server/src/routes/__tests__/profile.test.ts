import {
  acceptSweatTest,
  editProfile,
  getProfile,
  saveProfile,
  setAdjustments,
} from '@topoff/core/api/profile';
import { queryOnce } from '../../../../dev/server/databases';
import { eventually } from '../../test-utils/eventually';
import { journalOf } from '../../test-utils/journal';
import { addLink, PROFILE, TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();
const ADJUSTMENTS = {
  extraKcal: 300,
  carbGPerKg: { rest: 5, moderate: null, hard: null },
  proteinGPerKg: null,
  extraWaterMl: 0,
};

async function supervised(role, profile?) {
  const [athlete, adult] = [await t.athlete(profile), await t.signUp(role, 'Dee')];
  const linkId = await addLink(t.store, athlete, adult);
  return { own: journalOf(t, athlete), theirs: journalOf(t, athlete, adult), linkId };
}

test('before the profile, reads and writes say that it is missing', async () => {
  const sam = journalOf(t, await t.signUp('athlete'));
  for (const attempt of [() => sam.call(getProfile), sam.day, sam.drink, sam.train]) {
    await expect(attempt()).rejects.toMatchObject({ status: 404, code: 'no_profile' });
  }
});

test.each([
  ['heightCm', { heightCm: 99 }],
  ['weightKg', { weightKg: 201 }],
  ['birthDate', { birthDate: '2020-01-01' }],
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['timeZone', { timeZone: 'Nowhere+05' }],
  ['guardianEmail', { birthDate: '2016-01-01' }],
])('a bad %s is refused by name', async (field, profile) => {
  await expect(t.athlete(profile)).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});

test('saving again keeps allergies that are left out, and adds no basis when no fact changed', async () => {
  const sam = journalOf(t, await t.athlete({ allergens: ['peanut'] }));
  expect(await sam.call(saveProfile, { body: { ...PROFILE, units: 'imperial' } })).toMatchObject({
    allergens: ['peanut'],
    units: 'imperial',
  });
  expect(await t.store.athletes.bases(sam.athlete.id)).toHaveLength(1);
});

test('a replayed edit does not undo a later one', async () => {
  const sam = journalOf(t, await t.athlete());
  const weigh = (editId, weightKg) => sam.call(editProfile, { body: { editId, weightKg } });
  await weigh('first', 56);
  await weigh('second', 105.687);
  expect(await weigh('first', 56)).toMatchObject({ weightKg: 105.687 });
});

test("staff don't get a parent's address", async () => {
  const { own, theirs } = await supervised('coach', { guardianEmail: 'mom@example.com' });
  expect((await own.call(getProfile)).guardianEmail).toBe('mom@example.com');
  expect((await theirs.call(getProfile)).guardianEmail).toBeNull();
});

test("a dietitian's adjustments apply from today, name them, and never lower a minor's energy", async () => {
  const { own, theirs } = await supervised('dietitian');
  const adjust = adjustments => theirs.call(setAdjustments, { body: { adjustments } });
  await expect(adjust({ ...ADJUSTMENTS, extraKcal: -100 })).rejects.toMatchObject({
    code: 'minor_energy_deficit',
  });
  expect(await adjust(ADJUSTMENTS)).toMatchObject({
    adjustments: ADJUSTMENTS,
    adjustedBy: { name: 'Dee', on: TODAY },
  });
  expect((await own.day()).plan).toMatchObject({ kcal: 2177, carbG: 275 });
  expect((await own.day('2027-06-08')).plan.kcal).toBe(1877);
  expect(await adjust(null)).toMatchObject({ adjustments: null, adjustedBy: null });
  expect((await own.day()).plan.kcal).toBe(1877);
});

test("a minor's sweat test is entered by an adult, and replaces the 600 ml an hour", async () => {
  const { own, theirs } = await supervised('parent');
  const body = { test: { weightBeforeKg: 55, weightAfterKg: 54.5, drunkMl: 400, durationMin: 60 } };
  await expect(own.call(acceptSweatTest, { body })).rejects.toMatchObject({ status: 403 });
  await theirs.call(acceptSweatTest, { body });
  await own.train();
  expect((await own.day()).plan.waterMl).toBe(35 * 55 + 900);
});

test('a staff write that got past the guard does not land once an unlink has committed', async () => {
  const { own, theirs, linkId } = await supervised('coach');
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  let outcome;
  await t.store.transaction(async tx => {
    await tx.athletes.lock([own.athlete.id]);
    outcome = Promise.allSettled([theirs.train()]);
    await eventually(async () => expect(await queryOnce(t.databaseUrl, waiting)).toHaveLength(1));
    await tx.links.remove([linkId]);
  });
  expect(await outcome).toMatchObject([{ reason: { code: 'no_link' } }]);
  expect((await own.day()).workouts).toEqual([]);
});
