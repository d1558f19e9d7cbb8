import { Refusal } from './refusal';
import { ADULT_AGE, CONSENT_AGE } from './schemas/profile';
import { ROLES, type Role } from './schemas/user';

export interface Actor {
  id: string;
  role: Role;
}

/** What is known, at the time of a request, of the athlete whom it concerns. */
export interface Subject {
  athleteId: string;
  /** Whether the actor has an active link to the athlete. */
  linked: boolean;
  /** Null until the athlete has a profile. */
  age: number | null;
  managed: boolean;
  /** Known to the server only: a parent's phone may still hold logs from before the hand-over. */
  justHandedOver?: boolean;
  locked: boolean;
}

type Condition = boolean | ((subject: Subject) => boolean);

/** Who may do it. For an action on an athlete, `athlete` means that athlete and the rest need a link. */
interface Rule extends Partial<Record<Role, Condition>> {
  onAthlete?: true;
  needsConsent?: true;
  paid?: true;
}

const under = (limit: number) => (subject: Subject) => subject.age !== null && subject.age < limit;
const inCareUntil = (limit: number) => (subject: Subject) =>
  subject.managed || under(limit)(subject);

const STAFF = { coach: true, dietitian: true };
const ADULTS = { ...STAFF, parent: true };
const EVERYONE = Object.fromEntries(ROLES.map(role => [role, true]));

const RULES = {
  useOwnAccount: EVERYONE,
  supervise: ADULTS,
  messageMany: { ...ADULTS, paid: true },
  addChild: { parent: true },
  readTeams: STAFF,
  runTeams: { ...STAFF, paid: true },
  readTemplates: { dietitian: true },
  editTemplates: { dietitian: true, paid: true },

  viewAthlete: { onAthlete: true, athlete: true, ...ADULTS },
  editProfile: { onAthlete: true, athlete: true, parent: inCareUntil(ADULT_AGE) },
  log: {
    onAthlete: true,
    needsConsent: true,
    athlete: true,
    parent: s => s.managed || s.justHandedOver === true,
  },
  planWorkout: { onAthlete: true, needsConsent: true, athlete: true, ...ADULTS },
  enterSweatTest: {
    onAthlete: true,
    needsConsent: true,
    athlete: s => !under(ADULT_AGE)(s),
    ...ADULTS,
  },
  sendMessage: { onAthlete: true, needsConsent: true, ...ADULTS },
  setGoal: { onAthlete: true, needsConsent: true, ...STAFF },
  assignMeals: { onAthlete: true, needsConsent: true, dietitian: true, paid: true },
  adjustTargets: { onAthlete: true, needsConsent: true, dietitian: true },
  askConsent: { onAthlete: true, athlete: true },
  manageAccess: { onAthlete: true, athlete: true, parent: inCareUntil(CONSENT_AGE) },
  actAsGuardian: { onAthlete: true, parent: inCareUntil(CONSENT_AGE) },
} satisfies Record<string, Rule>;

export type Action = keyof typeof RULES;

const DENIALS = {
  no_link: "You aren't linked to this athlete.",
  not_allowed: "Your role can't do this.",
  pending_guardian: 'Waiting for parent link',
  entitlement_required: 'This is a team feature. You can unlock it in the Store.',
};
export type Denial = keyof typeof DENIALS;

const ruleFor = (action: Action): Rule => RULES[action];

export const concernsAthlete = (action: Action) => ruleFor(action).onAthlete === true;
export const isPaid = (action: Action) => ruleFor(action).paid === true;
export const isStaff = (role: Role) => role in STAFF;

export interface Circumstances {
  subject?: Subject;
  /** Whether an entitlement covers the actor here: their own, or that of a shared team's owner. */
  entitled?: boolean;
}

/** The one permission check, for the server's routes and the app's buttons. Null means allowed. */
export function denialOf(
  actor: Actor,
  action: Action,
  { subject, entitled }: Circumstances = {},
): Denial | null {
  const rule = ruleFor(action);
  if (rule.onAthlete) {
    const reaches = actor.role === 'athlete' ? subject?.athleteId === actor.id : subject?.linked;
    if (!reaches) {
      return 'no_link';
    }
  }
  const condition = rule[actor.role];
  if (!(typeof condition === 'function' ? subject && condition(subject) : condition)) {
    return 'not_allowed';
  }
  // Without a guardian's consent, staff can't even look.
  if (subject?.locked && (rule.needsConsent || isStaff(actor.role))) {
    return 'pending_guardian';
  }
  // Everything that a parent does is free.
  return rule.paid && !entitled && actor.role !== 'parent' ? 'entitlement_required' : null;
}

export const forbidden = (denial: Denial) => new Refusal(403, denial, DENIALS[denial]);

export function assertAllowed(actor: Actor, action: Action, circumstances?: Circumstances): void {
  const denial = denialOf(actor, action, circumstances);
  if (denial) {
    throw forbidden(denial);
  }
}
