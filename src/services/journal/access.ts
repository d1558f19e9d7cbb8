import { ageOn } from '@topoff/core/dates';
import { statusOf } from '@topoff/core/journal/profile';
import type { Subject } from '@topoff/core/permissions';
import type { Athlete } from '@topoff/core/schemas/profile';

/** The 13th birthday lifts the lock, on a phone that is offline too. */
export function athleteOn(athlete: Athlete, today: string): Athlete {
  const status = statusOf(athlete.birthDate, today, athlete.status === 'active');
  return status === athlete.status ? athlete : { ...athlete, status };
}

/** The phone holds an athlete's profile only while the user is linked to them. */
export const subjectOf = (athlete: Athlete, today: string): Subject => ({
  athleteId: athlete.userId,
  linked: true,
  age: ageOn(athlete.birthDate, today),
  managed: athlete.managed,
  locked: athleteOn(athlete, today).status === 'pending_guardian',
});
