import { Refusal } from '../refusal';
import type { Role } from '../schemas/user';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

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
    lifeMs: 7 * DAY_MS,
    takers: ['parent', 'coach', 'dietitian'],
    meantFor: 'a parent, coach or dietitian',
  },
  from_parent: { lifeMs: 7 * DAY_MS, takers: ['athlete'], meantFor: 'an athlete' },
  from_staff: { lifeMs: 7 * DAY_MS, ...ATHLETE },
  consent: { lifeMs: 7 * DAY_MS, ...PARENT },
  guardian_to_parent: { lifeMs: 2 * DAY_MS, ...PARENT },
  guardian_to_staff: { lifeMs: 7 * DAY_MS, ...STAFF },
  team: { lifeMs: 30 * DAY_MS, ...ATHLETE },
  colleague: { lifeMs: 7 * DAY_MS, ...STAFF },
} as const satisfies Record<string, CodeRule>;

export type CodePurpose = keyof typeof CODE_RULES;

export const daysOfLife = (purpose: CodePurpose) => CODE_RULES[purpose].lifeMs / DAY_MS;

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
  new Refusal(status, code, message, { code: message });

export const unknownCode = () =>
  codeRefusal(404, 'code_unknown', "That code doesn't work. Check it, or ask for a new one.");

export function assertTaker(purpose: CodePurpose, role: Role): void {
  const { takers, meantFor }: CodeRule = CODE_RULES[purpose];
  if (!takers.includes(role)) {
    throw codeRefusal(400, 'code_for_other_role', `That code is for ${meantFor} to enter.`);
  }
}
