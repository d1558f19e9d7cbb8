import { unknownCode, type CodeRecord } from '@topoff/core/links/codes';
import type { Actor } from '@topoff/core/permissions';
import { invalidField } from '@topoff/core/refusal';
import { linkSchema, type Accepted } from '@topoff/core/schemas/link';
import type { Context } from '../../context';
import { commit, type Tx } from '../commit';
import { addColleague, addMember, applyToJoin } from '../teams/membership';
import { athleteIdFor, needsApproval, readOffer, type Offer } from './offers';
import { settleLinks } from './settleLinks';
import type { NamedStanding } from './standings';

async function link(
  context: Context,
  tx: Tx,
  { team, supervisor }: Offer,
  athlete: NamedStanding,
  waits: boolean,
) {
  if (team) {
    return (waits ? applyToJoin : addMember)(context, tx, team, athlete);
  }
  const { athleteId } = athlete;
  const kind = supervisor.role === 'parent' ? 'parent' : 'staff';
  if (kind === 'parent') {
    await tx.consents.endWait(athleteId);
    await tx.codes.removeOf('consent', 'athleteId', athleteId);
  }
  const decision = waits ? 'ask' : 'link';
  const supervisorId = supervisor.id;
  return settleLinks(context, tx, [athleteId], [{ athleteId, supervisorId, kind, decision }]);
}

/** A refusal rolls back, so it doesn't use the code up. */
export function acceptOffer(
  context: Context,
  actor: Actor,
  record: CodeRecord,
  childId: string | undefined,
): Promise<Accepted> {
  const { code, purpose, teamId } = record;
  const athleteId = athleteIdFor(actor, record, childId);
  return commit(context, async (tx): Promise<Accepted> => {
    await tx.teams.lock(teamId ? [teamId] : []);
    await tx.athletes.lock(athleteId ? [athleteId] : []);
    if (!(await (purpose === 'team' ? tx.codes.find(code) : tx.codes.take(code)))) {
      throw unknownCode();
    }
    const offer = await readOffer(context, tx, actor, record, athleteId);
    if (purpose === 'colleague' && offer.team) {
      await addColleague(context, tx, offer.team, actor.id);
      return { kind: 'colleague', status: 'active', teamId: offer.team.id };
    }
    if (!offer.athlete) {
      throw invalidField('athleteId', 'child_needed', 'Pick the child that this code is for.');
    }
    const links = await link(context, tx, offer, offer.athlete, needsApproval(actor, offer));
    const made = links.find(({ supervisorId }) => supervisorId === offer.supervisor.id);
    return { ...linkSchema.parse(made), code, teamId };
  });
}
