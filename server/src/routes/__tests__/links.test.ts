import { getDay } from '@topoff/core/api/days';
import {
  createChildInvite,
  createInvite,
  currentInvite,
  listLinks,
  previewCode,
  unlink,
  withdrawChildInvites,
  withdrawInvites,
} from '@topoff/core/api/links';
import { getRoster } from '@topoff/core/api/roster';
import { sync } from '@topoff/core/api/sync';
import { MS_PER_DAY, MS_PER_HOUR } from '@topoff/core/dates';
import { journalOf } from '../../test-utils/journal';
import { accept, family, link, teamOf } from '../../test-utils/people';
import { TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();

const codeFrom = async person => (await t.call(person, createInvite)).code;
const preview = (person, code, ip?) => t.call(person, previewCode, { body: { code }, ip });
const revOf = async person => (await t.call(person, sync, { body: { cursors: [] } })).accountRev;

test.each([
  ['parent', 'parent'],
  ['coach', 'staff'],
  ['dietitian', 'staff'],
] as const)('either side makes the code that links a %s', async (role, kind) => {
  const [adult, ana, bo] = [await t.signUp(role), await t.athlete(), await t.athlete()];
  const expected = { supervisorId: adult.id, kind, status: 'active' };
  expect(await link(t, adult, ana)).toMatchObject({ ...expected, athleteId: ana.id });
  expect(await link(t, bo, adult)).toMatchObject({ ...expected, athleteId: bo.id });
  expect((await t.call(adult, listLinks)).items).toHaveLength(2);
  expect((await t.call(ana, listLinks)).items).toMatchObject([
    { supervisorName: adult.displayName, supervisorRole: role, canUnlink: true },
  ]);
});

test("withdrawn codes stop working, and nobody else's do", async () => {
  const [ana, bo, coach] = [await t.athlete(), await t.athlete(), await t.signUp('coach')];
  const { child, parent } = await family(t);
  const params = { id: child.id };
  const forChild = async invitee =>
    (await t.call(parent, createChildInvite, { params, body: { invitee } })).code;
  const withdrawn = await Promise.all([
    ...[ana, ana, child].map(codeFrom),
    ...['parent', 'staff'].map(forChild),
  ]);
  const kept = await codeFrom(bo);

  await t.call(ana, withdrawInvites);
  await t.call(parent, withdrawChildInvites, { params });
  for (const code of withdrawn) {
    await expect(accept(t, coach, code)).rejects.toMatchObject({ code: 'code_unknown' });
  }
  expect(await accept(t, coach, kept)).toMatchObject({ athleteId: bo.id });
});

test('the current code stays until it is used or nearly over', async () => {
  const coach = await t.signUp('coach');
  const current = async () => (await t.call(coach, currentInvite)).code;
  const first = await current();
  expect(await current()).toBe(first);
  await accept(t, await t.athlete(), first);
  const second = await current();
  expect(second).not.toBe(first);
  t.clock.advance(6.5 * MS_PER_DAY);
  expect(await current()).not.toBe(second);
});

test('a preview says who asks and what is shared, and shares nothing yet', async () => {
  const [dietitian, athlete] = [await t.signUp('dietitian', 'Dana'), await t.athlete()];
  const code = await codeFrom(dietitian);
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();
  expect(await preview(athlete, typed)).toMatchObject({
    effect: 'link',
    from: { displayName: 'Dana', role: 'dietitian' },
    shares: expect.arrayContaining([expect.stringContaining('meal plans')]),
    needsApproval: false,
  });
  await expect(journalOf(t, athlete, dietitian).day()).rejects.toMatchObject({ code: 'no_link' });
  expect(await accept(t, athlete, typed)).toMatchObject({ status: 'active' });
});

test('a code expires', async () => {
  const code = await codeFrom(await t.signUp('coach'));
  const athlete = await t.athlete();
  t.clock.advance(7 * MS_PER_DAY);
  await expect(accept(t, athlete, code)).rejects.toMatchObject({ code: 'code_unknown' });
});

test('a code accepted by several people at once works once', async () => {
  const code = await codeFrom(await t.signUp('coach'));
  const athletes = await Promise.all([1, 2, 3, 4].map(() => t.athlete()));
  const results = await Promise.allSettled(athletes.map(athlete => accept(t, athlete, code)));
  expect(results.map(result => ('reason' in result ? result.reason.code : 'ok')).sort()).toEqual([
    'code_unknown',
    'code_unknown',
    'code_unknown',
    'ok',
  ]);
});

test("two people accepting each other's codes at once get one link", async () => {
  const [coach, athlete] = [await t.signUp('coach'), await t.athlete()];
  const results = await Promise.allSettled([link(t, coach, athlete), link(t, athlete, coach)]);
  expect(results.flatMap(r => ('reason' in r ? r.reason.code : []))).toEqual(['already_linked']);
  expect((await t.call(athlete, listLinks)).items).toHaveLength(1);
});

test('a refusal does not use the code up', async () => {
  const coach = await t.signUp('coach');
  const code = await codeFrom(coach);
  await expect(accept(t, coach, code)).rejects.toMatchObject({ code: 'code_for_other_role' });
  await expect(accept(t, await t.signUp('athlete'), code)).rejects.toMatchObject({
    code: 'no_profile',
  });
  expect(await accept(t, await t.athlete(), code)).toMatchObject({ status: 'active' });
});

test('an unlink ends access at once and tells both phones (check 11)', async () => {
  const [coach, athlete] = [await t.signUp('coach'), await t.athlete()];
  const { id } = await link(t, coach, athlete);
  expect((await t.call(coach, getRoster)).items).toHaveLength(1);
  const before = [await revOf(coach), await revOf(athlete)];
  await t.call(athlete, unlink, { params: { id } });

  const response = await t.send(coach, getDay, { params: { id: athlete.id, date: TODAY } });
  expect([response.statusCode, response.json().error.code]).toEqual([403, 'no_link']);
  expect((await t.call(coach, getRoster)).items).toEqual([]);
  expect([await revOf(coach), await revOf(athlete)]).toEqual(before.map(rev => rev + 1));
  expect(await link(t, coach, athlete)).toMatchObject({ status: 'active' });
});

test("nobody else sees or ends a teenager's link", async () => {
  const [coach, other, parent] = await Promise.all(
    (['coach', 'dietitian', 'parent'] as const).map(role => t.signUp(role)),
  );
  const athlete = await t.athlete();
  const params = { id: (await link(t, coach, athlete)).id };
  await link(t, other, athlete);
  await link(t, parent, athlete);
  expect((await t.call(other, listLinks)).items).toMatchObject([{ supervisorId: other.id }]);
  await expect(t.call(other, unlink, { params })).rejects.toMatchObject({ status: 404 });
  await expect(t.call(parent, unlink, { params })).rejects.toMatchObject({ status: 403 });
  await t.call(coach, unlink, { params });
});

test('a staff write that meets an unlink is either saved whole or refused', async () => {
  const coach = await t.signUp('coach');
  for (let round = 0; round < 6; round++) {
    const athlete = await t.athlete();
    const { id } = await link(t, coach, athlete);
    const write = async () => {
      await new Promise(resolve => setTimeout(resolve, round * 2));
      return journalOf(t, athlete, coach).train();
    };
    const unlinkAndCount = async () => {
      await t.call(athlete, unlink, { params: { id } });
      return (await journalOf(t, athlete).day()).workouts.length;
    };
    const [atUnlink, written] = await Promise.all([unlinkAndCount(), write().catch(e => e.code)]);
    expect(atUnlink).toBe(written === 'no_link' ? 0 : 1);
  }
});

test('wrong guesses, previews included, are limited by account', async () => {
  const [coach, athlete] = [await t.signUp('coach'), await t.athlete()];
  for (let guess = 0; guess < 20; guess++) {
    await expect(preview(athlete, '222222', `192.0.2.${guess}`)).rejects.toMatchObject({
      status: 404,
    });
  }
  const code = await codeFrom(coach);
  await expect(accept(t, athlete, code)).rejects.toMatchObject({ status: 429 });
  t.clock.advance(MS_PER_HOUR);
  expect(await accept(t, athlete, code)).toMatchObject({ status: 'active' });
});

test('wrong guesses are limited by address, and right ones cost nothing', async () => {
  const { code } = await teamOf(t, await t.signUp('coach'), []);
  const [school, reader] = ['198.51.100.7', await t.athlete()];
  const guessers = await Promise.all(Array.from({ length: 20 }, () => t.signUp('athlete')));
  const scaled = jest.replaceProperty(t.context, 'limitFactor', 1 / 20);
  for (const guesser of guessers) {
    await preview(reader, code, school);
    await expect(preview(guesser, '222222', school)).rejects.toMatchObject({ status: 404 });
  }
  await preview(reader, code, '198.51.100.8');
  await expect(preview(reader, code, school)).rejects.toMatchObject({ status: 429 });
  scaled.restore();
});
