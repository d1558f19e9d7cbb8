import { getDay } from '@topoff/core/api/days';
import { createChildInvite, unlink } from '@topoff/core/api/links';
import { editProfile } from '@topoff/core/api/profile';
import { getRoster } from '@topoff/core/api/roster';
import { SLOTS } from '@topoff/core/schemas/catalog';
import { eventually } from '../../test-utils/eventually';
import { journalOf, SERVING } from '../../test-utils/journal';
import { accept, family, link, teamOf } from '../../test-utils/people';
import { NOW, TODAY } from '../../test-utils/stores';
import { listen } from '../../test-utils/streams';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp({ limitFactor: Infinity });
const rowsOf = async person => (await t.call(person, getRoster)).items;

async function coached(profile = {}) {
  const [coach, athlete] = [await t.signUp('coach'), await t.athlete(profile, 'Maya')];
  const { id: linkId } = await link(t, athlete, coach);
  const row = async () => (await rowsOf(coach))[0];
  return { ...journalOf(t, athlete), coach, linkId, row };
}

test("a row follows the athlete's logs, workouts and profile", async () => {
  const { row, eat, drink, train, call } = await coached();
  expect(await row()).toMatchObject({
    displayName: 'Maya',
    kcalPct: 0,
    lastLogAt: null,
    minor: true,
    sport: 'Swimming',
    attention: { state: 'not_logged', reasons: [] },
  });

  await eat({ mealId: null, serving: SERVING });
  await drink({ volumeMl: 500 });
  expect(await row()).toMatchObject({ kcalPct: 21, waterPct: 25, lastLogAt: NOW });

  await train();
  await call(editProfile, { body: { sport: 'Diving' } });
  expect(await row()).toMatchObject({
    waterPct: 18,
    sport: 'Diving',
    nextWorkout: { date: TODAY, startTime: '16:00', type: 'Swim' },
  });
});

test('reasons come and go with the clock alone', async () => {
  const { row, eat, drink, train } = await coached();
  await train();
  await eat({ slot: 'breakfast', mealId: null, serving: SERVING });
  await drink();
  expect((await row()).attention.state).toBe('ok');

  t.clock.set('2027-06-09T14:30:00-04:00');
  expect((await row()).attention.reasons).toEqual([
    { kind: 'not_fueled', startTime: '16:00' },
    { kind: 'behind_on_water', glasses: expect.any(Number) },
  ]);

  t.clock.set('2027-06-10T14:30:00-04:00');
  expect(await row()).toMatchObject({
    date: '2027-06-10',
    kcalPct: 0,
    lastLogAt: NOW,
    nextWorkout: null,
    attention: { state: 'not_logged' },
  });
});

test('three fully logged days well under target are a reason', async () => {
  const { row, eat } = await coached();
  for (const date of ['2027-06-02', '2027-06-05', '2027-06-08']) {
    for (const slot of SLOTS) {
      await eat({ date, slot, mealId: null, serving: SERVING, servings: 0.5 });
    }
  }
  expect((await row()).attention.reasons).toEqual([{ kind: 'under_target', days: 3 }]);
});

test("each athlete is on their own zone's day, in order of name", async () => {
  const coach = await t.signUp('coach');
  const berlin = await t.athlete({ timeZone: 'Europe/Berlin' }, 'Jo');
  const others = [
    await t.athlete({}, 'Zed'),
    await t.athlete({ timeZone: 'Pacific/Auckland' }, 'al'),
  ];
  const team = await teamOf(t, coach, [berlin]);
  await Promise.all(others.map(athlete => link(t, coach, athlete)));
  t.clock.set('2027-06-12T00:30:00+02:00');
  await journalOf(t, berlin).drink({ date: '2027-06-12', volumeMl: 500 });

  expect(await t.call(coach, getRoster)).toMatchObject({
    items: [
      { displayName: 'al', date: '2027-06-12', waterPct: 0 },
      { displayName: 'Jo', date: '2027-06-12', waterPct: 25, teamIds: [team.id] },
      { displayName: 'Zed', date: '2027-06-11', teamIds: [] },
    ],
    teams: [{ id: team.id, name: 'Sharks' }],
    coverage: { own: true },
  });
});

test('a child who is locked again shows no figures', async () => {
  const { child, parent, link: consent } = await family(t);
  const coach = await t.signUp('coach');
  const request = { params: { id: child.id }, body: { invitee: 'staff' } };
  await accept(t, coach, (await t.call(parent, createChildInvite, request)).code);
  await journalOf(t, child).drink();
  await t.call(parent, unlink, { params: { id: consent.id } });
  expect(await rowsOf(coach)).toMatchObject([
    { locked: true, waterPct: 0, lastLogAt: null, age: null, attention: null },
  ]);
});

test("a parent's stream has the row, and says to sync the child's journal", async () => {
  const { child, parent } = await family(t);
  const stream = await listen(t, parent);
  await journalOf(t, child).drink();
  await eventually(() => expect(stream.sync).toHaveLength(1));
  expect(stream.roster).toEqual(await rowsOf(parent));
});

test('an athlete who is linked while the roster is being read has their figures', async () => {
  const { row } = await coached();
  const journals = jest.spyOn(t.store.follows, 'journals').mockResolvedValueOnce([]);
  expect(await row()).toMatchObject({ sport: 'Swimming', minor: true });
  journals.mockRestore();
});

test('after an unlink, the roster, a direct fetch and an open stream have nothing of the athlete', async () => {
  const { coach, athlete, linkId, eat } = await coached();
  const other = await t.athlete();
  await link(t, other, coach);
  const stream = await listen(t, coach);

  await t.call(athlete, unlink, { params: { id: linkId } });
  await eat();
  await journalOf(t, other).eat();
  await eventually(() => expect([stream.sync.length, stream.roster.length]).toEqual([1, 1]));
  expect(stream.roster).toMatchObject([{ athleteId: other.id }]);
  expect(await rowsOf(coach)).toMatchObject([{ athleteId: other.id }]);
  const direct = await t.send(coach, getDay, { params: { id: athlete.id, date: TODAY } });
  expect(direct.statusCode).toBe(403);
});
