import type { LinkRecord, TeamRecord } from './records';

type LinkTerms = Pick<LinkRecord, 'status' | 'direct' | 'teamIds'>;

/** A team that an athlete and a member of staff have in common. */
interface Tie {
  team: TeamRecord;
  owned: boolean;
  /** The athlete is not a member yet. */
  joining: boolean;
}

export function tiesBetween(
  athleteId: string,
  supervisorId: string,
  teams: readonly TeamRecord[],
): Tie[] {
  return teams.flatMap(team => {
    const owned = team.ownerId === supervisorId;
    const joining = owned && team.applicantIds.includes(athleteId);
    const together = team.staffIds.includes(supervisorId) && team.memberIds.includes(athleteId);
    return joining || together ? [{ team, owned, joining }] : [];
  });
}

/** What has just happened to a link. */
export type Decision =
  /** A personal code was accepted: `ask` when a guardian still has to approve. */
  | 'ask'
  | 'link'
  /** For all the teams that the two share now. */
  | 'approve'
  | { joinedTeamId: string }
  /** An earlier no is forgotten. */
  | 'ask_again'
  /** An earlier yes no longer counts. */
  | 'suspend'
  | 'revoke';

const NO_TERMS: LinkTerms = { status: 'invited', direct: false, teamIds: [] };

function decided(terms: LinkTerms, sharedIds: string[], decision?: Decision): LinkTerms {
  switch (decision) {
    case undefined:
      return terms;
    case 'ask':
      return terms.status === 'active' ? terms : { ...NO_TERMS, direct: true };
    case 'link':
      return { ...terms, status: 'active', direct: true };
    case 'approve':
      return { ...terms, status: 'active', teamIds: sharedIds };
    case 'ask_again':
      return terms.status === 'revoked' ? NO_TERMS : terms;
    case 'suspend':
      return terms.status === 'active' ? { ...NO_TERMS, direct: terms.direct } : terms;
    case 'revoke':
      return { ...NO_TERMS, status: 'revoked' };
    default: {
      const agreed = terms.status === 'active' ? terms : NO_TERMS;
      return { ...agreed, status: 'active', teamIds: [...agreed.teamIds, decision.joinedTeamId] };
    }
  }
}

/**
 * What a link becomes, given the teams as they are now. Access lasts while a reason that the
 * athlete agreed to still holds, a shared team without agreement is only a request, and a link
 * with no reason left is null.
 */
export function settledTerms(
  current: LinkTerms | undefined,
  ties: readonly Tie[],
  decision?: Decision,
): LinkTerms | null {
  const sharedIds = ties.filter(tie => !tie.joining).map(tie => tie.team.id);
  const { status, direct, ...terms } = decided(current ?? NO_TERMS, sharedIds, decision);
  const teamIds = sharedIds.filter(id => terms.teamIds.includes(id));
  if (direct || teamIds.length > 0) {
    return { status, direct, teamIds };
  }
  return ties.length > 0 ? { ...NO_TERMS, status: status === 'active' ? 'invited' : status } : null;
}
