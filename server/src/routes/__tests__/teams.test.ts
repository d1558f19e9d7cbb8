import { approveLink, declineLink, leaveTeam, listLinks, unlink } from '@topoff/core/api/links';
import {
  createTeam,
  deleteTeam,
  getTeam,
  handOnTeam,
  inviteColleague,
  listColleagueInvites,
  listTeams,
  removeColleague,
  removeHiddenMembers,
  removeMember,
  renameTeam,
  renewTeamCode,
  withdrawColleagueInvites,
} from '@topoff/core/api/teams';
import { addTeamWorkout, getTeamWorkout, setExcused } from '@topoff/core/api/teamWorkouts';
import { exportAccount } from '@topoff/core/api/account';
import { MS_PER_DAY } from '@topoff/core/dates';
import { journalOf, WORKOUT } from '../../test-utils/journal';
import { outcomeOf } from '../../test-utils/outcomeOf';
import { accept, approveAll, entitle, joinStaff, link, teamOf } from '../../test-utils/people';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();

const sees = async (staff, athlete) =>
  (await outcomeOf(journalOf(t, athlete, staff).day())) === 'allowed';
const callerOn =
  ({ id }) =>
  (person, route, { body, ...params }: Record<string, any> = {}): Promise<any> =>
    t.call(person, route, { params: { id, ...params }, body });

async function sharedTeam() {
  const [owner, colleague] = [await t.signUp('coach'), await t.signUp('dietitian')];
  const [ana, bo] = [await t.athlete({}, 'Ana'), await t.athlete({}, 'Bodhi')];
  const team = await teamOf(t, owner, [ana, bo]);
  await joinStaff(t, owner, team.id, colleague);
  await approveAll(t, ana);
  return { owner, colleague, ana, bo, team, call: callerOn(team) };
}

async function unlinkFrom(athlete, staff) {
  const { id } = (await t.call(athlete, listLinks)).items.find(l => l.supervisorId === staff.id);
  await t.call(athlete, unlink, { params: { id } });
}

test('a team needs an entitlement, and a repeated request makes one', async () => {
  const [coach, other] = [await t.signUp('coach'), await t.signUp('coach')];
  const create = person => t.call(person, createTeam, { body: { id: 'otters', name: 'Otters' } });
  expect(await outcomeOf(create(coach))).toBe('entitlement_required');
  await Promise.all([entitle(t, coach), entitle(t, other)]);
  expect(await create(coach)).toEqual(await create(coach));
  expect(await outcomeOf(create(other))).toBe('id_taken');
  expect((await t.call(coach, listTeams)).items).toMatchObject([{ name: 'Otters' }]);
});

test("a team's code works until it is renewed or expires", async () => {
  const { owner, team, call } = await sharedTeam();
  const [cy, di] = [await t.athlete(), await t.athlete()];
  const { code } = await call(owner, renewTeamCode);
  expect(await outcomeOf(accept(t, cy, team.code))).toBe('code_unknown');
  expect(await accept(t, cy, code)).toEqual(await accept(t, cy, code));
  t.clock.advance(30 * MS_PER_DAY);
  expect(await outcomeOf(accept(t, di, code))).toBe('code_unknown');
  expect(await call(owner, getTeam)).toMatchObject({ code: null, members: [{}, {}, {}] });
});

test('the owner sees the staff codes that are neither used nor expired', async () => {
  const { owner, call } = await sharedTeam();
  const first = await call(owner, inviteColleague);
  t.clock.advance(MS_PER_DAY);
  const second = await call(owner, inviteColleague);
  expect((await call(owner, listColleagueInvites)).items).toEqual([first, second]);
  t.clock.advance(6 * MS_PER_DAY);
  expect((await call(owner, listColleagueInvites)).items).toEqual([second]);
});

test("withdrawing a team's staff codes stops those, and nothing else", async () => {
  const { owner, colleague, ana, team, call } = await sharedTeam();
  const newcomer = await t.signUp('coach');
  const strays = [await call(owner, inviteColleague), await call(owner, inviteColleague)];
  const elsewhere = await callerOn(await teamOf(t, owner, [], 'Juniors'))(owner, inviteColleague);
  await call(owner, withdrawColleagueInvites);
  for (const { code } of strays) {
    expect(await outcomeOf(accept(t, newcomer, code))).toBe('code_unknown');
  }
  expect(await sees(colleague, ana)).toBe(true);
  expect(await call(owner, getTeam)).toMatchObject({ code: team.code });
  for (const { code } of [elsewhere, await call(owner, inviteColleague)]) {
    expect(await outcomeOf(accept(t, newcomer, code))).toBe('allowed');
  }
});

