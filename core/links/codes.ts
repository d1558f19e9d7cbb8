import { MS_PER_DAY } from '../dates';
import { forbidden, type Actor } from '../permissions';
import { fieldRefusal } from '../refusal';
import type { Role } from '../schemas/user';
import { isGuardian, isInCare } from './authority';
import { isActive, isLocked, linkTo, type Standing, type TeamRecord } from './records';

interface CodeRule {
  lifeMs: number;
  takers: readonly Role[];
  meantFor: string;
}

const STAFF = { takers: ['coach', 'dietitian'], meantFor: 'a coach or dietitian' } as const;
const PARENT = { takers: ['parent'], meantFor: 'a parent' } as const;
// A parent takes these for a child in their care.
const ATHLETE = { takers: ['athlete', 'parent'], meantFor: 'an athlete' } as const;

export const CODE_RULES = {
  from_athlete: {
    lifeMs: 7 * MS_PER_DAY,
    takers: ['parent', 'coach', 'dietitian'],
    meantFor: 'a parent, coach or dietitian',
  },
  from_parent: { lifeMs: 7 * MS_PER_DAY, takers: ['athlete'], meantFor: 'an athlete' },
  from_staff: { lifeMs: 7 * MS_PER_DAY, ...ATHLETE },
  consent: { lifeMs: 7 * MS_PER_DAY, ...PARENT },
  guardian_to_parent: { lifeMs: 2 * MS_PER_DAY, ...PARENT },
  guardian_to_staff: { lifeMs: 7 * MS_PER_DAY, ...STAFF },
  team: { lifeMs: 30 * MS_PER_DAY, ...ATHLETE },
  colleague: { lifeMs: 7 * MS_PER_DAY, ...STAFF },
} as const satisfies Record<string, CodeRule>;

export type CodePurpose = keyof typeof CODE_RULES;

export const daysOfLife = (purpose: CodePurpose) => CODE_RULES[purpose].lifeMs / MS_PER_DAY;

export interface CodeRecord {
  code: string;
  purpose: CodePurpose;
  /** Null for a team's code, which comes from whoever owns the team. */
  issuerId: string | null;
  /** Set when the code gives access to this athlete. */
  athleteId: string | null;
  teamId: string | null;
  expiresAt: string;
}

/** Shown beside the field in which the code was typed. */
export const codeRefusal = (status: number, code: string, message: string) =>
  fieldRefusal(status, 'code', code, message);

export const unknownCode = () =>
  codeRefusal(404, 'code_unknown', "That code doesn't work. Check it, or ask for a new one.");

export function assertTaker(purpose: CodePurpose, role: Role): void {
  const { takers, meantFor }: CodeRule = CODE_RULES[purpose];
  if (!takers.includes(role)) {
    throw codeRefusal(400, 'code_for_other_role', `That code is for ${meantFor} to enter.`);
  }
}

/** It bounds the copies that one request for a repeating workout makes. */
const MAX_TEAM_SIZE = 500;

export function assertRoomFor(athleteId: string, { memberIds, applicantIds }: TeamRecord): void {
  const athleteIds = [...memberIds, ...applicantIds];
  if (athleteIds.length >= MAX_TEAM_SIZE && !athleteIds.includes(athleteId)) {
    throw codeRefusal(409, 'team_full', `That team is full, with ${MAX_TEAM_SIZE} athletes.`);
  }
}

interface Parties {
  /** Who entered the code, and who made it. */
  actor: Actor;
  from: Actor;
  supervisor: Actor;
  athlete: Standing | undefined;
}

export function assertMayLink(
  { purpose, athleteId }: CodeRecord,
  { actor, from, supervisor, athlete }: Parties,
): void {
  const speaker = athleteId ? from : actor;
  if (!athlete || !(speaker.id === athlete.athleteId || isGuardian(speaker, athlete))) {
    throw athleteId ? unknownCode() : forbidden('not_allowed');
  }
  // Anyone can choose the parent role, so a child's own word doesn't make somebody their guardian.
  const vouchedFor = purpose === 'consent' || purpose === 'guardian_to_parent';
  if (supervisor.role === 'parent' && isInCare(athlete) && !vouchedFor) {
    throw codeRefusal(
      403,
      'guardian_code_needed',
      'For a child under 13, a parent uses the code we emailed, or one from a linked parent.',
    );
  }
  if (isLocked(athlete) && !vouchedFor) {
    throw forbidden('pending_guardian');
  }
  // A personal code can make a team's link outlive the team, though not on a child's word alone.
  const link = linkTo(athlete, supervisor.id);
  const addsNothing = link?.direct || (isInCare(athlete) && speaker.id === athlete.athleteId);
  if (purpose !== 'team' && isActive(link) && addsNothing) {
    throw codeRefusal(409, 'already_linked', 'That link is already in place.');
  }
}
