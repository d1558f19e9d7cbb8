import { ageOn, daysBetween } from '@topoff/core/dates';
import { statusOf } from '@topoff/core/journal/profile';
import type { WriteContext } from '@topoff/core/journal/writeContext';
import { denialOf, type Action, type Actor, type Subject } from '@topoff/core/permissions';
import { Refusal } from '@topoff/core/refusal';
import type { User } from '@topoff/core/schemas/user';
import { wallClockIn } from '../clock';
import type { Context } from '../context';
import type { SubjectFacts } from '../store/access';

/** How long after a hand-over a parent's queued logs are still taken. */
const HAND_OVER_GRACE_DAYS = 14;

export interface DatedSubject extends Subject {
  /** The athlete's date. Null until they have a profile. */
  today: string | null;
  handOver?: { at: Date; date: string };
}

/** Someone whom the guard has let through. */
export interface Caller {
  actor: User;
  action: Action;
  /** Present when the action concerns an athlete. */
  subject: DatedSubject | undefined;
  /** Looked up for paid actions only. */
  entitled: boolean;
  accountRev: number;
  tokenHash: string;
}

export function subjectOf(
  { athleteId, linked, managed, birthDate, timeZone, hasParent, handedOverAt }: SubjectFacts,
  now: Date,
): DatedSubject {
  if (birthDate === null || timeZone === null) {
    return { athleteId, linked, managed, today: null, age: null, locked: false };
  }
  const today = wallClockIn(timeZone, now).date;
  const locked = statusOf(birthDate, today, hasParent) === 'pending_guardian';
  const subject = { athleteId, linked, managed, today, age: ageOn(birthDate, today), locked };
  if (handedOverAt === null) {
    return subject;
  }
  const at = new Date(handedOverAt);
  const { date } = wallClockIn(timeZone, at);
  const justHandedOver = daysBetween(date, today) <= HAND_OVER_GRACE_DAYS;
  return { ...subject, handOver: { at, date }, justHandedOver };
}

export const athleteIdsOf = (list: readonly { athleteId: string }[]) =>
  list.map(one => one.athleteId);

/** Those of the athletes on whom the actor may take the action now. */
export async function allowedAmong<Athlete extends { athleteId: string }>(
  { store, clock }: Context,
  actor: Actor,
  action: Action,
  athletes: readonly Athlete[],
): Promise<Athlete[]> {
  const found = await store.access.subjects(actor.id, athleteIdsOf(athletes));
  const allowed = found.filter(
    facts => !denialOf(actor, action, { subject: subjectOf(facts, clock.now()) }),
  );
  const allowedIds = new Set(athleteIdsOf(allowed));
  return athletes.filter(({ athleteId }) => allowedIds.has(athleteId));
}

export const noProfile = () =>
  new Refusal(404, 'no_profile', "This athlete's profile isn't set up yet.");

/** For an action on an athlete who has to have a profile. */
export function writeContextOf({ clock }: Context, { actor, subject }: Caller): WriteContext {
  if (!subject?.today) {
    throw noProfile();
  }
  return {
    athleteId: subject.athleteId,
    actorId: actor.id,
    today: subject.today,
    now: clock.now().toISOString(),
  };
}