test('a staff code that is asked for as the team is handed on does not outlive that', async () => {
  const { owner, colleague, call } = await sharedTeam();
  const { attempts } = t.store;
  const { count } = attempts;
  jest.spyOn(attempts, 'count').mockImplementationOnce(async (...args) => {
    await call(owner, handOnTeam, { body: { userId: colleague.id } });
    return count(...args);
  });
  expect(await outcomeOf(call(owner, inviteColleague))).toBe('not_team_owner');
  expect((await call(colleague, listColleagueInvites)).items).toEqual([]);
});

test('only its owner runs a team, and strangers find none', async () => {
  const { owner, colleague, ana, call } = await sharedTeam();
  const stranger = await t.signUp('coach');
  await entitle(t, stranger);
  const body = { name: 'Mine', userId: colleague.id };
  const request = { body, athleteId: ana.id, userId: owner.id };
  for (const route of [
    renameTeam,
    deleteTeam,
    renewTeamCode,
    removeMember,
    inviteColleague,
    listColleagueInvites,
    withdrawColleagueInvites,
    removeColleague,
    handOnTeam,
  ]) {
    expect(await outcomeOf(call(colleague, route, request))).toBe('not_team_owner');
    expect(await outcomeOf(call(stranger, route, request))).toBe('not_found');
  }
  expect(await outcomeOf(call(owner, removeColleague, request))).toBe('owner_stays');
  const toStranger = { body: { userId: stranger.id } };
  expect(await outcomeOf(call(owner, handOnTeam, toStranger))).toBe('not_a_colleague');
});

test.each(['leaving', 'removal', 'deletion'])('%s ends only the links the team gave', async way => {
  const { owner, colleague, ana, team, call } = await sharedTeam();
  await link(t, colleague, ana);
  await {
    leaving: () => t.call(ana, leaveTeam, { params: { id: ana.id, teamId: team.id } }),
    removal: () => call(owner, removeMember, { athleteId: ana.id }),
    deletion: () => call(owner, deleteTeam),
  }[way]();
  expect([await sees(owner, ana), await sees(colleague, ana)]).toEqual([false, true]);
  expect(await t.call(ana, listLinks)).toMatchObject({ requests: [], declined: [], teams: [] });
});

test("a link that two teams gave outlives one, and unlinking leaves all the owner's", async () => {
  const { owner, colleague, ana, call } = await sharedTeam();
  const relay = await teamOf(t, owner, [ana], 'Relay');
  await teamOf(t, owner, [ana], 'Open water');
  await t.call(owner, deleteTeam, { params: { id: relay.id } });
  expect(await sees(owner, ana)).toBe(true);
  await unlinkFrom(ana, owner);
  expect((await t.call(ana, listLinks)).teams).toEqual([]);
  expect(await sees(colleague, ana)).toBe(false);
  expect(await call(owner, getTeam)).toMatchObject({ members: [{}], hiddenCount: 0 });
});

test("a colleague learns only a count of those who haven't approved them", async () => {
  const { colleague, bo, call } = await sharedTeam();
  await journalOf(t, bo).train({ type: 'Physio' });
  const replies = [
    await call(colleague, getTeam),
    await call(colleague, addTeamWorkout, { body: { ...WORKOUT, id: 'w' } }),
    await call(colleague, getTeamWorkout, { itemId: 'w' }),
    ...(await Promise.all([listTeams, listLinks, exportAccount].map(r => t.call(colleague, r)))),
  ];
  expect(replies[0]).toMatchObject({ members: [{ displayName: 'Ana' }], hiddenCount: 1 });
  expect(JSON.stringify(replies)).not.toMatch(new RegExp(`${bo.id}|Bodhi|Physio`));
  const excuse = { itemId: 'w', athleteId: bo.id, body: { excused: false } };
  expect(await outcomeOf(call(colleague, setExcused, excuse))).toBe('not_found');
  expect(await sees(colleague, bo)).toBe(false);
});

