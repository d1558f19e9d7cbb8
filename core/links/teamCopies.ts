import { toMinute, type WallClock } from '../dates';
import { findClashes, type Clash } from '../journal/clashes';
import type { Occurrence, Workout } from '../schemas/workout';

/**
 * Splits a team's occurrences into those that one member gets a copy of and those that clash
 * with the member's schedule. Ids are made on phones, so one that already names a workout from
 * outside the team counts as a clash rather than replacing it.
 */
export function copiesFor<O extends Occurrence>(
  teamId: string,
  occurrences: readonly O[],
  schedule: readonly (Occurrence & Pick<Workout, 'teamId'>)[],
): { copies: O[]; clashes: Clash[] } {
  const foreign = new Map(schedule.filter(own => own.teamId !== teamId).map(own => [own.id, own]));
  const clashes = new Map(
    findClashes(occurrences, schedule).map(clash => [clash.planned.id, clash]),
  );
  for (const planned of occurrences) {
    const existing = foreign.get(planned.id);
    if (existing) {
      clashes.set(planned.id, { planned, existing });
    }
  }
  return {
    copies: occurrences.filter(({ id }) => !clashes.has(id)),
    clashes: [...clashes.values()],
  };
}

/** A leaver keeps what has begun, which is their history. */
export const isAhead = ({ date, startTime }: Occurrence, now: WallClock) =>
  date > now.date || (date === now.date && toMinute(startTime) > now.minute);
