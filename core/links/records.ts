import { ageOn } from '../dates';
import { statusOf } from '../journal/profile';
import type { Subject } from '../permissions';
import type { Link } from '../schemas/link';

/** At most one for each athlete and supervisor. */
export interface LinkRecord extends Link {
  /** It came from a personal code, so it outlives any team. */
  direct: boolean;
  /** The teams for which the athlete agreed to it. */
  teamIds: string[];
}

export interface TeamRecord {
  id: string;
  name: string;
  ownerId: string;
  /** The owner and the colleagues. */
  staffIds: string[];
  memberIds: string[];
  /** Children whose guardian has yet to approve their joining. */
  applicantIds: string[];
}

/** An athlete as the rules about links see them. */
export interface Standing {
  athleteId: string;
  birthDate: string;
  /** The athlete's date. */
  today: string;
  managed: boolean;
  /** Of any status. */
  links: LinkRecord[];
}

export const isActive = (link: Link | undefined) => link?.status === 'active';

export const linkTo = (standing: Standing, supervisorId: string) =>
  standing.links.find(link => link.supervisorId === supervisorId);

export const parentLinksOf = (standing: Standing) =>
  standing.links.filter(link => link.kind === 'parent' && isActive(link));

export const isLocked = (standing: Standing) =>
  statusOf(standing.birthDate, standing.today, parentLinksOf(standing).length > 0) ===
  'pending_guardian';

export const subjectFor = (standing: Standing, actorId: string): Subject => ({
  athleteId: standing.athleteId,
  linked: isActive(linkTo(standing, actorId)),
  age: ageOn(standing.birthDate, standing.today),
  managed: standing.managed,
  locked: isLocked(standing),
});