test('an athlete who unlinks a colleague stays, is not asked again, and can relent', async () => {
  const { owner, colleague, ana, team } = await sharedTeam();
  await unlinkFrom(ana, colleague);
  await accept(t, ana, team.code);
  const access = await t.call(ana, listLinks);
  expect(access).toMatchObject({ requests: [], declined: [{}], teams: [{ name: 'Sharks' }] });
  expect([await sees(owner, ana), await sees(colleague, ana)]).toEqual([true, false]);
  await t.call(ana, approveLink, { params: { id: access.declined[0].id } });
  expect(await sees(colleague, ana)).toBe(true);
});

test('removing a colleague takes away only what the team gave', async () => {
  const { owner, colleague, ana, bo, call } = await sharedTeam();
  await link(t, colleague, bo);
  await call(owner, removeColleague, { userId: colleague.id });
  expect([await sees(colleague, ana), await sees(colleague, bo)]).toEqual([false, true]);
  expect(await outcomeOf(call(colleague, getTeam))).toBe('not_found');
});

test("access given for a colleague's own team does not carry over to the shared one", async () => {
  const { colleague, bo } = await sharedTeam();
  const clinic = await teamOf(t, colleague, [bo], 'Clinic');
  await t.call(bo, leaveTeam, { params: { id: bo.id, teamId: clinic.id } });
  expect(await sees(colleague, bo)).toBe(false);
  expect((await t.call(bo, listLinks)).requests).toMatchObject([{ supervisorId: colleague.id }]);
});

test('handing a team on gives no access, and declining the new owner leaves it', async () => {
  const { owner, colleague, ana, bo, call } = await sharedTeam();
  const spare = await call(owner, inviteColleague);
  await call(owner, handOnTeam, { body: { userId: colleague.id } });
  expect([await sees(owner, bo), await sees(colleague, bo)]).toEqual([true, false]);
  const [{ id }] = (await t.call(bo, listLinks)).requests;
  await t.call(bo, declineLink, { params: { id } });
  await call(owner, removeColleague, { userId: owner.id });
  expect(await outcomeOf(accept(t, owner, spare.code))).toBe('code_unknown');
  expect(await sees(owner, ana)).toBe(false);
  expect(await call(colleague, getTeam)).toMatchObject({
    ownerId: colleague.id,
    members: [{ id: ana.id }],
    hiddenCount: 0,
  });
});

test('an owner can remove the members who never approved them', async () => {
  const { owner, colleague, ana, bo, call } = await sharedTeam();
  await call(owner, addTeamWorkout, { body: { ...WORKOUT, id: 'w' } });
  await call(owner, handOnTeam, { body: { userId: colleague.id } });
  await call(colleague, removeHiddenMembers);
  expect(await call(colleague, getTeam)).toMatchObject({
    members: [{ id: ana.id }],
    hiddenCount: 0,
  });
  expect((await journalOf(t, bo).day()).workouts).toEqual([]);
  expect(await sees(owner, bo)).toBe(false);
});

test('after the entitlement lapses a team can be read and wound up, but not planned for', async () => {
  const [owner, colleague] = [await t.signUp('coach'), await t.signUp('coach')];
  const ana = await t.athlete();
  await entitle(t, owner, '2027-06-09T14:00:00.000Z');
  const team = await t.call(owner, createTeam, { body: { name: 'Seals' } });
  const call = callerOn(team);
  await accept(t, ana, team.code);
  await joinStaff(t, owner, team.id, colleague);
  const schedule = id => outcomeOf(call(colleague, addTeamWorkout, { body: { ...WORKOUT, id } }));
  expect(await schedule('covered')).toBe('allowed');

  t.clock.set('2027-06-09T15:00:00.000Z');
  expect(await schedule('lapsed')).toBe('entitlement_required');
  expect(await call(owner, getTeam)).toMatchObject({ entitled: false, workouts: [{}] });
  await call(colleague, removeColleague, { userId: colleague.id });
  await call(owner, removeMember, { athleteId: ana.id });
  await call(owner, deleteTeam);
  expect((await t.call(owner, listTeams)).items).toEqual([]);
});
