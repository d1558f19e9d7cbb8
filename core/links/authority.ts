import { denialOf, type Action, type Actor } from '../permissions';
import { Refusal } from '../refusal';
import { isUnderConsentAge } from '../schemas/profile';
import {
  isLocked,
  linkTo,
  parentLinksOf,
  subjectFor,
  type LinkRecord,
  type Standing,
} from './records';

export const may = (actor: Actor, action: Action, standing: Standing) =>
  denialOf(actor, action, { subject: subjectFor(standing, actor.id) }) === null;

/** Whether a guardian, rather than the athlete, decides who gets access. */
export const isInCare = (standing: Standing) =>
  standing.managed || isUnderConsentAge(standing.birthDate, standing.today);

export const isGuardian = (actor: Actor, standing: Standing) =>
  may(actor, 'actAsGuardian', standing);

export const mayApprove = (actor: Actor, standing: Standing) =>
  isInCare(standing) ? isGuardian(actor, standing) : actor.id === standing.athleteId;

export function mayUnlink(actor: Actor, link: LinkRecord, standing: Standing): boolean {
  if (actor.id === link.athleteId || actor.id === link.supervisorId) {
    return true;
  }
  // A guardian can undo an invitation that went astray, but can't be pushed out by its taker.
  const own = linkTo(standing, actor.id);
  const cameLater = own !== undefined && link.createdAt > own.createdAt;
  return isGuardian(actor, standing) && (link.kind === 'staff' || cameLater);
}

/** Staff learn an athlete's name only by a link, or by a personal code that passed between them. */
export function isKnownTo(actor: Actor, link: LinkRecord, standing: Standing): boolean {
  if (actor.id !== link.supervisorId) {
    return may(actor, 'manageAccess', standing);
  }
  return (link.status === 'active' || link.direct) && !isLocked(standing);
}

/** A child with no sign-in would be left with nobody who can reach their data. */
export function assertNotLastParent(parentId: string, child: Standing, childName: string): void {
  const parentIds = parentLinksOf(child).map(link => link.supervisorId);
  if (child.managed && parentIds.length === 1 && parentIds[0] === parentId) {
    throw new Refusal(
      409,
      'last_parent',
      `You're ${childName}'s only parent here. Hand their profile over or delete it first.`,
    );
  }
}
