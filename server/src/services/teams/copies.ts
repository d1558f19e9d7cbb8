import type { Clash } from '@topoff/core/journal/clashes';
import type { TeamRecord } from '@topoff/core/links/records';
import { copiesFor } from '@topoff/core/links/teamCopies';
import { occurrenceSchema, type Occurrence, type Workout } from '@topoff/core/schemas/workout';
import type { Repositories } from '../../store/store';
import type { TeamWorkout } from '../../store/teamWorkouts';
import type { Tx } from '../commit';
import { schedulesAround } from '../journal/workouts';

interface CopyPlan {
  copies: Workout[];
  clashes: (Clash & { athleteId: string })[];
  /** Copies at the old time of a workout whose new time clashes. */
  outdated: Workout[];
}

/** `replaced` holds the workouts as they were before an edit, those that it drops too. */
export async function planCopies(
  repositories: Repositories,
  team: TeamRecord,
  athleteIds: readonly string[],
  workouts: readonly TeamWorkout[],
  replaced: readonly Occurrence[] = [],
): Promise<CopyPlan> {
  const schedules = new Map(athleteIds.map((id): [string, Workout[]] => [id, []]));
  for (const own of await schedulesAround(repositories, athleteIds, [...workouts, ...replaced])) {
    schedules.get(own.athleteId)?.push(own);
  }
  const replacedIds = new Set(replaced.map(({ id }) => id));
  const stays = (own: Workout) => own.teamId !== team.id || !replacedIds.has(own.id);
  const plan: CopyPlan = { copies: [], clashes: [], outdated: [] };
  for (const [athleteId, schedule] of schedules) {
    const due = workouts.flatMap(({ excusedIds, ...workout }) =>
      excusedIds.includes(athleteId) ? [] : { ...workout, athleteId, teamName: team.name },
    );
    const { copies, clashes } = copiesFor(team.id, due, schedule.filter(stays));
    const clashing = new Set(clashes.map(({ planned }) => planned.id));
    plan.copies.push(...copies);
    plan.clashes.push(...clashes.map(clash => ({ ...clash, athleteId })));
    plan.outdated.push(...schedule.filter(own => own.teamId === team.id && clashing.has(own.id)));
  }
  return plan;
}

export async function removeCopies(tx: Tx, copies: readonly Workout[]): Promise<void> {
  await tx.workouts.remove(copies);
  tx.athletesChanged(copies.map(copy => copy.athleteId));
}

export async function saveCopies(tx: Tx, { copies, outdated }: CopyPlan): Promise<void> {
  await removeCopies(tx, outdated);
  await tx.workouts.save(copies);
  tx.athletesChanged(copies.map(copy => copy.athleteId));
}

export async function findCopies(
  repositories: Repositories,
  teamId: string,
  athleteIds: readonly string[],
  occurrences: readonly Occurrence[],
): Promise<Workout[]> {
  const ids = new Set(occurrences.map(({ id }) => id));
  const around = await schedulesAround(repositories, athleteIds, occurrences);
  return around.filter(own => own.teamId === teamId && ids.has(own.id));
}

export const asOccurrence = (workout: Occurrence) => occurrenceSchema.parse(workout);
