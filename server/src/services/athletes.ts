import { isDeepStrictEqual } from 'node:util';
import { wallClockAt } from '@topoff/core/dates';
import { basisOn, revisedBases } from '@topoff/core/journal/bases';
import { statusOf } from '@topoff/core/journal/profile';
import { isStaff, type Actor } from '@topoff/core/permissions';
import type { Athlete, PlanFacts } from '@topoff/core/schemas/profile';
import { utcOffsetIn } from '../clock';
import type { Context } from '../context';
import type { AthleteRecord } from '../store/athletes';
import type { Repositories } from '../store/store';
import { noProfile } from './access';

export function athleteOf(
  { profile, email, hasParent, ...record }: AthleteRecord,
  now: Date,
): Athlete {
  const utcOffsetMin = utcOffsetIn(profile.timeZone, now);
  const today = wallClockAt(now.getTime(), utcOffsetMin).date;
  return {
    ...profile,
    ...record,
    status: statusOf(profile.birthDate, today, hasParent),
    managed: email === null,
    utcOffsetMin,
  };
}

export async function requireAthlete(
  { athletes }: Repositories,
  id: string,
): Promise<AthleteRecord> {
  const [record] = await athletes.findMany([id]);
  if (!record) {
    throw noProfile();
  }
  return record;
}

/** A parent's address is the family's business, so staff don't get it. */
export async function readAthlete(
  { store, clock }: Context,
  viewer: Actor,
  id: string,
): Promise<Athlete> {
  const athlete = athleteOf(await requireAthlete(store, id), clock.now());
  return isStaff(viewer.role) ? { ...athlete, guardianEmail: null } : athlete;
}

/** Changes what plans rest on from a date. A patch that changes nothing adds no basis. */
export async function revisePlanFacts(
  { athletes }: Repositories,
  id: string,
  patch: Partial<PlanFacts>,
  from: string,
): Promise<void> {
  const bases = await athletes.bases(id);
  const changed = revisedBases(bases, patch, from).filter(
    basis =>
      basis.from >= from &&
      !isDeepStrictEqual(basis, { ...basisOn(bases, basis.from), from: basis.from }),
  );
  await athletes.saveBases(id, changed);
}
