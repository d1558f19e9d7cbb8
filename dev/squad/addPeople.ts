import { notFound } from '@topoff/core/refusal';
import type { ProfileInput } from '@topoff/core/schemas/profile';
import type { Context } from '../../server/src/context';
import type { Tx } from '../../server/src/services/commit';
import { createProfile } from '../../server/src/services/journal/profile';
import { settleLinks } from '../../server/src/services/links/settleLinks';
import { staffDecision } from '../../server/src/services/teams/membership';
import type { UserRecord } from '../../server/src/store/users';

// These write straight to the store, since hashing a password for each sign-up is slow.

type NewUser = Pick<UserRecord, 'id' | 'role' | 'displayName' | 'email' | 'passwordHash'>;

export async function addUser({ clock }: Context, tx: Tx, user: NewUser) {
  const { id, role, displayName, email, passwordHash } = user;
  await tx.users.add({
    id,
    role,
    displayName,
    email,
    passwordHash,
    authSubject: email && id,
    pushToken: null,
    handedOverAt: null,
    createdAt: clock.now().toISOString(),
    rev: 0,
  });
}

/** One whom nobody can sign in as. */
export async function addAthlete(
  context: Context,
  tx: Tx,
  { id, displayName }: Pick<NewUser, 'id' | 'displayName'>,
  input: ProfileInput,
) {
  const email = `${id}@example.com`;
  await addUser(context, tx, { id, displayName, email, role: 'athlete', passwordHash: null });
  await createProfile(context, tx, { id, role: 'athlete' }, id, input);
}

/** Puts athletes on a team that has no workouts yet, each having approved all its staff. */
export async function enlist(context: Context, tx: Tx, teamId: string, athleteIds: string[]) {
  const team = await tx.teams.find(teamId);
  if (!team) throw notFound('team');
  for (const athleteId of athleteIds) await tx.teams.enlist(teamId, 'memberIds', athleteId);
  const approvals = athleteIds.flatMap(athleteId =>
    team.staffIds.map(staffId => staffDecision(athleteId, staffId, 'approve')),
  );
  await settleLinks(context, tx, athleteIds, approvals);
}
