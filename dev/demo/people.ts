import { sendConsentMail } from '@topoff/core/api/children';
import { acceptCode, createInvite } from '@topoff/core/api/links';
import { getProfile, saveProfile } from '@topoff/core/api/profile';
import { createTeam, inviteColleague } from '@topoff/core/api/teams';
import { grantClub } from '../../server/src/services/billing';
import { commit } from '../../server/src/services/commit';
import { settleLinks } from '../../server/src/services/links/settleLinks';
import { hashPassword } from '../../server/src/services/secrets';
import { addAthlete, addUser, enlist } from '../squad/addPeople';
import {
  COACH,
  DEMO_PASSWORD,
  DIETITIAN,
  PARENT,
  RUNNER,
  SWIMMER,
  WAITING_CHILD,
  type DemoAccount,
} from './accounts';
import { JORDAN, LEO, MAYA, profileOf, SAM, type DemoAthlete } from './athletes';
import type { Stage } from './stage';
import { SWIM_TEAM, TEAMS } from './teams';

/** Not through sign-up, since fixed ids are how a later start finds these people again. */
async function addAccounts({ context }: Stage, accounts: DemoAccount[]) {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  await commit(context, async tx => {
    for (const account of accounts) {
      await addUser(context, tx, { ...account, displayName: account.label, passwordHash });
    }
  });
}

const addProfile = (stage: Stage, author: DemoAccount, athlete: DemoAthlete) =>
  stage.call(author, saveProfile, { params: { id: athlete.id }, body: profileOf(athlete, stage) });

async function link({ call }: Stage, athlete: DemoAccount, adult: DemoAccount) {
  const { code } = await call(athlete, createInvite);
  await call(adult, acceptCode, { body: { code } });
}

async function addChildWithoutPhone(stage: Stage) {
  const { context } = stage;
  await commit(context, async tx => {
    await addUser(context, tx, { ...LEO, role: 'athlete', email: null, passwordHash: null });
    const pair = { athleteId: LEO.id, supervisorId: PARENT.id };
    await settleLinks(context, tx, [LEO.id], [{ ...pair, kind: 'parent', decision: 'link' }]);
  });
  await addProfile(stage, PARENT, LEO);
}

async function addTeams(stage: Stage) {
  const { call, context } = stage;
  await grantClub(context.store, DIETITIAN.id);
  for (const { id, name } of TEAMS) await call(DIETITIAN, createTeam, { body: { id, name } });
  const { code } = await call(DIETITIAN, inviteColleague, { params: { id: SWIM_TEAM.id } });
  await call(COACH, acceptCode, { body: { code } });

  await commit(context, async tx => {
    for (const { id, members } of TEAMS) {
      for (const member of members) await addAthlete(context, tx, member, profileOf(member, stage));
      await enlist(
        context,
        tx,
        id,
        members.map(member => member.id),
      );
    }
    await enlist(context, tx, SWIM_TEAM.id, [MAYA.id]);
  });
}

export async function addPeople(stage: Stage) {
  await addAccounts(stage, [SWIMMER, RUNNER, PARENT, COACH, DIETITIAN]);
  await addProfile(stage, SWIMMER, MAYA);
  await addProfile(stage, RUNNER, JORDAN);
  await addChildWithoutPhone(stage);
  await link(stage, SWIMMER, PARENT);
  await link(stage, RUNNER, DIETITIAN);
  await addTeams(stage);
}

/** The mailbox starts empty, and the server erases a child who waits too long: so, on every start. */
export async function askForConsent(stage: Stage) {
  const params = { id: SAM.id };
  const holder = await stage.context.store.users.findByEmail(WAITING_CHILD.email);
  if (holder && holder.id !== SAM.id) return;

  const [known] = await stage.context.store.athletes.findMany([SAM.id]);
  if (!known) {
    await addAccounts(stage, [WAITING_CHILD]);
    await addProfile(stage, WAITING_CHILD, SAM);
  } else if ((await stage.call(SAM, getProfile, { params })).status === 'pending_guardian') {
    await stage.call(SAM, sendConsentMail, { params, body: {} });
  }
}
